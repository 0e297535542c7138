import type { Endpoint } from '../../http/endpoint';

export const ledgerEndpoints: Endpoint[] = [];
