/** What registrars and platforms call each thing that can happen in a fund. */
import type { StaffMeaning } from '@shared/contracts/statement-reading';
import { EVENTS, type LedgerEventKind, type TransactionClass } from '@shared/ledger';

export interface Meaning {
  /** Null where the words are unknown, or say only that something was reversed. */
  trade: TransactionClass | null;
  /** The words do not say which way units moved, so only a minus can. */
  isUndirected: boolean;
  isReversal: boolean;
  /** The words say that a reversal was itself taken back. */
  isReinstatement: boolean;
  charge: 'duty' | 'stt' | 'tds' | null;
  /** What a fund adds to a trade afterwards: units with no amount, or money with no units. */
  isRemainder: boolean;
  /** The row's figures move nothing. A refund is of money that never bought units. */
  notice: 'pledge' | 'pre-rejection' | 'refund' | null;
}

/** Moves that have a way in and a way out. They come first, because they go on to name the other fund. */
const MOVES: [RegExp, LedgerEventKind][] = [
  [/\bface value\b|\bfv change\b/, 'face_value'],
  [/\bmerge[rd]\b/, 'merger_in'],
  [/\bconsolidat/, 'transfer_in'],
  [/^gift(ed|ing)?\b/, 'gift_in'],
  [/\bswitch(ed|over|in|out)?\b|\blateral (shift|in|out)\b|\bs ?t ?p\b|\bsystematic transfer\b/, 'switch_in'],
];
const WAY = /\b(?:switch)?(?:(out|debit)|in|credit)\b/;
const FACE_VALUE_WAY = /\b(?:(out|debit)|credit|switch in)\b/;
const COUNTERPART = /\b(?:(to|into)|from)\b/;

/** The first match decides. */
const TRADES: [RegExp, LedgerEventKind | null][] = [
  // The fund that pays a swept dividend lists it as a dividend, and may list the sweep beside it or in its place.
  [/\bsweep in\b/, 'purchase'],
  [/\bsweep\b/, null],
  [/^segregat|\bunits segregated\b/, 'segregation'],
  [/^bonus\b|\bbonus (units|allot)/, 'bonus'],
  [/\b(idcw|div|dividend)\b.*\bre ?inv|^re ?invest/, 'dividend_reinvest'],
  [/\bredemption\b|\bredeem|^(sell|sale|repurchase)\b|\bwithdrawal\b(?<!capital withdrawal)|\bswp\b/, 'redemption'],
  [/\bs ?i ?p\b|\bisip\b|\bsys(tematic)? (invest|instal|purchase)|\bpurchase systematic\b/, 'sip'],
  [
    /\bpurchase\b|^(buy|lump ?sum)\b|\b(nfo|initial|additional) allotment\b|^(new|additional|fresh) investment\b|^investment( in fund)?$/,
    'purchase',
  ],
  [/\b(idcw|div|dividend)\b|\bincome distribution\b/, 'dividend_payout'],
];

const REVERSAL =
  /\brevers(al|ed)\b|\brej(ect(ion|ed))?\b|\bdishono|\binsufficient\b|\bpayment not received\b|\bbounced?\b/;
const DUTY = /\bstamp ?duty\b/;
const STT = /^(less )?(stt|securities transaction tax)\b/;
const TDS = /^(less )?(tds|tax deducted)\b/;
const REINSTATEMENT = /\brej\w* rev(ers|$)|\breversal of (\w+ )?re(ject|vers)|\breversal reversed\b/;
const REMAINDER = /\bresidual\b|\badditional (allotment|payment|payout)\b/;
const PRE_REJECTION = /\bpre ?rej/;
// Invoking a pledge takes the units away.
const PLEDGE = /^(?!.*\binvo[ck]).*(\b(un)?pledg|\blien (mark|unmark|remov|releas))/;
const REFUND = /\brefund/;

const COMPLETED = /^(order )?(completed?|success(ful)?|executed|processed|allotted|confirmed|settled|done)$/;
const NOT_COMPLETED =
  /\b(rejected|cancell?ed|failed|expired|processing|in progress|pending|placed|initiated|submitted|open|unsuccessful)\b/;

