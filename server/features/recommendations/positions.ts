import { eq, type SQL, sql } from 'drizzle-orm';
import type { FolioChoice } from '@shared/contracts/actions';
import type { Position, RecommendationSummary } from '@shared/contracts/recommendations';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { loadFundValues } from '../portfolio/service';
import { holdsRecommendedFund } from './queries';
import { recommendations } from './tables';

/** The client's holdings of the fund that a recommendation is about. For an order, only its holder's. */
export function listFolios(db: Db, recommendationId: string): Promise<FolioChoice[]> {
  return selectFolios(db, recommendationId, holdsRecommendedFund);
}

function selectFolios(db: Db, recommendationId: string, isWanted: SQL): Promise<FolioChoice[]> {
  const folio = sql<string | null>`${holdings.meta} ->> 'folio'`;
  return db
    .select({ holdingId: holdings.id, name: holdings.name, folio })
    .from(recommendations)
    .innerJoin(holdings, isWanted)
    .where(eq(recommendations.id, recommendationId))
    .orderBy(sql`${holdings.id} is distinct from ${recommendations.fromHoldingId}`, folio);
}

const isNamedByOrder = sql`${holdings.id} in (${recommendations.fromHoldingId}, ${recommendations.toHoldingId})`;

export async function listPositions(db: Db, { id, clientId, order }: RecommendationSummary): Promise<Position[]> {
  const folios = await selectFolios(db, id, order ? isNamedByOrder : holdsRecommendedFund);
  if (folios.length === 0) return [];
  const values = await loadFundValues(db, clientId);
  return folios.flatMap((folio) => {
    const value = values.get(folio.holdingId);
    return value && Number(value.units) > 0 ? [{ ...value, ...folio }] : [];
  });
}
