/** The folios that wait for a client, by investor. */
import { setImmediate } from 'node:timers/promises';
import { and } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import type { WaitingInvestor } from '@shared/contracts/feeds';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { nameWordsOf } from '../statements/read/investors';
import { isVisibleTo, listHeads, type PartHead } from './parts';
import { waitsFor } from './storing';
import { createSuggester } from './suggestions';
import { describeFolio } from './waiting';

const INVESTORS_PER_TURN = 200;

/** Folios are one investor's where a file gave them one PAN and name, or they share a name and an email or phone. */
function listLinks({ investorKey, investorName, email, phone }: PartHead): string[] {
  const name = nameWordsOf(investorName).sort().join();
  const contacts = name ? [email, phone?.slice(-10)].filter(Boolean) : [];
  return [investorKey, ...contacts.map((contact) => `${name}|${contact}`)];
}

/** A name alone joins nothing, since two people can have it. */
function groupByInvestor(heads: readonly PartHead[]): PartHead[][] {
  const parents = new Map<string, string>();
  function findRoot(key: string): string {
    let root = key;
    while (parents.has(root)) root = parents.get(root)!;
    if (root !== key) parents.set(key, root);
    return root;
  }
  for (const head of heads) {
    for (const link of listLinks(head)) {
      const [own, other] = [findRoot(head.folioId), findRoot(link)];
      if (own !== other) parents.set(own, other);
    }
  }
  return [...groupBy(heads, ({ folioId }) => findRoot(folioId)).values()];
}

function describeInvestor(heads: readonly PartHead[]): Omit<WaitingInvestor, 'suggestion'> {
  const folios = [...groupBy(heads, ({ folioId }) => folioId).values()].map((its) => describeFolio(its));
  return {
    key: folios[0]!.id,
    name: folios.reduce(
      (longest, { investorName }) => (investorName.length > longest.length ? investorName : longest),
      '',
    ),
    email: heads.findLast(({ email }) => email)?.email ?? null,
    phone: heads.findLast(({ phone }) => phone)?.phone ?? null,
    rows: folios.reduce((total, { rows }) => total + rows, 0),
    folios,
  };
}

export async function listWaitingInvestors(db: Db, caller: Caller): Promise<WaitingInvestor[]> {
  const heads = await listHeads(db, and(isVisibleTo(caller), waitsFor('client')));
  if (heads.length === 0) return [];
  const investors = groupByInvestor(heads).map(describeInvestor);
  const suggest = await createSuggester(db, caller, investors);
  const suggested: WaitingInvestor[] = [];
  for (const investor of investors.sort((a, b) => a.name.localeCompare(b.name))) {
    if (suggested.push({ ...investor, suggestion: suggest(investor) }) % INVESTORS_PER_TURN === 0) await setImmediate();
  }
  return suggested;
}
