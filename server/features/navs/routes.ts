import type { Endpoint } from '../../http/endpoint';

export const navEndpoints: Endpoint[] = [];
