import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { OutboxMail } from './outbox';

/**
 * RFC 5321, section 4.5.3.2, gives a server 5 minutes to greet and 10 to accept a message. Giving up sooner would
 * deliver another copy with each retry.
 */
const TIMEOUTS_MS = { connectionTimeout: 5 * 60_000, greetingTimeout: 5 * 60_000, socketTimeout: 10 * 60_000 };

/** Makes the function that hands one mail to the firm's mail server, or throws. */
export function createSender({ SMTP_URL, MAIL_FROM }: Config): (mail: OutboxMail) => Promise<void> {
  if (!SMTP_URL) return () => Promise.reject(new Error('SMTP_URL is not set'));

  const url = new URL(SMTP_URL);
  for (const [option, ms] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(ms));
  }
  const transport = createTransport(url.href);
  const domain = /@([^\s>]+)/.exec(MAIL_FROM)?.[1] ?? 'localhost';

  return async ({ id, recipient, subject, body }) => {
    // The same id on every attempt lets the receiver drop a copy that a crash made us send twice.
    await transport.sendMail({ from: MAIL_FROM, to: recipient, subject, text: body, messageId: `<${id}@${domain}>` });
  };
}
