import { createTransport } from 'nodemailer';
import type { Config } from '../config';
import type { OutboxMail } from './outbox';

const TIMEOUT_MS = 15_000;

/** Makes the function that hands one mail to the firm's mail server, or throws. */
export function createSender({ SMTP_URL, MAIL_FROM }: Config): (mail: OutboxMail) => Promise<void> {
  if (!SMTP_URL)
    return () => Promise.reject(Object.assign(new Error('No mail server'), { code: 'SMTP_URL is not set' }));

  const url = new URL(SMTP_URL);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  const domain = /@([^\s>]+)/.exec(MAIL_FROM)?.[1] ?? 'localhost';

  return async ({ id, recipient, subject, body }) => {
    // The same id on every attempt lets the receiver drop a copy that a crash made us send twice.
    await transport.sendMail({ from: MAIL_FROM, to: recipient, subject, text: body, messageId: `<${id}@${domain}>` });
  };
}
