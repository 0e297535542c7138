/**
 * Opens many clients' ledgers at once, reading no more of each than the change can touch. A day's feed adds one row
 * to thousands of them.
 *
 *   only purchases          the recent rows of their schemes, if those are purchases too: they can oversell nothing
 *   nothing between funds   all the rows of their schemes, if none of those is a leg of another fund's
 *   anything else           every fund
 */
import { sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import { addDays, type IsoDate } from '@shared/dates';
import type { Db } from '../../platform/db';
import { type Fund, type LedgerRow, toLedgerRow } from '../../valuation';
import { loadSchemeNavs } from '../navs/cache';
import type { DraftHolding } from './draft/rows';
import { readLedgers, selectFundInfos, unpackNavs } from './fund-queries';
import { draftLedger } from './store';

/** Well over the days by which a typed trade may differ from the registrar's. */
const RECENT_DAYS = 31;

export interface LedgerNeed {
  clientId: string;
  /** The schemes that may change. */
  schemeCodes: readonly string[];
  /** The change has a switch or a transfer. */
  crossesFunds: boolean;
  /** The first day of a change that is only purchases. */
  purchasesFrom: IsoDate | null;
}

/** As `lockLedger`, in one statement and in an order that cannot deadlock. */
export async function lockLedgers(db: Db, clientIds: readonly string[]): Promise<void> {
  await db.execute(sql`
    select count(pg_advisory_xact_lock(hashtextextended('ledger ' || id, 0)))
    from unnest(${sql.param(clientIds.toSorted())}::text[]) as id`);
}

const isPurchase = ({ kind, origin }: LedgerRow): boolean => kind === 'buy' && (origin === 'cash' || origin === 'sip');
const mayBeLeg = ({ origin, cause }: LedgerRow): boolean =>
  origin === 'switch' || (origin === 'transfer' && cause !== 'opening');

/** The wider need, where what was read for this one is not enough. */
function widen(need: LedgerNeed, funds: readonly Fund[]): LedgerNeed | undefined {
  if (need.crossesFunds) return undefined;
  if (funds.some(({ rows }) => rows.some(mayBeLeg))) return { ...need, crossesFunds: true };
  // A fund with no folio or no scheme is recognised by its rows.
  const isPlain = ({ rows, folio, schemeCode }: Fund): boolean =>
    Boolean(folio && schemeCode) && rows.every(isPurchase);
  return need.purchasesFrom && !funds.every(isPlain) ? { ...need, purchasesFrom: null } : undefined;
}

async function readFunds(db: Db, needs: readonly LedgerNeed[]): Promise<Map<string, Fund[]>> {
  const needOf = new Map(needs.map((need) => [need.clientId, need]));
  const whole = needs.flatMap(({ clientId, crossesFunds }) => (crossesFunds ? clientId : []));
  const pairs = needs.flatMap(({ clientId, schemeCodes }) => [...new Set(schemeCodes)].map((code) => clientId + code));
  const infos = await selectFundInfos(
    db,
    sql`h.client_id = any(${sql.param([...needOf.keys()])}::uuid[]) and (h.scheme_code is null
      or h.client_id = any(${sql.param(whole)}::uuid[]) or h.client_id || h.scheme_code = any(${sql.param(pairs)}::text[]))`,
  );
  const since = infos.map(({ clientId }) => {
    const { crossesFunds, purchasesFrom } = needOf.get(clientId)!;
    return purchasesFrom && !crossesFunds ? addDays(purchasesFrom, -RECENT_DAYS) : null;
  });
  const ledgers = new Map(
    (
      await readLedgers(
        db,
        infos.map(({ id }) => id),
        since,
      )
    ).map((it) => [it.id, it]),
  );
  const navs = await loadSchemeNavs(db, [...new Set(infos.flatMap(({ schemeCode }) => schemeCode ?? []))]);
  const funds = infos.map((info) => {
    const ledger = ledgers.get(info.id)!;
    return {
      ...info,
      rows: ledger.rows.map(toLedgerRow),
      navs: navs.get(info.schemeCode ?? '') ?? unpackNavs(ledger),
    };
  });
  return groupBy(funds, ({ clientId }) => clientId);
}

/** Takes the clients' locks, and gives each one's draft, in which the schemes that were named may change. */
export async function openLedgers(db: Db, needs: readonly LedgerNeed[]): Promise<Map<string, DraftHolding[]>> {
  await lockLedgers(
    db,
    needs.map(({ clientId }) => clientId),
  );
  const fundsOf = new Map<string, Fund[]>();
  for (let unmet = needs; unmet.length > 0;) {
    const read = await readFunds(db, unmet);
    for (const { clientId } of unmet) fundsOf.set(clientId, read.get(clientId) ?? []);
    unmet = unmet.flatMap((need) => widen(need, fundsOf.get(need.clientId)!) ?? []);
  }

  const open = new Set(
    needs.flatMap(({ clientId, schemeCodes }) =>
      fundsOf.get(clientId)!.filter(({ schemeCode }) => schemeCode === null || schemeCodes.includes(schemeCode)),
    ),
  );
  const drafts = await draftLedger(db, [...fundsOf.values()].flat(), (fund) => open.has(fund));
  return new Map([...fundsOf].map(([clientId, funds]) => [clientId, drafts.splice(0, funds.length)]));
}
