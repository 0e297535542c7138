import type { Endpoint } from '../../http/endpoint';

export const serviceRequestEndpoints: Endpoint[] = [];
