import type { Endpoint } from '../../http/endpoint';

export const sipEndpoints: Endpoint[] = [];
