/** Sorts newcomers into the accounts that they would become. An email opens one account, so those who share one must be asked about. */
import { groupBy, leastBy } from '@shared/collections';
import type { NewClient, Newcomer } from '@shared/contracts/moving-in';

/** An address on more folios than this is likelier a distributor's own. */
const LARGEST_LIKELY_FAMILY = 6;
const NO_ADULT = /\b(huf|minor)\b/i;

export interface Choices {
  /** Where staff have ticked or unticked someone. One who may be a client already starts unticked. */
  ticks: Record<string, boolean>;
  /** Each joined family, by its email: the key of the member who signs in. */
  heads: Record<string, string | undefined>;
}

export interface SharedEmail {
  email: string;
  people: Newcomer[];
  /** The ticked ones. */
  members: Newcomer[];
  /** Few, and with a name in common. */
  isLikelyFamily: boolean;
  /** Set once staff have joined them. */
  head: Newcomer | undefined;
}

export interface PlannedAccount {
  keys: string[];
  client: NewClient;
}

export interface MovePlan {
  shared: SharedEmail[];
  /** Those with a problem or no email. */
  unready: Newcomer[];
  singles: Newcomer[];
  accounts: PlannedAccount[];
}

export const isTicked = ({ key, doubt }: Newcomer, { ticks }: Choices): boolean => ticks[key] ?? doubt === null;

export const findLikeliestHead = (members: readonly Newcomer[]): Newcomer | undefined =>
  leastBy(
    members,
    ({ name }) => Number(NO_ADULT.test(name)),
    ({ folioIds }) => -folioIds.length,
  );

function haveNameInCommon(people: readonly Newcomer[]): boolean {
  const [first = [], ...others] = people.map(({ name }) => name.toLowerCase().split(/[\s.()]+/));
  return first.some((word) => word.length > 2 && others.every((words) => words.includes(word)));
}

function toAccount(head: Newcomer, members: readonly Newcomer[]): PlannedAccount {
  const { name, email, phone, advisorId, folioIds } = head;
  const family = members.filter((it) => it !== head).map((it) => ({ name: it.name, folioIds: it.folioIds }));
  return {
    keys: members.map(({ key }) => key),
    client: { name, email: email ?? '', phone, advisorId, folioIds, family },
  };
}

export function planMove(newcomers: readonly Newcomer[], choices: Choices): MovePlan {
  const isReady = ({ problem, email }: Newcomer): boolean => problem === null && email !== null;
  const plan: MovePlan = { shared: [], unready: newcomers.filter((it) => !isReady(it)), singles: [], accounts: [] };
  for (const [email, people] of groupBy(newcomers.filter(isReady), (it) => it.email ?? '')) {
    const members = people.filter((it) => isTicked(it, choices));
    const headKey = choices.heads[email];
    const head = headKey ? (members.find(({ key }) => key === headKey) ?? findLikeliestHead(members)) : undefined;
    const isLikelyFamily = people.length <= LARGEST_LIKELY_FAMILY && haveNameInCommon(people);
    if (people.length > 1) plan.shared.push({ email, people, members, isLikelyFamily, head });
    else plan.singles.push(...people);
    const owner = members.length === 1 ? members[0] : head;
    if (owner) plan.accounts.push(toAccount(owner, members));
  }
  return plan;
}
