import { z } from 'zod';
import { REQUEST_CATEGORIES, REQUEST_STAFF, REQUEST_STATUSES } from '../service-requests';
import { instant, listOf } from './responses';
import { clientQuery, idParams, name, oneOf, optional, pageQuery, text } from './fields';
import { route } from './route';

/** What someone wrote as they moved a request to `status`. The client and staff all see it. */
const reply = z.object({ status: z.enum(REQUEST_STATUSES), note: z.string(), authorName: z.string(), at: instant });
export type Reply = z.infer<typeof reply>;

const serviceRequest = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  category: z.enum(REQUEST_CATEGORIES),
  subject: z.string(),
  description: z.string(),
  status: z.enum(REQUEST_STATUSES),
  replies: z.array(reply).describe('Oldest first'),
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

export const requestMove = z.object({ status: oneOf(REQUEST_STATUSES), note: optional(text(1, 2000)) });
export type RequestMove = z.infer<typeof requestMove>;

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
    summary: 'Start, resolve, close or reopen a service request. A note is added to its replies',
    roles: ANYONE_INVOLVED,
    params: idParams,
    body: requestMove,
    response: serviceRequest,
  }),
};
