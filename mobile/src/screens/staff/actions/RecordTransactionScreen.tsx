import { type Action, type Execution, executionFields, type FolioChoice } from '@shared/contracts/actions';
import { aboveZero, amount, oneOf, price, units } from '@shared/contracts/fields';
import { inIndia, today } from '@shared/dates';
import { groupDigits } from '@shared/format';
import { splitFundName } from '@shared/fund-name';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useFolios, useMoveAction, useRecordTransaction } from '../../../api/actions';
import { useNavOn } from '../../../api/navs';
import { MatchNotice } from '../../../components/actions/ActionNotices';
import { ChipsField, DateField, FormScreen, optionsOf, useContractForm } from '../../../components/forms';
import { saveConfirming } from '../../../components/ledger/confirmations';
import { deriveTradePart } from '../../../components/ledger/trade';
import { TradeFields } from '../../../components/ledger/TradeFields';
import { OrderSummary } from '../../../components/orders/OrderSummary';
import { Card, Loaded, SectionHeader, Stack, Text } from '../../../components/ui';
import { combineQueries } from '../../../lib/query';
import { asksForFolio, FOLIO_NEEDED, FolioFields, startingFolio } from './FolioFields';
import { useActionPage } from './useActionPage';
import { useSeenAction } from './useSeenAction';

const TITLE = 'Record trade';
const KINDS = optionsOf({ buy: 'Purchase', sell: 'Sale' });
const WAY_OUT = { units: 'units', nav: 'nav', amount: 'amountInr' } as const;
const WAY_IN = { units: 'otherUnits', nav: 'otherNav', amount: 'otherAmountInr' } as const;

/** An order says which way its trade goes, and a switch has a second leg. */
function fieldsFor({ order }: Action, folios: FolioChoice[]): typeof executionFields {
  const fields = executionFields.extend({
    ...(!order && { kind: oneOf(['buy', 'sell']) }),
    ...(order?.kind === 'switch' && {
      otherUnits: aboveZero(units),
      otherNav: aboveZero(price),
      otherAmountInr: aboveZero(amount),
    }),
  }) as unknown as typeof executionFields;
  return folios.length > 0 ? fields.refine(...FOLIO_NEEDED) : fields;
}

function TransactionForm({ action, folios }: { action: Action; folios: FolioChoice[] }): ReactElement {
  const { id, order } = action;
  const [move, record] = [useMoveAction(), useRecordTransaction()];
  const [{ version, actionStatus }, onFailure] = useSeenAction(action);
  const isDone = actionStatus === 'done';
  const switched = order?.from && order.to && { from: order.from, to: order.to };
  const approved = groupDigits(action.amountInr ?? '');
  const form = useContractForm(fieldsFor(action, folios), {
    // No default, because a sale saved as a purchase by mistake would make the portfolio wrong.
    kind: undefined,
    date: today(),
    units: groupDigits(order?.units ?? ''),
    nav: '',
    amountInr: approved,
    ...(switched && { otherDate: '', otherUnits: '', otherNav: '', otherAmountInr: approved }),
    ...startingFolio(action, folios),
  });
  const [date, otherDate] = useWatch({ control: form.control, name: ['date', 'otherDate'] });
  const knownNav = useNavOn(order?.from ? order.from.schemeCode : action.schemeCode, date);
  const knownOtherNav = useNavOn(switched?.to.schemeCode ?? null, otherDate || date);

  function followWayOut(amountLeaving: string): void {
    const nav = String(form.getValues('otherNav') ?? '');
    form.setValue('otherAmountInr', groupDigits(amountLeaving));
    if (nav)
      form.setValue('otherUnits', groupDigits(deriveTradePart('units', { units: '', nav, amount: amountLeaving })));
  }

  const submit = (execution: Execution): Promise<unknown> =>
    saveConfirming(({ confirmJump }) => {
      const transaction = { ...execution, confirmJump };
      return isDone
        ? record({ params: { id }, body: { ...transaction, version } })
        : move({ params: { id }, body: { actionStatus: 'done', version, transaction } });
    }).catch(onFailure);

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={isDone ? 'Record' : 'Record and mark done'}
      savedMessage="Recorded in the client’s portfolio"
      onSubmit={submit}
    >
      <Card>
        <Stack gap="sm">
          <Text variant="caption" color="muted">{`Approved by ${action.clientName}`}</Text>
          <OrderSummary forStaff detail="full" recommendation={action} />
          <MatchNotice action={action} />
        </Stack>
      </Card>
      {!order && <ChipsField form={form} name="kind" label="Transaction" options={KINDS} />}
      {switched && <SectionHeader title={`Out of ${splitFundName(switched.from.name).shortName}`} />}
      <DateField form={form} name="date" label="Trade date" min={inIndia(action.decidedAt).date} max={today()} />
      <TradeFields
        form={form}
        names={WAY_OUT}
        knownNav={knownNav}
        onAmountLeaving={switched ? followWayOut : undefined}
      />
      {switched && (
        <>
          <SectionHeader title={`Into ${splitFundName(switched.to.name).shortName}`} />
          <TradeFields form={form} names={WAY_IN} labelEnding="switched in" knownNav={knownOtherNav} />
          <DateField
            clearable
            form={form}
            name="otherDate"
            label="Date switched in, if later"
            min={date}
            max={today()}
          />
        </>
      )}
      <FolioFields form={form} action={action} folios={folios} />
    </FormScreen>
  );
}

export function RecordTransactionScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded title={TITLE} query={combineQueries({ action: useActionPage(id), folios: useFolios({ params: { id } }) })}>
      {({ action, folios }) => <TransactionForm action={action} folios={asksForFolio(action) ? folios.items : []} />}
    </Loaded>
  );
}
