import type { Endpoint } from '../../http/endpoint';

export const articleEndpoints: Endpoint[] = [];
