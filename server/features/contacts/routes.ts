import type { Endpoint } from '../../http/endpoint';

export const contactEndpoints: Endpoint[] = [];
