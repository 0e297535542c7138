import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/test-server';
import { queueMail, requeueMail } from './outbox';
import { outbox } from './tables';

const { db, inbox } = await startTestServer();
const stored = async (id) => (await db.select().from(outbox).where(eq(outbox.id, id)))[0];
const settled = (id, status) => expect.poll(() => stored(id)).toMatchObject({ status });

test('a subject cannot add a header, and a secret is erased once sent', async () => {
  const subject = 'Hello\r\nBcc: other@firm.example';
  const id = await queueMail(db, { recipient: 'desk@firm.example', subject, body: '₹ 123456', secret: true });
  await settled(id, 'sent');

  expect(inbox.received).toMatchObject([{ to: ['desk@firm.example'], text: '₹ 123456' }]);
  expect((await stored(id)).body).toBe('');
});

test('an outage gives four attempts under one Message-ID, and the mail can then be sent again', async () => {
  inbox.refusing = true;
  const id = await queueMail(db, { recipient: 'desk@firm.example', subject: 'Again', body: 'Text' });
  await settled(id, 'failed');
  expect(inbox.refused.map((mail) => mail.messageId)).toEqual(Array(4).fill(`<${id}@localhost>`));

  inbox.refusing = false;
  expect(await requeueMail(db, id)).toBe(true);
  await settled(id, 'sent');
  expect(await requeueMail(db, id)).toBe(false);
});
