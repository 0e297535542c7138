import { confirm } from '../../../components/ui';
import { failureOf } from '../../../lib/errors';

/** Saves, and asks first if the server finds that a NAV would read as a change of face value. */
export async function saveConfirmingNavJump<Saved>(save: (confirmJump: boolean) => Promise<Saved>): Promise<Saved> {
  try {
    return await save(false);
  } catch (error) {
    const { status, message } = failureOf(error);
    const question = { title: 'Is this NAV right?', message, action: 'Yes, save it', cancel: 'Correct it' };
    if (status === 409 && (await confirm(question))) return save(true);
    throw error;
  }
}
