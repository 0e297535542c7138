import type { Endpoint } from '../../http/endpoint';

export const auditEndpoints: Endpoint[] = [];
