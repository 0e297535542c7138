/** One recommendation as a form has it: flat, with a kind that may be no order at all. */
import { date, id, oneOf, optional, REQUIRED, text } from '@shared/contracts/fields';
import type { HeldFund } from '@shared/contracts/orders';
import type { StepFields } from '@shared/contracts/plans';
import { evenIfFieldsFail, type Problems, reporting } from '@shared/contracts/problems';
import { adviceProblems, recommendationFields } from '@shared/contracts/recommendations';
import { SIP_FREQUENCIES } from '@shared/contracts/sips';
import { groupDigits } from '@shared/format';
import { ORDER_KINDS, orderTakes, writeTitle } from '@shared/orders';
import { z } from 'zod';
import { type Form, useContractForm } from '../../../components/forms';
import type { Advice } from '../../../components/orders/OrderSummary';

const fields = recommendationFields.omit({ order: true }).extend({
  kind: oneOf([...ORDER_KINDS, 'other']),
  rationale: optional(recommendationFields.shape.rationale),
  fromHoldingId: optional(id),
  /** A holding's id, or a scheme's code. */
  to: optional(text(1, 40)),
  /** The fund house of that choice. */
  toFundHouse: z.string().nullish(),
  holderId: optional(id),
  size: oneOf(['amount', 'all']),
  sipId: optional(id),
  frequency: oneOf(SIP_FREQUENCIES),
  startDate: optional(date),
});
export type AdviceValues = z.output<typeof fields>;
export type AdviceForm = Form<z.input<typeof fields>, AdviceValues>;

export const isHoldingId = (to: string | null | undefined): boolean => id.safeParse(to).success;

/** Leaves out what was typed for another kind and is now hidden. */
export function toStep(values: AdviceValues): StepFields {
  const { kind, title, rationale, sessionId, to } = values;
  const words = { title, rationale, sessionId };
  if (kind === 'other' || !ORDER_KINDS.includes(kind)) {
    const { instrument, schemeCode, amountInr } = values;
    return { ...words, instrument, schemeCode, amountInr, order: null };
  }
  const allUnits = orderTakes(kind, 'allUnits') && values.size === 'all';
  const destination = isHoldingId(to)
    ? { toHoldingId: to }
    : { toSchemeCode: to, holderId: orderTakes(kind, 'from') ? null : values.holderId };
  return {
    ...words,
    amountInr: orderTakes(kind, 'amount') && !allUnits ? values.amountInr : null,
    order: {
      kind,
      allUnits,
      ...(orderTakes(kind, 'from') && { fromHoldingId: values.fromHoldingId }),
      ...(orderTakes(kind, 'to') && destination),
      ...(orderTakes(kind, 'sip') && { sipId: values.sipId }),
      ...(orderTakes(kind, 'schedule') && { frequency: values.frequency, startDate: values.startDate }),
    },
  };
}

function problemsOf(values: AdviceValues): Problems {
  if (!values.kind) return {};
  const problems = Object.entries(adviceProblems(toStep(values)));
  return Object.fromEntries(
    problems.map(([path, it]) => [path.replace(/^order\./, '').replace('toSchemeCode', 'to'), it]),
  );
}

const stepSchema = fields.superRefine(reporting(problemsOf), evenIfFieldsFail);
const wholeSchema = stepSchema.superRefine(
  reporting(({ rationale }: AdviceValues): Problems => (rationale ? {} : { rationale: REQUIRED })),
  evenIfFieldsFail,
);

export type AdviceStart = Partial<Advice & Pick<StepFields, 'rationale' | 'sessionId' | 'schemeCode'>>;

/** A step of a plan may go without a rationale of its own. */
export function useAdviceForm(start: AdviceStart, as: 'recommendation' | 'step'): AdviceForm {
  const { order } = start;
  return useContractForm(as === 'step' ? stepSchema : wholeSchema, {
    kind: order?.kind ?? (start.instrument ? 'other' : undefined),
    title: order && start.title === writeTitle(order) ? '' : (start.title ?? ''),
    schemeCode: order ? '' : (start.schemeCode ?? ''),
    instrument: order ? '' : (start.instrument ?? ''),
    amountInr: groupDigits(start.amountInr ?? ''),
    sessionId: start.sessionId ?? '',
    rationale: start.rationale ?? '',
    fromHoldingId: order?.fromHoldingId ?? '',
    to: order?.toHoldingId ?? order?.toSchemeCode ?? '',
    toFundHouse: null,
    holderId: order?.holderId ?? '',
    size: order?.allUnits ? 'all' : 'amount',
    sipId: order?.sipId ?? '',
    frequency: order?.frequency ?? 'monthly',
    startDate: order?.startDate ?? '',
  });
}

type Switched = Partial<Record<'kind' | 'fromHoldingId' | 'toFundHouse', string | null>>;

/** The fund that a switch leaves, where the money would go to another fund house. */
export function findFundLeavingHouse(values: Switched, funds: readonly HeldFund[]): HeldFund | undefined {
  const from = funds.find(({ holdingId }) => holdingId === values.fromHoldingId);
  const [here, there] = [from?.fundHouse?.toLowerCase(), values.toFundHouse?.toLowerCase()];
  return values.kind === 'switch' && here && there && here !== there ? from : undefined;
}

/** Money between two fund houses is a redemption and a purchase. Anything else is one step. */
export function toSteps(values: AdviceValues, funds: readonly HeldFund[]): StepFields[] {
  const from = findFundLeavingHouse(values, funds);
  if (!from) return [toStep(values)];
  const amountInr = values.size === 'all' ? from.freeValueInr.replace(/\.\d*/, '') : values.amountInr;
  return [
    toStep({ ...values, kind: 'redemption', title: null }),
    toStep({ ...values, kind: 'purchase', title: null, holderId: from.holderId, amountInr }),
  ];
}
