import { checkedLedgerEvent } from '@shared/contracts/ledger-events';
import type { Holding } from '@shared/contracts/holdings';
import type { LedgerEvent } from '@shared/contracts/ledger';
import type { DueInstalment } from '@shared/contracts/sips';
import type { ReactElement } from 'react';
import { skip } from '../../../api/core';
import { useHolding } from '../../../api/holdings';
import { useAddLedgerEvent, useDeleteLedgerEvent, useLedgerEvent, useUpdateLedgerEvent } from '../../../api/ledger';
import { useSips } from '../../../api/sips';
import { FormScreen, useContractForm } from '../../../components/forms';
import { Loaded } from '../../../components/ui';
import { combineQueries } from '../../../lib/query';
import { saveConfirmingNavJump } from './confirmJump';
import { LedgerEventFields } from './LedgerEventFields';
import { blankEventValues, instalmentToEventValues, toEventValues } from './eventValues';

interface NewLedgerEventParams {
  clientId: string;
  holdingId: string;
  /** Together, these name a due instalment to start from. */
  sipId?: string;
  dueDate?: string;
}

export function NewLedgerEventScreen({ clientId, holdingId, sipId, dueDate }: NewLedgerEventParams): ReactElement {
  const sip = useSips(sipId ? { query: { clientId } } : skip).data?.items.find(({ id }) => id === sipId);
  return (
    <Loaded title="New transaction" query={useHolding({ params: { id: holdingId } })}>
      {(fund) => <LedgerEventForm fund={fund} due={sip?.due.find(({ date }) => date === dueDate)} />}
    </Loaded>
  );
}

export function EditLedgerEventScreen({ id }: { clientId: string; id: string }): ReactElement {
  const ledgerEvent = useLedgerEvent({ params: { id } });
  const fund = useHolding(ledgerEvent.data ? { params: { id: ledgerEvent.data.holdingId } } : skip);
  return (
    <Loaded title="Edit transaction" query={combineQueries({ ledgerEvent, fund })}>
      {(records) => <LedgerEventForm {...records} />}
    </Loaded>
  );
}

function LedgerEventForm({
  fund,
  ledgerEvent,
  due,
}: {
  fund: Holding;
  ledgerEvent?: LedgerEvent;
  due?: DueInstalment;
}): ReactElement {
  const [add, update, remove] = [useAddLedgerEvent(), useUpdateLedgerEvent(), useDeleteLedgerEvent()];
  const form = useContractForm(
    checkedLedgerEvent,
    ledgerEvent ? toEventValues(ledgerEvent) : due ? instalmentToEventValues(due) : blankEventValues(),
  );
  const params = { id: ledgerEvent?.id ?? fund.id };

  return (
    <FormScreen
      title={ledgerEvent ? 'Edit transaction' : 'New transaction'}
      form={form}
      record={ledgerEvent}
      submitLabel="Save transaction"
      savedMessage="Transaction saved"
      onSubmit={(fields, { body, was }) =>
        saveConfirmingNavJump((confirmJump) =>
          ledgerEvent
            ? update({ params, body: { ...body, confirmJump }, was })
            : add({ params, body: { ...fields, confirmJump } }),
        )
      }
      remove={
        ledgerEvent && {
          label: 'Delete transaction',
          question: 'Delete this transaction?',
          message: ledgerEvent.otherHoldingId
            ? 'Its other side, in the other fund, goes too. This can’t be undone.'
            : undefined,
          run: () => remove({ params }),
        }
      }
    >
      <LedgerEventFields form={form} fund={fund} isNew={!ledgerEvent} />
    </FormScreen>
  );
}
