import { checkedLedgerEvent, type LedgerEventFields as EventFields } from '@shared/contracts/ledger-events';
import type { Holding } from '@shared/contracts/holdings';
import type { LedgerEvent } from '@shared/contracts/ledger';
import type { DueInstalment } from '@shared/contracts/sips';
import { type ReactElement, useRef } from 'react';
import { skip } from '../../../api/core';
import { useHolding } from '../../../api/holdings';
import { useAddLedgerEvent, useDeleteLedgerEvent, useLedgerEvent, useUpdateLedgerEvent } from '../../../api/ledger';
import { useSips } from '../../../api/sips';
import { type Edit, FormScreen, useContractForm } from '../../../components/forms';
import { saveConfirming } from '../../../components/ledger/confirmations';
import { Loaded } from '../../../components/ui';
import { failureOf } from '../../../lib/errors';
import { combineQueries } from '../../../lib/query';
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
  // An edit of one fund's side is refused until it names the other's units, which may be right as they are.
  const questioned = useRef<string[]>([]);

  async function save(fields: EventFields, { body, was }: Edit<EventFields>): Promise<LedgerEvent> {
    const named = Object.fromEntries(Object.entries(fields).filter(([name]) => questioned.current.includes(name)));
    try {
      return await saveConfirming((confirmed) =>
        ledgerEvent
          ? update({ params, body: { ...named, ...body, ...confirmed }, was })
          : add({ params, body: { ...fields, ...confirmed } }),
      );
    } catch (error) {
      const { status, fields: refused = {} } = failureOf(error);
      if (status === 422) questioned.current = Object.keys(refused);
      throw error;
    }
  }

  return (
    <FormScreen
      title={ledgerEvent ? 'Edit transaction' : 'New transaction'}
      form={form}
      record={ledgerEvent}
      submitLabel="Save transaction"
      savedMessage="Transaction saved"
      onSubmit={save}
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
