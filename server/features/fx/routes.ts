import type { Endpoint } from '../../http/endpoint';

export const fxEndpoints: Endpoint[] = [];
