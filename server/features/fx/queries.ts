import { and, eq, type SQL } from 'drizzle-orm';
import type { FxRate } from '@shared/contracts/fx';
import { tidyPrice } from '@shared/decimal';
import { BASE_CURRENCY, HOME_CURRENCY, type Rates } from '@shared/fx';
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

export async function storeRate(db: Db, currency: string, perUsd: string): Promise<FxRate> {
  const rows = await db
    .insert(fxRates)
    .values({ currency, perUsd })
    .onConflictDoUpdate({ target: fxRates.currency, set: { perUsd, fetchedAt: NOW } })
    .returning();
  return tidy(only(rows));
}

/** The rates that it takes to value the forex among some holdings. */
export async function neededCurrencies(db: Db, where?: SQL): Promise<string[]> {
  const held = await db
    .selectDistinct({ currency: holdings.currency })
    .from(holdings)
    .where(and(eq(holdings.type, 'forex'), where))
    .orderBy(holdings.currency);
  if (held.length === 0) return [];
  return [HOME_CURRENCY, ...held.flatMap(({ currency }) => (currency && currency !== BASE_CURRENCY ? currency : []))];
}
