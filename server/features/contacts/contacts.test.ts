import { expect, test } from 'vitest';
import type { Contact } from '@shared/contracts/contacts';
import { ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

test('contacts are the active staff and no client, with their own people and teams marked', async () => {
  const [firm, other] = [await server.newFirm(), await server.newFirm()];
  await ok(firm.admin.patch(`/users/${other.scheduling.id}`, { disabled: true }));
  const contacts: Contact[] = (await ok(firm.client.get('/contacts'))).items;
  const addresses = (assigned: boolean) => new Set(contacts.filter((c) => c.assigned === assigned).map((c) => c.email));

  const ownPeople = [firm.advisor, firm.execution, firm.scheduling].map(({ email }) => email);
  expect(addresses(true)).toEqual(new Set([...ownPeople, firm.executionTeamEmail, firm.schedulingTeamEmail]));
  expect(addresses(false)).toEqual(new Set([firm.admin.email, other.advisor.email, other.execution.email]));
});
