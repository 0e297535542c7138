import type { BulkCommand, BulkOutcome, BulkRequest } from '@shared/contracts/actions';
import { transactionBy } from '../../http/actor';
import type { Caller } from '../../http/caller';
import { conflict, HttpError } from '../../http/errors';
import type { Db } from '../../platform/db';
import { getAction, requireActions } from './queries';
import { assignAction, moveAction } from './service';

type Command = (db: Db, caller: Caller, id: string, version: number) => Promise<void>;

const COMMANDS: Record<BulkCommand, Command> = {
  // Taking a colleague's card is a choice about that card, and so is made on its own page.
  async claim(db, caller, id, version) {
    const { owner } = await getAction(db, caller, id);
    if (owner && owner.id !== caller.id) throw conflict(`This action is with ${owner.name}.`);
    await assignAction(db, caller, id, { ownerId: caller.id, version });
  },
  async start(db, caller, id, version) {
    const { actionStatus } = await getAction(db, caller, id);
    if (actionStatus === 'in_progress') throw conflict('This action has already been started.');
    if (actionStatus !== 'not_started') throw conflict(`This action is ${actionStatus}. Open it to take it up again.`);
    await moveAction(db, caller, id, { actionStatus: 'in_progress', version });
  },
  done: (db, caller, id, version) => moveAction(db, caller, id, { actionStatus: 'done', version }),
};

/** Each action has a transaction of its own, so a refusal undoes no other, and nobody waits for the whole selection. */
export async function runOnEach(db: Db, caller: Caller, { command, actions }: BulkRequest): Promise<BulkOutcome> {
  await requireActions(
    db,
    caller,
    actions.map(({ id }) => id),
  );
  const failures: BulkOutcome['failures'] = [];
  for (const { id, version } of actions) {
    await transactionBy(db, caller, (tx) => COMMANDS[command](tx, caller, id, version)).catch((error: unknown) => {
      if (!(error instanceof HttpError)) throw error;
      failures.push({ id, message: error.message });
    });
  }
  return { failures };
}
