import { and, eq } from 'drizzle-orm';
import type { FxRate } from '@shared/contracts/fx';
import { tidyPrice } from '@shared/decimal';
import { BASE_CURRENCY, HOME_CURRENCY, type Rates } from '@shared/fx';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { only } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { fxRates } from './tables';

const tidy = (rate: FxRate): FxRate => ({ ...rate, perUsd: tidyPrice(rate.perUsd) });

export async function loadRates(db: Db): Promise<Rates> {
  const rows = await db.select().from(fxRates).orderBy(fxRates.currency);
  return new Map(rows.map((rate) => [rate.currency, tidy(rate)]));
}

export async function getRate(db: Db, currency: string): Promise<FxRate> {
  return tidy(found(await db.select().from(fxRates).where(eq(fxRates.currency, currency))));
}

export async function storeRate(db: Db, currency: string, perUsd: string): Promise<FxRate> {
  const rows = await db
    .insert(fxRates)
    .values({ currency, perUsd })
    .onConflictDoUpdate({ target: fxRates.currency, set: { perUsd, fetchedAt: NOW } })
    .returning();
  return tidy(only(rows));
}

export async function deleteRate(db: Db, currency: string): Promise<void> {
  found(await db.delete(fxRates).where(eq(fxRates.currency, currency)).returning());
}

/** The rates that it takes to value the forex of the caller's clients or, with no caller, the whole firm's. */
export async function listNeededCurrencies(db: Db, caller?: Caller): Promise<string[]> {
  const held = await db
    .selectDistinct({ currency: holdings.currency })
    .from(holdings)
    .where(and(eq(holdings.type, 'forex'), caller && inScope(caller, holdings.clientId)))
    .orderBy(holdings.currency);
  if (held.length === 0) return [];
  return [HOME_CURRENCY, ...held.flatMap(({ currency }) => (currency && currency !== BASE_CURRENCY ? currency : []))];
}
