import { checkedEntry } from '@shared/contracts/entries';
import type { Holding } from '@shared/contracts/holdings';
import type { Entry } from '@shared/contracts/ledger';
import type { DueInstalment } from '@shared/contracts/sips';
import type { ReactElement } from 'react';
import { skip } from '../../../api/core';
import { useHolding } from '../../../api/holdings';
import { useAddEntry, useDeleteEntry, useEntry, useUpdateEntry } from '../../../api/ledger';
import { useSips } from '../../../api/sips';
import { FormScreen, useContractForm } from '../../../components/forms';
import { Loaded } from '../../../components/ui';
import { allOf } from '../../../lib/query';
import { confirmingJump } from './confirmJump';
import { EntryFields } from './EntryFields';
import { blankEntry, dueEntry, storedEntry } from './entryValues';

interface NewEntryParams {
  clientId: string;
  holdingId: string;
  /** Together, these name a due instalment to start from. */
  sipId?: string;
  dueDate?: string;
}

export function NewEntryScreen({ clientId, holdingId, sipId, dueDate }: NewEntryParams): ReactElement {
  const sip = useSips(sipId ? { query: { clientId } } : skip).data?.items.find(({ id }) => id === sipId);
  return (
    <Loaded title="New transaction" query={useHolding({ params: { id: holdingId } })}>
      {(fund) => <EntryForm fund={fund} due={sip?.due.find(({ date }) => date === dueDate)} />}
    </Loaded>
  );
}

export function EditEntryScreen({ id }: { clientId: string; id: string }): ReactElement {
  const entry = useEntry({ params: { id } });
  const fund = useHolding(entry.data ? { params: { id: entry.data.holdingId } } : skip);
  return (
    <Loaded title="Edit transaction" query={allOf({ entry, fund })}>
      {(records) => <EntryForm {...records} />}
    </Loaded>
  );
}

function EntryForm({ fund, entry, due }: { fund: Holding; entry?: Entry; due?: DueInstalment }): ReactElement {
  const [add, update, remove] = [useAddEntry(), useUpdateEntry(), useDeleteEntry()];
  const form = useContractForm(checkedEntry, entry ? storedEntry(entry) : due ? dueEntry(due) : blankEntry());
  const params = { id: entry?.id ?? fund.id };

  return (
    <FormScreen
      title={entry ? 'Edit transaction' : 'New transaction'}
      form={form}
      submitLabel="Save transaction"
      savedMessage="Transaction saved"
      onSubmit={(fields) =>
        confirmingJump((confirmJump) => (entry ? update : add)({ params, body: { ...fields, confirmJump } }))
      }
      remove={
        entry && {
          label: 'Delete transaction',
          question: 'Delete this transaction?',
          message: entry.otherHoldingId
            ? 'Its other side, in the other fund, goes too. This can’t be undone.'
            : undefined,
          run: () => remove({ params }),
        }
      }
    >
      <EntryFields form={form} fund={fund} isNew={!entry} />
    </FormScreen>
  );
}
