/** The people whom a firm could take on as clients, from registrars' files or from its own list. */
import { email as emailField, name as nameField } from '@shared/contracts/fields';
import type { Newcomer } from '@shared/contracts/moving-in';
import { phone as phoneField, type UserProfile } from '@shared/contracts/users';
import { toNameCase } from '@shared/names';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { quote, SHIFTED_ROW } from '../../platform/tabular';
import { tasksOf } from '../../platform/workers';
import { listWaitingInvestors } from '../feeds/investors';
import { listStaff } from '../users/queries';
import { users } from '../users/tables';
import type * as ListTasks from './client-list.worker';

const runTask = tasksOf<typeof ListTasks>(import.meta.url, 'client-list');

async function noteTakenEmails(db: Db, newcomers: Newcomer[]): Promise<Newcomer[]> {
  const emails = newcomers.flatMap(({ email }) => email ?? []);
  const accounts = await db
    .select({ email: users.email, name: users.name })
    .from(users)
    .where(isOneOf(users.email, emails));
  const owners = new Map(accounts.map(({ email, name }) => [email, name]));
  return newcomers.map((newcomer) => {
    const owner = owners.get(newcomer.email ?? '');
    return owner ? { ...newcomer, problem: `${owner} already has an account with this email.` } : newcomer;
  });
}

export async function listWaitingNewcomers(db: Db, caller: Caller): Promise<Newcomer[]> {
  const newcomers = (await listWaitingInvestors(db, caller)).map(({ key, name, email, phone, folios, suggestion }) => ({
    key,
    name: toNameCase(name),
    email: emailField.safeParse(email).data ?? null,
    phone: phoneField.safeParse(phone).data ?? null,
    advisorId: null,
    folioIds: folios.map(({ id }) => id),
    problem: nameField.safeParse(name).error ? 'The file gives no name that can be used.' : null,
    doubt: suggestion && `May belong in the account of ${suggestion.clientName}.`,
  }));
  return noteTakenEmails(db, newcomers);
}

function toNewcomer(listed: ListTasks.ListedClient, advisors: readonly UserProfile[]): Newcomer {
  const { line, isShifted, name, email, phone, advisor } = listed;
  const named = advisors.filter((it) => [it.email, it.name.toLowerCase()].includes(advisor.toLowerCase()));
  const read = {
    email: emailField.safeParse(email).data ?? null,
    phone: phoneField.safeParse(phone).data ?? null,
    advisorId: named.length === 1 ? named[0]!.id : null,
  };
  const fault = [
    isShifted && SHIFTED_ROW,
    nameField.safeParse(name).error && 'The name is missing or too long.',
    email && !read.email && `${quote(email)} is not an email address.`,
    phone && !read.phone && `${quote(phone)} is not a phone number.`,
    advisor && !read.advisorId && `${quote(advisor)} is not the name or email of one advisor.`,
  ].find(Boolean);
  const problem = fault ? `Row ${line}: ${fault}` : null;
  return { ...read, key: String(line), name: toNameCase(name), folioIds: [], problem, doubt: null };
}

/** A list may name someone once for each folio, so a row that repeats a name and an email is dropped. */
export async function readListedNewcomers(db: Db, file: Uint8Array): Promise<Newcomer[]> {
  const listed = await runTask('readClientList', file);
  const advisors = (await listStaff(db, 'advisor')).filter(({ disabled }) => !disabled);
  const distinct = new Map<string, Newcomer>();
  for (const row of listed) {
    const identity = `${row.name}|${row.email}`.toLowerCase();
    if (!distinct.has(identity)) distinct.set(identity, toNewcomer(row, advisors));
  }
  return noteTakenEmails(db, [...distinct.values()]);
}
