/** NAVs that halve or double, and what an advisor says of them. docs/figures.md has the rules. */
import { z } from 'zod';
import { aboveZero, amount, clientQuery, date, idParams, oneOf, optional, price } from './fields';
import { day, decimal, done, listOf } from './responses';
import { route } from './route';

export const VERDICTS = ['real', 'face_value', 'wrong_nav'] as const;
export type Verdict = (typeof VERDICTS)[number];

const LEAP_READINGS = ['unexplained', 'face_value', 'unused', 'real'] as const;
export type LeapReading = (typeof LEAP_READINGS)[number];

const navLeap = z.object({
  previousDate: day,
  previousNav: decimal,
  date: day,
  nav: decimal,
  reading: z.enum(LEAP_READINGS).describe('What the figures take it to be'),
  verdict: z.enum(VERDICTS).nullable().describe('Null until an advisor has said what it was'),
  oldFaceValue: decimal.nullable(),
  newFaceValue: decimal.nullable(),
  isShared: z.boolean().describe("The NAVs are a scheme's, so a verdict holds for every client who has it"),
});
export type NavLeap = z.infer<typeof navLeap>;

const doubtedFund = z.object({
  id: z.string().describe("The holding's id"),
  name: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  valueInDoubt: z.boolean(),
  oversoldOn: day.nullable().describe('The first sale that the NAVs leave short of units'),
  leaps: z.array(navLeap),
});
export type DoubtedFund = z.infer<typeof doubtedFund>;

export const verdictFields = z
  .object({
    verdict: oneOf(VERDICTS),
    nav: price.describe('The NAV that was judged. If it has been replaced since, the answer is 409'),
    oldFaceValue: optional(aboveZero(amount)),
    newFaceValue: optional(aboveZero(amount)),
  })
  .superRefine((fields, context) => {
    for (const name of ['oldFaceValue', 'newFaceValue'] as const) {
      if (fields.verdict === 'face_value' && !fields[name])
        context.addIssue({ code: 'custom', path: [name], message: 'Enter the face value, such as 10.' });
    }
  });
export type VerdictFields = z.infer<typeof verdictFields>;

const leapParams = idParams.extend({ date });

export const navDoubtRoutes = {
  list: route({
    method: 'GET',
    path: '/nav-leaps',
    summary: "The funds, of one client or of all the advisor's, whose NAV leapt while they were held",
    roles: ['advisor'],
    query: clientQuery,
    response: listOf(doubtedFund),
  }),
  get: route({
    method: 'GET',
    path: '/holdings/:id/nav-leaps/:date',
    summary: 'One leap, with what was said of it',
    roles: ['advisor'],
    params: leapParams,
    response: navLeap,
  }),
  judge: route({
    method: 'PUT',
    path: '/holdings/:id/nav-leaps/:date',
    summary: 'Say whether a leap was real, a change of face value or a wrong NAV',
    roles: ['advisor'],
    params: leapParams,
    body: verdictFields,
    response: navLeap,
  }),
  reopen: route({
    method: 'DELETE',
    path: '/holdings/:id/nav-leaps/:date',
    summary: 'Take back what was said of a leap',
    roles: ['advisor'],
    params: leapParams,
    response: done,
  }),
};