const PLAIN: Meaning = {
  trade: null,
  isUndirected: false,
  isReversal: false,
  isReinstatement: false,
  charge: null,
  isRemainder: false,
  notice: null,
};

/** Lower-case words with single spaces between them. */
export const wordsOf = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\d]+/gu, ' ')
    .trim();

function tradeIn(words: string): Pick<Meaning, 'trade' | 'isUndirected'> {
  const move = MOVES.find(([pattern]) => pattern.test(words))?.[1];
  if (!move) {
    const event = TRADES.find(([pattern]) => pattern.test(words))?.[1];
    return { isUndirected: false, trade: event ? EVENTS[event].row : null };
  }
  // In “change in face value from 10 to 1000”, no word is a direction.
  const way = move === 'face_value' ? FACE_VALUE_WAY.exec(words) : (WAY.exec(words) ?? COUNTERPART.exec(words));
  return { isUndirected: !way, trade: { ...EVENTS[move].row, kind: way?.[1] ? 'sell' : 'buy' } };
}

function noticeIn(words: string, trade: TransactionClass | null): Meaning['notice'] {
  if (PRE_REJECTION.test(words)) return 'pre-rejection';
  if (PLEDGE.test(words) && !trade) return 'pledge';
  return REFUND.test(words) && (!trade || trade.kind === 'buy') ? 'refund' : null;
}

function meaningOfWords(words: string): Meaning {
  const said = tradeIn(words);
  return {
    ...said,
    isReversal: REVERSAL.test(words),
    isReinstatement: REINSTATEMENT.test(words),
    charge: DUTY.test(words) ? 'duty' : STT.test(words) ? 'stt' : TDS.test(words) ? 'tds' : null,
    isRemainder: REMAINDER.test(words),
    notice: noticeIn(words, said.trade),
  };
}

/** A merger says more than a switch, a switch more than an instalment, and that more than a purchase. */
const detailOf = ({ cause, origin }: TransactionClass): number =>
  cause ? 3 : origin === 'cash' ? 0 : origin === 'sip' ? 1 : 2;

function moreSpecific(coarse: Meaning, fine: Meaning): Meaning {
  if (!coarse.trade || fine.isReversal) return fine;
  if (!fine.trade || detailOf(fine.trade) <= detailOf(coarse.trade)) return coarse;
  const { kind } = coarse.trade;
  if (fine.trade.cause) return fine;
  if (kind === 'dividend') return fine.trade.origin === 'reinvest' ? fine : coarse;
  if (fine.isUndirected) return { ...fine, isUndirected: false, trade: { ...fine.trade, kind } };
  return fine.trade.kind === kind ? fine : coarse;
}

/** `description` is the registrar's own wording, which some files give beside a coarser type. */
export function meaningOf(type: string, description: string = type): Meaning {
  const [coarse, fine] = [type, description].map((text) => meaningOfWords(wordsOf(text.slice(0, 200)))) as [
    Meaning,
    Meaning,
  ];
  return {
    ...moreSpecific(coarse, fine),
    isReversal: coarse.isReversal || fine.isReversal,
    isReinstatement: coarse.isReinstatement || fine.isReinstatement,
    charge: coarse.charge ?? fine.charge,
    isRemainder: coarse.isRemainder || fine.isRemainder,
    notice: fine.notice ?? coarse.notice,
  };
}

/** Whether an order went through, or null where its status is not a known one. */
export function isCompleted(status: string): boolean | null {
  const words = wordsOf(status);
  return words === '' || COMPLETED.test(words) ? true : NOT_COMPLETED.test(words) ? false : null;
}

const REVERSED = {
  purchase_reversal: 'purchase',
  sale_reversal: 'redemption',
  dividend_reversal: 'dividend_payout',
} as const;

export function meaningOfChoice(choice: Exclude<StaffMeaning, 'skip' | 'completed'>): Meaning {
  switch (choice) {
    case 'stamp_duty':
      return { ...PLAIN, charge: 'duty' };
    case 'face_value':
      return meaningOf('Face value');
    case 'purchase_reversal':
    case 'sale_reversal':
    case 'dividend_reversal':
      return { ...PLAIN, isReversal: true, trade: EVENTS[REVERSED[choice]].row };
    default:
      return { ...PLAIN, trade: EVENTS[choice].row };
  }
}
