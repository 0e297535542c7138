import type { z } from 'zod';

/** What is wrong with a record as a whole, by field. A form checks its values, and the server a record once patched. */
export type Problems = Record<string, string>;

export const reporting =
  <Value>(problemsOf: (value: Value) => Problems) =>
  (value: Value, context: z.RefinementCtx): void => {
    for (const [field, message] of Object.entries(problemsOf(value)))
      context.addIssue({ code: 'custom', path: [field], message });
  };

/** Lets a refinement run beside its fields' own errors, so that a form shows them all at once. */
export const evenIfFieldsFail = {
  when: ({ value }: { value: unknown }): boolean => typeof value === 'object' && value !== null,
};
