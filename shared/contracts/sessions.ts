import { z } from 'zod';
import { today } from '../dates';
import { lastBookableDay, LONGEST_SESSION_MIN, SESSION_MODES, SESSION_STAFF, SESSION_STATUSES } from '../sessions';
import { EMAIL_STATUSES } from './recommendations';
import { done, instant, listOf } from './responses';
import { clientQuery, clockTime, date, id, idParams, moment, oneOf, optional, pageQuery, text } from './fields';
import { route } from './route';

const session = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  number: z.number(),
  startsAt: instant,
  durationMin: z.number(),
  mode: z.enum(SESSION_MODES),
  status: z.enum(SESSION_STATUSES),
  note: z.string().nullable().describe("The advisor's notes, or with none the client's"),
  clientNote: z.string().nullable(),
  advisorNote: z.string().nullable().describe('What staff gave as `note`'),
  advisorName: z.string(),
  clash: z
    .object({ startsAt: instant, durationMin: z.number() })
    .nullable()
    .describe("For staff: another of the advisor's scheduled sessions that overlaps this open one"),
  emailStatus: z
    .enum(EMAIL_STATUSES)
    .nullable()
    .describe('For staff: the latest email to the client about a coming session'),
});
export type Session = z.infer<typeof session>;

const DURATION = `Enter 5 to ${LONGEST_SESSION_MIN} minutes.`;
const TOO_FAR = 'Check the year. Sessions are booked at most two years ahead.';

const bookableDay = date.refine((value) => value <= lastBookableDay(), TOO_FAR);

/** The day and the time are India's. */
export const sessionFields = z.object({
  date: bookableDay,
  time: clockTime,
  durationMin: z.int(DURATION).min(5, DURATION).max(LONGEST_SESSION_MIN, DURATION).optional(),
  mode: oneOf(SESSION_MODES),
  note: optional(text(1, 1000)),
});
export type SessionFields = z.infer<typeof sessionFields>;

export const meetingRequest = sessionFields
  .omit({ durationMin: true })
  .extend({ date: bookableDay.refine((value) => value > today(), 'Choose tomorrow or a later day.') });

const startsAt = moment
  .refine((value) => value.slice(0, 10) <= lastBookableDay(), TOO_FAR)
  .optional()
  .describe('In place of `date` and `time`');

const sessionChange = sessionFields.partial().extend({ startsAt, status: oneOf(SESSION_STATUSES).optional() });
export type SessionChange = z.infer<typeof sessionChange>;

const sessionQuery = pageQuery.extend({ ...clientQuery.shape, status: oneOf(SESSION_STATUSES).optional() });
export type SessionQuery = z.infer<typeof sessionQuery>;

const ANYONE_INVOLVED = ['client', ...SESSION_STAFF] as const;

export const sessionRoutes = {
  list: route({
    method: 'GET',
    path: '/sessions',
    summary: 'Sessions in scope, latest first. Filtered to requested or scheduled ones, soonest first',
    roles: ANYONE_INVOLVED,
    query: sessionQuery,
    response: listOf(session),
  }),
  count: route({
    method: 'GET',
    path: '/sessions/count',
    summary: 'How many sessions in scope wait to be confirmed',
    roles: SESSION_STAFF,
    response: z.object({ requested: z.number() }),
  }),
  unreached: route({
    method: 'GET',
    path: '/sessions/unreached',
    summary: 'Coming sessions in scope whose latest email did not reach the client, soonest first',
    roles: SESSION_STAFF,
    response: listOf(session),
  }),
  resend: route({
    method: 'POST',
    path: '/sessions/:id/resend',
    summary: "Queue a session's failed email to the client again",
    roles: SESSION_STAFF,
    params: idParams,
    response: session,
  }),
  get: route({
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One session',
    roles: ANYONE_INVOLVED,
    params: idParams,
    response: session,
  }),
  request: route({
    method: 'POST',
    path: '/sessions/request',
    summary: 'Ask for a meeting, which emails the scheduling team. At most 100 an hour',
    roles: ['client'],
    body: meetingRequest,
    response: session,
    status: 201,
  }),
  create: route({
    method: 'POST',
    path: '/sessions',
    summary: 'Schedule a session',
    roles: ['advisor'],
    body: sessionFields.partial({ date: true, time: true }).extend({ clientId: id, startsAt }),
    response: session,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Reschedule, confirm, complete or cancel a session. A client may only cancel',
    roles: ANYONE_INVOLVED,
    params: idParams,
    body: sessionChange,
    response: session,
  }),
  remove: route({
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Delete a session that no recommendation refers to. Its number is not used again',
    roles: ['advisor'],
    params: idParams,
    response: done,
  }),
};
