import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  senderName: string;
  html?: string;
  subject: string;
  text: string;
  messageId: string;
  receivedAt: number;
}

export interface LoopbackInbox {
  smtpUrl: string;
  received: ReceivedMail[];
  /** While true, mail is turned away and listed in `refused`. */
  refusing: boolean;
  refused: ReceivedMail[];
  /** Each mail is held, unanswered, until this settles, and is turned away if it throws. */
  beforeAccepting?: () => Promise<void>;
  close(): Promise<void>;
}

/** A real SMTP server on this machine that keeps what it is sent. It stands in for the firm's in the demo and in tests. */
export async function startLoopbackInbox(): Promise<LoopbackInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, respond) {
      const to = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(async ({ from, html, subject = '', text = '', messageId = '' }) => {
          await inbox.beforeAccepting?.();
          (inbox.refusing ? inbox.refused : inbox.received).push({
            to,
            senderName: from?.name ?? '',
            html,
            subject,
            text,
            messageId,
            receivedAt: Date.now(),
          });
          respond(inbox.refusing ? new Error('Try again later') : null);
        })
        .catch(respond);
    },
  });
  // A sender that dies mid-message resets its connection, which is no fault of the inbox.
  server.on('error', () => {});
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  const inbox: LoopbackInbox = {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    received: [],
    refusing: false,
    refused: [],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return inbox;
}
