/** Suggests whose a waiting investor's folios are. Staff always decide. */
import { eq, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import type { ClientSuggestion, WaitingInvestor } from '@shared/contracts/feeds';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { holders } from '../holders/tables';
import { isSameName, nameWordsOf } from '../statements/read/investors';
import { users } from '../users/tables';

/** An address on more investors' folios than this is a distributor's, and no family's. */
const LARGEST_FAMILY = 6;

type Person = Pick<WaitingInvestor, 'name' | 'email' | 'phone'>;

/** The email and phone are the client's. */
interface KnownHolder extends Person {
  id: string;
  clientId: string;
  clientName: string;
  words: string[];
}

const CONTACTS = {
  email: ({ email }: Person) => email,
  phone: ({ phone }: Person) => phone?.replace(/\D/g, '').slice(-10) || null,
};

const nameKeyOf = ({ name }: Person): string => nameWordsOf(name).sort().join();

/** As “R Kumar” and “Ravi Kumar”. */
const isSimilar = (a: readonly string[], b: readonly string[]): boolean =>
  a.length === b.length && a.every((word, at) => word.startsWith(b[at]!) || b[at]!.startsWith(word));

async function listKnownHolders(db: Db, caller: Caller): Promise<KnownHolder[]> {
  const rows = await db
    .select({
      id: holders.id,
      clientId: holders.clientId,
      name: sql<string>`coalesce(${holders.name}, ${users.name})`,
      clientName: users.name,
      email: users.email,
      phone: users.phone,
    })
    .from(holders)
    .innerJoin(users, eq(users.id, holders.clientId))
    .where(inScope(caller, holders.clientId));
  return rows.map((row) => ({ ...row, words: nameWordsOf(row.name) }));
}

const toSuggestion = (
  holder: KnownHolder,
  reason: ClientSuggestion['reason'],
  isStrong: boolean,
): ClientSuggestion => ({
  clientId: holder.clientId,
  clientName: holder.clientName,
  holderId: holder.id,
  holderName: holder.name,
  reason,
  isStrong,
});

const theOnly = <Item>([first, second]: readonly Item[]): Item | undefined => (second ? undefined : first);

export async function createSuggester(
  db: Db,
  caller: Caller,
  investors: readonly Person[],
): Promise<(investor: Person) => ClientSuggestion | null> {
  const known = await listKnownHolders(db, caller);
  const bySurname = groupBy(known, ({ words }) => words.at(-1));
  const [byName, namesakes] = [groupBy(known, nameKeyOf), groupBy(investors, nameKeyOf)];
  const contacts = (['email', 'phone'] as const).map((reason) => {
    const keyOf = CONTACTS[reason];
    return { reason, keyOf, holdersAt: groupBy(known, keyOf), investorsAt: groupBy(investors, keyOf) };
  });

  return (investor) => {
    const words = nameWordsOf(investor.name);
    const sharing = contacts.flatMap(({ reason, keyOf, holdersAt, investorsAt }) => {
      const key = keyOf(investor);
      return key
        ? { reason, family: holdersAt.get(key) ?? [], isCommon: investorsAt.get(key)!.length > LARGEST_FAMILY }
        : [];
    });
    for (const { reason, family } of sharing) {
      const same = theOnly(family.filter(({ name }) => isSameName(name, investor.name)));
      const holder = same ?? theOnly(family.filter((it) => isSimilar(it.words, words)));
      if (holder) return toSuggestion(holder, reason, holder === same);
    }

    const named = theOnly(byName.get(nameKeyOf(investor)) ?? []);
    const hasOtherEmail = investor.email !== null && investor.email !== named?.email;
    if (named) return toSuggestion(named, 'name', !hasOtherEmail && namesakes.get(nameKeyOf(investor))!.length === 1);

    for (const { reason, family, isCommon } of sharing) {
      const client = theOnly(family.filter(({ id, clientId }) => id === clientId));
      if (!client || isCommon) continue;
      const sharesName = words.some((word) => word.length > 2 && client.words.includes(word));
      return { ...toSuggestion(client, reason, sharesName), holderId: null, holderName: null };
    }

    const isAlike = (it: KnownHolder): boolean => isSimilar(it.words, words) || isSameName(it.name, investor.name);
    const similar = theOnly(
      (bySurname.get(words.at(-1)) ?? []).filter((it) => it.words[0]?.[0] === words[0]?.[0] && isAlike(it)),
    );
    return similar ? toSuggestion(similar, 'similar_name', false) : null;
  };
}
