import type { Endpoint } from '../../http/endpoint';

export const reportEndpoints: Endpoint[] = [];
