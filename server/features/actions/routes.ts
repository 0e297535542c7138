import type { Endpoint } from '../../http/endpoint';

export const actionEndpoints: Endpoint[] = [];
