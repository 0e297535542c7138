import type { Endpoint } from '../../http/endpoint';

export const recommendationEndpoints: Endpoint[] = [];
