import { eq, sql } from 'drizzle-orm';
import type { FolioChoice } from '@shared/contracts/actions';
import type { Position } from '@shared/contracts/recommendations';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { loadFundValues } from '../portfolio/service';
import { holdsRecommendedFund } from './queries';
import { recommendations } from './tables';

/** The client's holdings of the fund that a recommendation is about. */
export function listFolios(db: Db, recommendationId: string): Promise<FolioChoice[]> {
  const folio = sql<string | null>`${holdings.meta} ->> 'folio'`;
  return db
    .select({ holdingId: holdings.id, name: holdings.name, folio })
    .from(recommendations)
    .innerJoin(holdings, holdsRecommendedFund)
    .where(eq(recommendations.id, recommendationId))
    .orderBy(folio);
}

export async function listPositions(db: Db, { id, clientId }: { id: string; clientId: string }): Promise<Position[]> {
  const folios = await listFolios(db, id);
  if (folios.length === 0) return [];
  const values = await loadFundValues(db, clientId);
  return folios.flatMap((folio) => {
    const value = values.get(folio.holdingId);
    return value && Number(value.units) > 0 ? [{ ...value, ...folio }] : [];
  });
}
