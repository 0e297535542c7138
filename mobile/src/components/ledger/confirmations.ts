import { CONFIRMATIONS, type Confirmations } from '@shared/contracts/ledger';
import { failureOf } from '../../lib/errors';
import { confirm } from '../ui';

const QUESTIONS = {
  confirmJump: { title: 'Are these figures right?', action: 'Yes, save it', cancel: 'Correct it' },
  confirmDuplicate: { title: 'Is this another trade?', action: 'Yes, add it too', cancel: 'Don’t add it' },
};

/** Saves, and asks about each thing that the server doubts: a price, an amount, or a trade that it already has. */
export async function saveConfirming<Saved>(
  save: (confirmed: Confirmations) => Promise<Saved>,
  confirmed: Confirmations = {},
): Promise<Saved> {
  try {
    return await save(confirmed);
  } catch (error) {
    const { fields, message } = failureOf(error);
    const flag = CONFIRMATIONS.find((it) => fields?.[it] && !confirmed[it]);
    if (!flag || !(await confirm({ ...QUESTIONS[flag], message }))) throw error;
    return saveConfirming(save, { ...confirmed, [flag]: true });
  }
}
