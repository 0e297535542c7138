import type { Endpoint } from '../../http/endpoint';

export const holdingEndpoints: Endpoint[] = [];
