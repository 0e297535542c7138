import type { Endpoint } from '../../http/endpoint';

export const backupEndpoints: Endpoint[] = [];
