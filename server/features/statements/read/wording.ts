/** What registrars and platforms call each thing that can happen in a fund. */
import { EVENTS, type LedgerEventKind, type TransactionClass } from '@shared/ledger';

export interface Meaning {
  /** Null where the words are unknown, or say only that something was reversed. */
  trade: TransactionClass | null;
  /** The words do not say which way units moved, so only a minus can. */
  isUndirected: boolean;
  isReversal: boolean;
  charge: 'duty' | 'tax' | null;
}

/** Moves that have a way in and a way out. They come first, because they go on to name the other fund. */
const MOVES: [RegExp, LedgerEventKind][] = [
  [/\bface value\b|\bfv change\b/, 'face_value'],
  [/\bmerge[rd]\b/, 'merger_in'],
  [/^gift(ed|ing)?\b/, 'gift_in'],
  [/\bswitch(ed|over|in|out)?\b|\blateral (shift|in|out)\b|\bs ?t ?p\b|\bsystematic transfer\b/, 'switch_in'],
];
const WAY = /\b(?:switch)?(?:(out|debit)|in|credit)\b/;
const FACE_VALUE_WAY = /\b(?:(out|debit)|credit|switch in)\b/;
const COUNTERPART = /\b(?:(to|into)|from)\b/;

/** The first match decides. */
const TRADES: [RegExp, LedgerEventKind][] = [
  [/^segregat|\bunits segregated\b/, 'segregation'],
  [/^bonus\b|\bbonus (units|allot)/, 'bonus'],
  [/\b(idcw|div|dividend)\b.*\bre ?inv|^re ?invest/, 'dividend_reinvest'],
  [/\bredemption\b|\bredeem|^(sell|sale|repurchase)\b|\bwithdrawal\b(?<!capital withdrawal)|\bswp\b/, 'redemption'],
  [/\bs ?i ?p\b|\bisip\b|\bsys(tematic)? (invest|instal|purchase)|\bpurchase systematic\b/, 'sip'],
  [/\bpurchase\b|^(buy|lump ?sum)\b|\b(nfo|initial) allotment\b/, 'purchase'],
  [/\b(idcw|div|dividend)\b|\bincome distribution\b/, 'dividend_payout'],
];

const REVERSAL =
  /\brevers(al|ed)\b|\breject(ion|ed)\b|\bdishono|\binsufficient\b|\bpayment not received\b|\bbounced?\b/;
const DUTY = /\bstamp ?duty\b/;
const TAX = /^(less )?(stt|tds|securities transaction tax|tax deducted)\b/;

/** Lower-case words with single spaces between them. */
export const wordsOf = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();

function meaningOfWords(words: string): Meaning {
  const charge = DUTY.test(words) ? 'duty' : TAX.test(words) ? 'tax' : null;
  const said = { isReversal: REVERSAL.test(words), charge } as const;
  const move = MOVES.find(([pattern]) => pattern.test(words))?.[1];
  if (!move) {
    const event = TRADES.find(([pattern]) => pattern.test(words))?.[1];
    return { ...said, isUndirected: false, trade: event ? EVENTS[event].row : null };
  }
  // In “change in face value from 10 to 1000”, no word is a direction.
  const way = move === 'face_value' ? FACE_VALUE_WAY.exec(words) : (WAY.exec(words) ?? COUNTERPART.exec(words));
  return { ...said, isUndirected: !way, trade: { ...EVENTS[move].row, kind: way?.[1] ? 'sell' : 'buy' } };
}

/** `description` is the registrar's own wording, which some files give beside a coarser type. */
export function meaningOf(type: string, description: string = type): Meaning {
  const [coarse, fine] = [type, description].map((text) => meaningOfWords(wordsOf(text.slice(0, 200)))) as [
    Meaning,
    Meaning,
  ];
  const isFiner = !coarse.trade || fine.isReversal || (fine.trade?.cause != null && coarse.trade.cause === null);
  return {
    ...(isFiner ? fine : coarse),
    isReversal: coarse.isReversal || fine.isReversal,
    charge: coarse.charge ?? fine.charge,
  };
}
