import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { firstCharacters } from '@shared/format';
import type { Config } from '../config';
import type { Db } from '../db';
import { withoutValues } from '../logging';
import {
  claimDueMail,
  discardMail,
  extendLeases,
  isSuperseded,
  type Letter,
  type MailKind,
  markAttemptFailed,
  markSent,
  type OutboxMail,
} from './outbox';
import { createSender, type Letterhead } from './transport';

const POLL_MS = 500;
/** Each mail has a connection of its own, and Microsoft 365 refuses a fourth. */
const MAX_IN_FLIGHT = 3;
const LONGEST_CAUSE = 300;

/** What to change in a mail before an attempt, given how its records stand now. Null if it is no longer wanted. */
type Reviser = (db: Db, mail: { userId: string; aboutId: string }) => Promise<Partial<Letter> | null>;
export type Revisers = Record<MailKind, Reviser>;

/** Stores how an attempt ended. */
type Outcome = () => Promise<void>;

/** OpenSSL's message is mostly codes and file names, around a `reason` that can be read. */
export function causeOf({ message, library, reason }: Error & { library?: string; reason?: string }): string {
  const words = library && reason ? `The TLS handshake failed: ${reason}` : message;
  return firstCharacters(words.replace(/[\s\p{Cc}]+/gu, ' ').trim(), LONGEST_CAUSE);
}

/** Sends the outbox until the returned function is called, which waits for the mail in flight. */
export function startMailWorker(
  db: Db,
  config: Config,
  revisers: Revisers,
  addLetterhead: (body: string) => Promise<Letterhead>,
  log: FastifyBaseLogger,
): () => Promise<void> {
  const send = createSender(config);
  const sending = new Map<string, Promise<unknown>>();
  const finished = new Map<string, Outcome>();
  let stopping = false;

  async function revise(mail: OutboxMail): Promise<Partial<Letter> | null> {
    const { kind, userId, aboutId } = mail;
    if (!kind || !userId || !aboutId) return {};
    // A late "confirmed" must not arrive after the "cancelled" that followed it.
    if (mail.failedAttempts > 0 && (await isSuperseded(db, mail))) return null;
    return revisers[kind](db, { userId, aboutId });
  }

  function failToPrepare(error: Error): never {
    log.error(withoutValues(error), 'A mail could not be prepared');
    throw new Error('The portal could not read the records for this email');
  }

  async function attempt(claimed: OutboxMail): Promise<Outcome> {
    const mail = { ...claimed };
    try {
      const changes = await revise(claimed).catch(failToPrepare);
      if (!changes) return () => discardMail(db, mail);
      Object.assign(mail, changes);
      await send({ ...mail, ...(await addLetterhead(mail.body).catch(failToPrepare)) });
      return () => markSent(db, mail);
    } catch (error) {
      const cause = causeOf(error as Error);
      log.warn({ mailId: mail.id, reason: cause }, 'A mail attempt failed');
      return () => markAttemptFailed(db, mail, cause, config.MAIL_RETRY_BASE_MS);
    }
  }

  function startSending(mail: OutboxMail): void {
    const ended = attempt(mail).then((outcome) => finished.set(mail.id, outcome));
    sending.set(mail.id, ended);
  }

  async function step(): Promise<void> {
    // An outcome is kept until it is stored, so a database outage does not send the mail again.
    for (const [id, store] of finished) {
      await store();
      finished.delete(id);
      sending.delete(id);
    }
    const inFlight = [...sending.keys()];
    if (inFlight.length > 0) await extendLeases(db, inFlight);
    if (!stopping) (await claimDueMail(db, MAX_IN_FLIGHT - inFlight.length, inFlight)).forEach(startSending);
  }

  async function run(): Promise<void> {
    while (!stopping || sending.size > 0) {
      try {
        await step();
        await Promise.race([sleep(POLL_MS), ...sending.values()]);
      } catch {
        log.warn('The outbox cannot be reached');
        if (stopping) return;
        await sleep(POLL_MS * 4);
      }
    }
  }

  const running = run();
  return () => {
    stopping = true;
    return running;
  };
}
