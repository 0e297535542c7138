import { type Action, type Execution, executionFields, type FolioChoice } from '@shared/contracts/actions';
import { inIndia, today } from '@shared/dates';
import { groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useFolios, useMoveAction, useRecordTransaction } from '../../../api/actions';
import { useNavOn } from '../../../api/navs';
import { RecommendationLine } from '../../../components/recommendations/RecommendationLine';
import { ChipsField, DateField, FormScreen, optionsOf, TextField, useContractForm } from '../../../components/forms';
import { saveConfirming } from '../../../components/ledger/confirmations';
import { TradeFields } from '../../../components/ledger/TradeFields';
import { Card, Loaded, Stack, Text } from '../../../components/ui';
import { combineQueries } from '../../../lib/query';
import { useActionPage } from './useActionPage';

const TITLE = 'Record transaction';
const KINDS = optionsOf({ buy: 'Purchase', sell: 'Sale' });
const NEW_FOLIO = { value: '', label: 'A new folio' };

// A folio's name is needed only to tell a new one from those on record.
const besideOthers = executionFields.refine(({ holdingId, folio }) => holdingId || folio, {
  path: ['folio'],
  error: 'Choose a folio above, or enter the new one.',
});

function TransactionForm({ action, folios }: { action: Action; folios: FolioChoice[] }): ReactElement {
  const { id, version, schemeCode } = action;
  const [move, record] = [useMoveAction(), useRecordTransaction()];
  const isHeld = folios.length > 0;
  const isDone = action.actionStatus === 'done';
  const form = useContractForm(isHeld ? besideOthers : executionFields, {
    // No default, because a sale saved as a purchase by mistake would make the portfolio wrong.
    kind: undefined,
    date: today(),
    units: '',
    nav: '',
    amountInr: groupDigits(action.amountInr ?? ''),
    holdingId: folios.length === 1 ? folios[0]?.holdingId : '',
    folio: '',
  });
  const [date, holdingId] = useWatch({ control: form.control, name: ['date', 'holdingId'] });
  const knownNav = useNavOn(schemeCode, date);
  const held = folios.map((it) => ({ value: it.holdingId, label: it.folio ?? it.name }));

  const submit = (transaction: Execution): Promise<unknown> =>
    saveConfirming(({ confirmJump }) =>
      isDone
        ? record({ params: { id }, body: { ...transaction, confirmJump, version } })
        : move({
            params: { id },
            body: { actionStatus: 'done', version, transaction: { ...transaction, confirmJump } },
          }),
    );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      submitLabel={isDone ? 'Record' : 'Record and mark done'}
      savedMessage="Recorded in the client’s portfolio"
      onSubmit={submit}
    >
      <Card>
        <Stack gap="xs">
          <Text variant="caption" color="muted">{`Approved by ${action.clientName}`}</Text>
          <Text variant="subheading">{action.title}</Text>
          <RecommendationLine recommendation={action} />
        </Stack>
      </Card>
      <ChipsField form={form} name="kind" label="Transaction" options={KINDS} />
      <DateField form={form} name="date" label="Trade date" min={inIndia(action.decidedAt).date} max={today()} />
      <TradeFields form={form} names={{ units: 'units', nav: 'nav', amount: 'amountInr' }} knownNav={knownNav} />
      {isHeld && (
        <ChipsField form={form} name="holdingId" label="Folio" options={schemeCode ? [...held, NEW_FOLIO] : held} />
      )}
      {!holdingId && schemeCode !== null && (
        <TextField
          form={form}
          name="folio"
          label={isHeld ? 'New folio number' : 'Folio number (optional)'}
          hint="A purchase opens a new holding in the client’s portfolio."
        />
      )}
    </FormScreen>
  );
}

export function RecordTransactionScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded title={TITLE} query={combineQueries({ action: useActionPage(id), folios: useFolios({ params: { id } }) })}>
      {({ action, folios }) => <TransactionForm action={action} folios={folios.items} />}
    </Loaded>
  );
}
