/** Finds who holds each folio. A folio is its fund house and its number. */
import { eq, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import { folioKey, folioStem } from '@shared/folio';
import type { Db } from '../../platform/db';
import { folioStemIn, holdings } from '../holdings/tables';
import { schemes } from '../navs/tables';
import { wordsOf } from '../statements/read/wording';
import type { PartHead } from './parts';
import type { SchemeOf } from './ties';

const FOLIOS_AT_ONCE = 1000;

export interface Owner {
  clientId: string;
  holderId: string;
}

interface HeldFund extends Owner {
  folio: string;
  schemeCode: string | null;
  fundHouse: string | null;
  name: string;
}

const firstWord = (name: string): string | undefined => wordsOf(name).split(' ')[0];

function listHeld(db: Db, stems: readonly string[]): Promise<HeldFund[]> {
  return db
    .select({
      clientId: holdings.clientId,
      holderId: holdings.holderId,
      folio: sql<string>`${holdings.meta} ->> 'folio'`,
      schemeCode: holdings.schemeCode,
      fundHouse: schemes.fundHouse,
      name: sql<string>`coalesce(${schemes.name}, ${holdings.name})`,
    })
    .from(holdings)
    .leftJoin(schemes, eq(schemes.code, holdings.schemeCode))
    .where(sql`${folioStemIn(holdings.meta)} = any(${sql.param(stems)}::text[]) and ${holdings.type} = 'mutual_fund'`);
}

function findOwners(parts: readonly PartHead[], alike: readonly HeldFund[], schemeOf: SchemeOf): Owner[] {
  const [{ folio, registrar }] = parts as [PartHead];
  const products = parts
    .flatMap((part) => part.products)
    .map(({ code, name }) => ({ name, scheme: schemeOf(registrar, code) }));
  const isOfScheme = (held: HeldFund): boolean => products.some(({ scheme }) => scheme?.schemeCode === held.schemeCode);
  // Where either side's house is not known, a fund's name starts with it.
  const isOfHouse = (held: HeldFund): boolean =>
    products.some(({ name, scheme }) =>
      scheme?.fundHouse && held.fundHouse
        ? scheme.fundHouse === held.fundHouse
        : firstWord(name) === firstWord(held.name),
    );
  const inHouse = alike.filter((held) => isOfScheme(held) || isOfHouse(held));
  const exact = inHouse.filter((held) => folioKey(held.folio) === folioKey(folio));
  // Platforms leave off the digits after a folio's slash.
  const short = inHouse.filter((held) => [held.folio, folio].some((it) => !folioKey(it).includes('/')));
  const funds = exact.length > 0 ? exact : short;
  const best = funds.some(isOfScheme) ? funds.filter(isOfScheme) : funds;
  return [...groupBy(best, ({ clientId }) => clientId).values()].map(([first]) => ({
    clientId: first!.clientId,
    holderId: first!.holderId,
  }));
}

/** The clients whose holdings are in each folio, by its id. There may be several, where staff allowed that. */
export async function findFolioOwners(
  db: Db,
  folios: ReadonlyMap<string, readonly PartHead[]>,
  schemeOf: SchemeOf,
): Promise<Map<string, Owner[]>> {
  const owners = new Map<string, Owner[]>();
  const unread = [...folios].map(([id, parts]) => ({ id, parts, stem: folioStem(parts[0]!.folio) }));
  while (unread.length > 0) {
    const slice = unread.splice(0, FOLIOS_AT_ONCE);
    const held = await listHeld(db, [...new Set(slice.map(({ stem }) => stem))].filter(Boolean));
    const byStem = groupBy(held, ({ folio }) => folioStem(folio));
    for (const { id, parts, stem } of slice) owners.set(id, findOwners(parts, byStem.get(stem) ?? [], schemeOf));
  }
  return owners;
}
