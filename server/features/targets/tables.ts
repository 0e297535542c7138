import { date, jsonb, pgTable } from 'drizzle-orm/pg-core';
import type { TargetShares } from '@shared/allocation';
import { clientId } from '../users/tables';

export const targetAllocations = pgTable('target_allocations', {
  clientId: clientId().primaryKey(),
  shares: jsonb().$type<TargetShares>().notNull(),
  agreedOn: date().notNull(),
});
