import type { Endpoint } from '../../http/endpoint';

export const portfolioEndpoints: Endpoint[] = [];
