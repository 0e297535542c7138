/**
 * Limits on guessing. They count in the database, so all servers share them, and they treat an address with no account
 * like any other. The limits for a whole account or network spare an account on a network that it has signed in from,
 * so neither a stranger elsewhere nor a colleague's mistakes can lock it out.
 */
import { eq } from 'drizzle-orm';
import { DAY_MS } from '@shared/dates';
import { tooManyAttempts } from '../../http/errors';
import type { Db } from '../../platform/db';
import { inMilliseconds, lock } from '../../platform/db/sql';
import { digest } from '../../platform/digest';
import { countAttempt, type Counter, resetCounter, resetCountersUnder, secondsToWait } from './counters';
import { networkOf } from './network';
import { familiarNetworks } from './tables';

const FAMILIAR_MS = 90 * DAY_MS;

/** By account on one network, by account anywhere, and by network. */
const LIMITS = {
  password: [
    { most: 10, minutes: 15 },
    { most: 30, minutes: 15 },
    { most: 100, minutes: 15 },
  ],
  code: [
    { most: 10, minutes: 15 },
    { most: 15, minutes: 60 },
    { most: 100, minutes: 15 },
  ],
  codeRequest: [
    { most: 5, minutes: 15 },
    { most: 10, minutes: 15 },
    { most: 300, minutes: 15 },
  ],
} as const;

export interface Claimant {
  email: string;
  ip: string;
}

const pairOf = ({ email, ip }: Claimant): string => `${email} ${networkOf(ip)}`;

/** The key of an account's own counter, and the start of its keys on each network. */
const accountKey = (kind: keyof typeof LIMITS, email: string): string => digest(`${kind} account ${email}`);

function countersFor(
  kind: keyof typeof LIMITS,
  claimant: Claimant,
): [own: Counter, account: Counter, network: Counter] {
  const [own, account, network] = LIMITS[kind];
  return [
    { ...own, key: `${accountKey(kind, claimant.email)} ${digest(pairOf(claimant))}` },
    { ...account, key: accountKey(kind, claimant.email) },
    { ...network, key: digest(`${kind} network ${networkOf(claimant.ip)}`) },
  ];
}

async function lockAttempts(db: Db, { email, ip }: Claimant): Promise<void> {
  await lock(db, `attempts at ${email}`);
  await lock(db, `attempts from ${networkOf(ip)}`);
}

/** Throws a 429 past a limit, unless the network is familiar. It then returns the wait that it waived, in seconds. */
async function requireAttemptsLeft(db: Db, claimant: Claimant, counters: [Counter, ...Counter[]]): Promise<number> {
  const wait = await secondsToWait(db, counters);
  if (wait === 0) return 0;
  const isFamiliar = (await db.$count(familiarNetworks, eq(familiarNetworks.key, digest(pairOf(claimant))))) > 0;
  if (!isFamiliar || (await secondsToWait(db, [counters[0]])) > 0) throw tooManyAttempts(wait);
  return wait;
}

async function recordSuccess(db: Db, claimant: Claimant): Promise<void> {
  for (const kind of ['password', 'code'] as const) await resetCounter(db, countersFor(kind, claimant)[0]);
  const expiresAt = inMilliseconds(FAMILIAR_MS);
  await db
    .insert(familiarNetworks)
    .values({ key: digest(pairOf(claimant)), expiresAt })
    .onConflictDoUpdate({ target: familiarNetworks.key, set: { expiresAt } });
}

/**
 * Runs `check`, which gives undefined for a wrong guess. Only wrong guesses count. The limit is read again before the
 * verdict is given, one attempt at a time, so guesses sent all at once learn no more than guesses sent in turn.
 */
export async function limitGuesses<Proof>(
  db: Db,
  kind: 'password' | 'code',
  claimant: Claimant,
  check: () => Promise<Proof | undefined>,
): Promise<Proof | undefined> {
  const counters = countersFor(kind, claimant);
  await requireAttemptsLeft(db, claimant, counters);
  const proof = await check();
  const sparedWait = await db.transaction(async (tx) => {
    await lockAttempts(tx, claimant);
    const wait = await requireAttemptsLeft(tx, claimant, counters);
    await (proof === undefined ? countAttempt(tx, counters) : recordSuccess(tx, claimant));
    return wait;
  });
  // A wrong guess that was spared gets the same response as one that was not, or it would show that the account exists.
  if (proof === undefined && sparedWait > 0) throw tooManyAttempts(sparedWait);
  return proof;
}

export function limitCodeRequests(db: Db, claimant: Claimant): Promise<void> {
  const counters = countersFor('codeRequest', claimant);
  return db.transaction(async (tx) => {
    await lockAttempts(tx, claimant);
    const wait = await secondsToWait(tx, counters);
    if (wait > 0) throw tooManyAttempts(wait);
    await countAttempt(tx, counters);
  });
}

/** Wrong guesses at the old password say nothing about a new one. */
export const liftPasswordLimits = (db: Db, email: string): Promise<void> =>
  resetCountersUnder(db, accountKey('password', email));
