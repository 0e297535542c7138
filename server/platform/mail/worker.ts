import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Config } from '../config';
import type { Db } from '../db';
import { claimDueMail, extendLeases, markAttemptFailed, markSent, type OutboxMail } from './outbox';
import { createSender } from './transport';

const POLL_MS = 500;
const MAX_IN_FLIGHT = 25;

const codeOf = (error: unknown): unknown => (error as { code?: unknown }).code;

/** Sends the outbox until the returned function is called, which waits for the mail in flight. */
export function startMailWorker(db: Db, config: Config, log: FastifyBaseLogger): () => Promise<void> {
  const send = createSender(config);
  const sending = new Map<string, Promise<unknown>>();
  const finished: { mail: OutboxMail; sent: boolean }[] = [];
  let stopping = false;

  function startSending(mail: OutboxMail): void {
    const attempt = send(mail).then(
      () => finished.push({ mail, sent: true }),
      (error: unknown) => {
        log.warn({ mailId: mail.id, reason: codeOf(error) }, 'A mail attempt failed');
        finished.push({ mail, sent: false });
      },
    );
    sending.set(mail.id, attempt);
  }

  // An outcome is kept until it is stored, so a database outage does not send the mail again.
  async function recordOutcomes(): Promise<void> {
    for (const { mail, sent } of [...finished]) {
      await (sent ? markSent(db, mail) : markAttemptFailed(db, mail, config.MAIL_RETRY_BASE_MS));
      finished.shift();
      sending.delete(mail.id);
    }
  }

  async function step(): Promise<void> {
    await recordOutcomes();
    if (sending.size > 0) await extendLeases(db, [...sending.keys()]);
    if (!stopping) (await claimDueMail(db, MAX_IN_FLIGHT - sending.size)).forEach(startSending);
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
