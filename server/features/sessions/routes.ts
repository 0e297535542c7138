import type { Endpoint } from '../../http/endpoint';

export const sessionEndpoints: Endpoint[] = [];
