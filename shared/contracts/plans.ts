import { z } from 'zod';
import { id, idParams, name, optional, REQUIRED } from './fields';
import { outlook } from './orders';
import { evenIfFieldsFail, reporting } from './problems';
import {
  adviceProblems,
  reason,
  recommendation,
  recommendationFields,
  recommendationSummary,
  version,
} from './recommendations';
import { done, instant } from './responses';
import { route } from './route';

export const MOST_STEPS = 30;

const { rationale } = recommendationFields.shape;

/** A step with no rationale or session of its own takes the plan's. */
export const stepFields = recommendationFields
  .extend({ rationale: optional(rationale) })
  .superRefine(reporting(adviceProblems), evenIfFieldsFail);
export type StepFields = z.output<typeof stepFields>;

const steps = z
  .array(stepFields, { error: 'Add at least one step.' })
  .min(1, 'Add at least one step.')
  .max(MOST_STEPS, `A plan has at most ${MOST_STEPS} steps.`);

export const planFields = z
  .object({ clientId: id, title: name, rationale: optional(rationale), sessionId: optional(id), steps })
  .refine((plan) => plan.rationale || plan.steps.every((step) => step.rationale), {
    path: ['rationale'],
    error: REQUIRED,
  });
export type PlanFields = z.output<typeof planFields>;

const plan = z.object({
  id: z.string(),
  clientId: z.string(),
  title: z.string(),
  rationale: z.string().nullable(),
  createdAt: instant,
  steps: z.array(recommendation),
});
export type Plan = z.infer<typeof plan>;

const draft = outlook.extend({
  advice: z
    .array(
      recommendationSummary.pick({ title: true, instrument: true, schemeName: true, amountInr: true, order: true }),
    )
    .describe('Each step as the client would read it'),
});
export type PlanDraft = z.infer<typeof draft>;

const stepDecision = z
  .object({ id, version, approve: z.boolean({ error: 'Approve or reject this step.' }), reason: optional(reason) })
  .refine((step) => step.approve || step.reason, { path: ['reason'], error: 'Say why you reject this step.' });
export type StepDecision = z.output<typeof stepDecision>;

export const planRoutes = {
  create: route({
    method: 'POST',
    path: '/plans',
    summary: 'Send several recommendations as one plan. Each order must fit what the steps before it leave',
    roles: ['advisor'],
    body: planFields,
    response: plan,
    status: 201,
  }),
  preview: route({
    method: 'POST',
    path: '/plans/preview',
    summary: 'Check some steps, and see what they would do. Stores nothing',
    roles: ['advisor'],
    body: z.object({ clientId: id, steps }),
    response: draft,
  }),
  get: route({
    method: 'GET',
    path: '/plans/:id',
    summary: 'A plan, with its steps in order',
    roles: ['client', 'advisor'],
    params: idParams,
    response: plan,
  }),
  outlook: route({
    method: 'GET',
    path: '/plans/:id/outlook',
    summary: "What a plan's pending steps would do to the allocation, and the gain that they would realize",
    roles: ['client', 'advisor'],
    params: idParams,
    query: z.object({
      without: z
        .string()
        .max(MOST_STEPS * 40)
        .optional()
        .describe('The ids of steps to leave out, with commas between'),
    }),
    response: outlook,
  }),
  decide: route({
    method: 'POST',
    path: '/plans/:id/decision',
    summary: 'Decide every step at once. The execution team gets one email for those approved',
    roles: ['client'],
    params: idParams,
    body: z.object({ steps: z.array(stepDecision).min(1).max(MOST_STEPS) }),
    response: plan,
  }),
  remove: route({
    method: 'DELETE',
    path: '/plans/:id',
    summary: 'Delete a plan that is still pending',
    roles: ['advisor'],
    params: idParams,
    response: done,
  }),
};
