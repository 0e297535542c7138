import { z } from 'zod';
import { REQUEST_CATEGORIES, REQUEST_STAFF, REQUEST_STATUSES } from '../service-requests';
import { instant, listOf } from './responses';
import { clientQuery, idParams, name, oneOf, pageQuery, text } from './fields';
import { route } from './route';

const serviceRequest = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  category: z.enum(REQUEST_CATEGORIES),
  subject: z.string(),
  description: z.string(),
  status: z.enum(REQUEST_STATUSES),
  resolvedAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type ServiceRequest = z.infer<typeof serviceRequest>;

export const serviceRequestFields = z.object({
  category: oneOf(REQUEST_CATEGORIES),
  subject: name,
  description: text(1, 5000),
});

const requestQuery = pageQuery.extend({ ...clientQuery.shape, status: oneOf(REQUEST_STATUSES).optional() });
export type ServiceRequestQuery = z.infer<typeof requestQuery>;

const ANYONE_INVOLVED = ['client', ...REQUEST_STAFF] as const;

export const serviceRequestRoutes = {
  list: route({
    method: 'GET',
    path: '/service-requests',
    summary: 'Service requests in scope, newest first. Filtered to open or in-progress ones, oldest first',
    roles: ANYONE_INVOLVED,
    query: requestQuery,
    response: listOf(serviceRequest),
  }),
  count: route({
    method: 'GET',
    path: '/service-requests/count',
    summary: 'How many service requests in scope wait for staff',
    roles: REQUEST_STAFF,
    response: z.object({ open: z.number(), in_progress: z.number() }),
  }),
  get: route({
    method: 'GET',
    path: '/service-requests/:id',
    summary: 'One service request',
    roles: ANYONE_INVOLVED,
    params: idParams,
    response: serviceRequest,
  }),
  create: route({
    method: 'POST',
    path: '/service-requests',
    summary: 'Raise a service request',
    roles: ['client'],
    body: serviceRequestFields,
    response: serviceRequest,
    status: 201,
  }),
  move: route({
    method: 'PATCH',
    path: '/service-requests/:id',
    summary: 'Start, resolve, close or reopen a service request',
    roles: ANYONE_INVOLVED,
    params: idParams,
    body: z.object({ status: oneOf(REQUEST_STATUSES) }),
    response: serviceRequest,
  }),
};
