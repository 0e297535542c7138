import type { SchemeHolder } from '@shared/contracts/book';
import {
  BULK_KINDS,
  bulkAdviceFields,
  type BulkAdviceOutcome,
  type BulkAdviceRequest,
  bulkOrderFields,
  bulkProblems,
} from '@shared/contracts/bulk-advice';
import { oneOf } from '@shared/contracts/fields';
import { evenIfFieldsFail, reporting } from '@shared/contracts/problems';
import { SIP_FREQUENCY_LABELS } from '@shared/contracts/sips';
import { today } from '@shared/dates';
import { formatCount } from '@shared/format';
import { isTradeOrder, ORDER_LABELS, orderTakes } from '@shared/orders';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { usePreviewBulkAdvice, useSendBulkAdvice } from '../../../api/recommendations';
import {
  ChipsField,
  DateField,
  Fields,
  type Form,
  optionsOf,
  SubmitButton,
  TextField,
  useContractForm,
  useLeaveGuard,
  useSubmit,
} from '../../../components/forms';
import { confirmDiscard } from '../../../components/forms/FormParts';
import { BulkAdviceList } from '../../../components/orders/BulkAdviceList';
import { Button, Sheet, Stack, Text, toast } from '../../../components/ui';
import { SchemeField } from '../navs/SchemeField';

const fields = bulkAdviceFields.extend({
  order: bulkOrderFields,
  size: oneOf(['amount', 'share', 'all']),
  toName: z.string(),
});
type Values = z.output<typeof fields>;
type Kind = Values['order']['kind'];
type Advice = Omit<BulkAdviceRequest, 'holdingIds'>;

const SIZES = optionsOf({ amount: 'An amount', share: 'A share of each holding', all: 'All units' });
const KINDS = BULK_KINDS.map((value) => ({ value, label: ORDER_LABELS[value] }));

const sizesOf = (kind: Kind): typeof SIZES =>
  SIZES.filter(({ value }) =>
    value === 'all'
      ? orderTakes(kind, 'allUnits')
      : orderTakes(kind, 'amount') && (value === 'amount' || isTradeOrder(kind)),
  );
const movesToAnother = (kind: Kind): boolean => orderTakes(kind, 'from') && orderTakes(kind, 'to');

function toAdvice({ size, order, title, rationale, amountInr, sharePct }: Values): Advice {
  return {
    title,
    rationale,
    amountInr: size === 'amount' && orderTakes(order.kind, 'amount') ? amountInr : null,
    sharePct: size === 'share' ? sharePct : null,
    order: { ...order, allUnits: size === 'all' },
  };
}

const schema = fields.superRefine(
  reporting((values: Values) => {
    const { amountInr, ...problems } = bulkProblems(toAdvice(values));
    return amountInr ? { ...problems, [values.size === 'share' ? 'sharePct' : 'amountInr']: amountInr } : problems;
  }),
  evenIfFieldsFail,
);

function BulkFields({ form }: { form: Form<z.input<typeof schema>, Values> }): ReactElement {
  const [kind, size, toName] = useWatch({ control: form.control, name: ['order.kind', 'size', 'toName'] });
  const sizes = sizesOf(kind);
  const keepSize = (picked: Kind): void => {
    if (!sizesOf(picked).some(({ value }) => value === size)) form.setValue('size', 'amount');
  };
  return (
    <>
      <ChipsField form={form} name="order.kind" label="Kind" options={KINDS} onPick={keepSize} />
      {movesToAnother(kind) && (
        <SchemeField
          form={form}
          name="order.toSchemeCode"
          label="To"
          valueLabel={toName}
          onPick={(scheme) => form.setValue('toName', scheme?.name ?? '')}
        />
      )}
      {sizes.length > 1 && <ChipsField form={form} name="size" label="How much" options={sizes} />}
      {sizes.length > 0 && size === 'amount' && (
        <TextField form={form} name="amountInr" label="Amount for each" kind="amount" />
      )}
      {size === 'share' && <TextField form={form} name="sharePct" label="Share (%)" kind="decimal" />}
      {orderTakes(kind, 'schedule') && (
        <>
          <ChipsField form={form} name="order.frequency" label="Frequency" options={optionsOf(SIP_FREQUENCY_LABELS)} />
          <DateField form={form} name="order.startDate" label="First instalment" min={today()} />
        </>
      )}
      <TextField form={form} name="title" label="Title (optional)" placeholder="Written from the order" />
      <TextField
        form={form}
        name="rationale"
        label="Rationale"
        kind="multiline"
        hint="Each client reads this before deciding."
      />
    </>
  );
}

interface BulkAdviceSheetProps {
  holders: readonly SchemeHolder[];
  /** With the holdings that got nothing. */
  onSent: (skipped: string[]) => void;
  onClose: () => void;
}

/** Writes one order, shows what each holder would get, and sends it to those whom it fits. */
export function BulkAdviceSheet({ holders, onSent, onClose }: BulkAdviceSheetProps): ReactElement {
  const preview = usePreviewBulkAdvice();
  const send = useSendBulkAdvice();
  const [previewed, setPreviewed] = useState<{ advice: Advice; outcome: BulkAdviceOutcome }>();
  const form = useContractForm(schema, {
    order: { kind: 'switch', toSchemeCode: '', frequency: 'monthly', startDate: '' },
    ...{ size: 'amount', amountInr: '', sharePct: '', title: '', rationale: '', toName: '' },
  });
  const holdingIds = holders.map(({ holdingId }) => holdingId);
  const submission = useSubmit(form, async (values) => {
    const advice = toAdvice(values);
    setPreviewed({ advice, outcome: await preview({ body: { ...advice, holdingIds } }) });
  });
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);
  const dismiss = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  if (!previewed) {
    return (
      <Sheet
        title={`Advise on ${formatCount(holders.length, 'holding')}`}
        onClose={dismiss}
        footer={<SubmitButton submission={submission} label="Preview" />}
      >
        <Fields submission={submission}>
          <BulkFields form={form} />
        </Fields>
      </Sheet>
    );
  }

  const { advice, outcome } = previewed;
  const fitting = outcome.items.filter(({ problem }) => problem === null).map(({ holdingId }) => holdingId);
  async function sendToFitting(): Promise<void> {
    const { items } = await send({ body: { ...advice, holdingIds: fitting } });
    const sent = items.filter(({ recommendationId }) => recommendationId !== null).map(({ holdingId }) => holdingId);
    const skipped = holdingIds.filter((id) => !sent.includes(id));
    const rest = skipped.length > 0 ? ` The ${skipped.length} that it does not fit are still ticked.` : '';
    toast(`Sent ${formatCount(sent.length, 'recommendation')}.${rest}`);
    onSent(skipped);
    onClose();
  }
  const to = movesToAnother(advice.order.kind) ? ` to ${form.getValues('toName')}` : '';
  const footer = (
    <Stack>
      {fitting.length > 0 && (
        <Button needsNetwork label={`Send ${formatCount(fitting.length, 'recommendation')}`} onPress={sendToFitting} />
      )}
      <Button variant="secondary" label="Go back" onPress={() => setPreviewed(undefined)} />
    </Stack>
  );
  return (
    <Sheet title="Check before sending" onClose={dismiss} footer={footer}>
      <Stack>
        <Text>{`${ORDER_LABELS[advice.order.kind]}: ${holders[0]?.name}${to}`}</Text>
        <BulkAdviceList outcome={outcome} order={advice.order} />
      </Stack>
    </Sheet>
  );
}
