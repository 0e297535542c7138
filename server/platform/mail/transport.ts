import { createTransport, type SendMailOptions } from 'nodemailer';
import type { Config } from '../config';
import type { OutboxMail } from './outbox';

/**
 * RFC 5321, section 4.5.3.2, gives a server 5 minutes to greet and 10 to accept a message. Giving up sooner would
 * deliver another copy with each retry.
 */
const TIMEOUTS_MS = { connectionTimeout: 5 * 60_000, greetingTimeout: 5 * 60_000, socketTimeout: 10 * 60_000 };

/** A mail's body as the firm sends it, and the name that stands in place of MAIL_FROM's. */
export type Letterhead = Pick<SendMailOptions, 'text' | 'html' | 'attachments'> & { senderName: string | null };

type Send = (mail: Pick<OutboxMail, 'id' | 'recipient' | 'subject'> & Letterhead) => Promise<void>;

/** Makes the function that hands one mail to the firm's mail server, or throws. */
export function createSender({ SMTP_URL, MAIL_FROM }: Config): Send {
  if (!SMTP_URL) return () => Promise.reject(new Error('SMTP_URL is not set'));

  const url = new URL(SMTP_URL);
  for (const [option, ms] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(ms));
  }
  const transport = createTransport(url.href);
  const domain = /@([^\s>]+)/.exec(MAIL_FROM)?.[1] ?? 'localhost';

  const address = /<([^<>]+)>\s*$/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM;

  return async ({ id, recipient, subject, senderName, text, html, attachments }) => {
    const from = senderName ? { name: senderName, address } : MAIL_FROM;
    // The same id on every attempt lets the receiver drop a copy that a crash made us send twice.
    await transport.sendMail({ from, to: recipient, subject, text, html, attachments, messageId: `<${id}@${domain}>` });
  };
}
