import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ROLES } from '@shared/roles';
import { instant, instantNow, primaryId } from '../../platform/db/columns';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    role: text({ enum: ROLES }).notNull(),
    name: text().notNull(),
    email: text().notNull().unique(),
    phone: text(),
    teamEmail: text(),
    passwordHash: text(),
    disabled: boolean().notNull().default(false),
    /** When the latest invitation was queued. Until there is one, an account with no password waits for it. */
    invitedAt: instant(),
    createdAt: instantNow(),
  },
  (table) => [
    index('users_by_name').on(table.role, sql`lower(${table.name})`, table.id),
    index('users_name_search').using('gin', table.name.op('gin_trgm_ops')),
  ],
);

export const clientProfiles = pgTable(
  'client_profiles',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    advisorId: uuid()
      .notNull()
      .references(() => users.id),
    executionTeamEmail: text().notNull(),
    schedulingTeamEmail: text().notNull(),
    interests: text().array().notNull().default([]),
  },
  (table) => [index().on(table.advisorId), index().on(table.executionTeamEmail), index().on(table.schedulingTeamEmail)],
);

/** The column that ties a record to its client, and so to the scope check. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from the builder.
export const clientId = () =>
  uuid()
    .notNull()
    .references(() => clientProfiles.userId);
