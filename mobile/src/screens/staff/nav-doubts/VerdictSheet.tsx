import { type DoubtedFund, type NavLeap, type Verdict, verdictFields } from '@shared/contracts/nav-doubts';
import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useJudgeLeap, useReopenLeap } from '../../../api/nav-doubts';
import { ChipsField, FormSheet, type Option, TextField, useContractForm } from '../../../components/forms';
import { Text, toast } from '../../../components/ui';
import { describeLeap } from './wording';

const CHOICES: Option<Verdict>[] = [
  { value: 'real', label: 'A real move' },
  { value: 'face_value', label: 'A change of face value' },
  { value: 'wrong_nav', label: 'A wrong NAV' },
];

export interface Judged {
  fund: DoubtedFund;
  leap: NavLeap;
}

export function VerdictSheet({ fund, leap, onClose }: Judged & { onClose: () => void }): ReactElement {
  const [judge, reopen] = [useJudgeLeap(), useReopenLeap()];
  const params = { id: fund.id, date: leap.date };
  const form = useContractForm(verdictFields, {
    verdict: leap.verdict ?? undefined,
    nav: leap.nav,
    oldFaceValue: leap.oldFaceValue ?? '',
    newFaceValue: leap.newFaceValue ?? '',
  });
  const verdict = useWatch({ control: form.control, name: 'verdict' });
  const effects: Record<Verdict, string> = {
    real: 'The units stay as they are, and the move counts as gain or loss.',
    face_value: 'The units are restated, so that the change itself is no gain or loss.',
    wrong_nav: `The NAV of ${formatDate(leap.date)} is not used. If the earlier one is wrong, correct that one instead.`,
  };
  const removal = { label: 'Delete answer', question: 'Delete this answer?', run: () => reopen({ params }) };

  return (
    <FormSheet
      title="What was this leap?"
      form={form}
      record={leap}
      submitLabel="Save answer"
      onClose={onClose}
      remove={leap.verdict ? removal : undefined}
      onSubmit={async (body, { was }) => {
        await judge({ params, body, was });
        toast('Answer saved');
      }}
    >
      <Text color="muted">
        {`${fund.name}: ${describeLeap(leap)}.${leap.isShared ? ' Your answer holds for every client who has this scheme.' : ''}`}
      </Text>
      <ChipsField form={form} name="verdict" label="It was" options={CHOICES} hint={verdict && effects[verdict]} />
      {verdict === 'face_value' && (
        <>
          <TextField form={form} name="oldFaceValue" label="Face value before (₹)" kind="decimal" />
          <TextField form={form} name="newFaceValue" label="Face value after (₹)" kind="decimal" />
        </>
      )}
    </FormSheet>
  );
}
