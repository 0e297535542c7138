import { randomUUID } from 'node:crypto';
import type { Role } from '@shared/roles';
import { ApiClient, ok } from './api-client';

export const PASSWORD = 'a long test password';
export const ADMIN_EMAIL = 'admin@firm.example';

/** A signed-in user. */
export type Person = ApiClient & { id: string; name: string; email: string; refreshToken: string };

export interface Firm extends Record<Role, Person> {
  executionTeamEmail: string;
  schedulingTeamEmail: string;
  /** Another client of the same advisor and teams. */
  addClient(fields?: object): Promise<Person>;
}

export const uniqueEmail = (label: string): string => `${label}-${randomUUID().slice(0, 8)}@firm.example`;

export async function signIn(url: string, email: string, password: string = PASSWORD): Promise<Person> {
  const { accessToken, refreshToken, user } = await ok(new ApiClient(url).post('/auth/login', { email, password }));
  return Object.assign(new ApiClient(url, accessToken), { id: user.id, name: user.name, email, refreshToken });
}

export async function addPerson(admin: ApiClient, role: Role, fields: object = {}): Promise<Person> {
  const account = { role, name: `Test ${role}`, email: uniqueEmail(role), password: PASSWORD, ...fields };
  return signIn(admin.url, (await ok(admin.post('/users', account))).email);
}

/** A new advisor, teams and client on a running server. Two of these are neighbours who share only the admin. */
export async function createFirm(url: string): Promise<Firm> {
  const admin = await signIn(url, ADMIN_EMAIL);
  const teams = {
    executionTeamEmail: uniqueEmail('execution-desk'),
    schedulingTeamEmail: uniqueEmail('scheduling-desk'),
  };
  const advisor = await addPerson(admin, 'advisor');
  const addClient = (fields?: object): Promise<Person> =>
    addPerson(admin, 'client', { advisorId: advisor.id, ...teams, ...fields });
  const [client, execution, scheduling] = await Promise.all([
    addClient(),
    addPerson(admin, 'execution', { teamEmail: teams.executionTeamEmail }),
    addPerson(admin, 'scheduling', { teamEmail: teams.schedulingTeamEmail }),
  ]);
  return { admin, advisor, client, execution, scheduling, ...teams, addClient };
}
