/** What each registrar's codes mean. Anything else is asked of staff. */
import type { StaffMeaning } from '@shared/contracts/statement-reading';
import { type Meaning, meaningOfChoice, wordsOf } from '../../statements/read/wording';
import type { Registrar } from '../tables';
import type { FeedRow } from './rows';

export type Said = Exclude<StaffMeaning, 'completed'>;
/** What staff have said, by `wordingKey`. */
export type Wordings = ReadonlyMap<string, StaffMeaning>;

const CAMS_FLAGS: [RegExp, Said][] = [
  [/^((fresh|additional) )?purchase systematic$/, 'sip'],
  [/^((fresh|additional) )?purchase$|^nfo$/, 'purchase'],
  [/^((partial|full) )?redemption( systematic)?$/, 'redemption'],
  [/^switch in( systematic)?$/, 'switch_in'],
  [/^((partial|full) )?switch out( systematic)?$/, 'switch_out'],
  [/^dividend payout$/, 'dividend_payout'],
  [/^dividend reinvest(ment)?$/, 'dividend_reinvest'],
  [/^bonus$/, 'bonus'],
  [/^transfer in$/, 'transfer_in'],
  [/^transfer out$/, 'transfer_out'],
  // A change of broker.
  [/^t[io]cob$/, 'skip'],
];

const KFINTECH_CODES = new Map(
  Object.entries({
    purchase: 'NEW ADD IPO',
    sip: 'SIN',
    redemption: 'RED FUL SWD',
    switch_in: 'SWIN SWIA LTIN LTIA STPA STPI STPN',
    switch_out: 'SWOF SWOP LTOF LTOP STPO',
    dividend_payout: 'DIV',
    dividend_reinvest: 'DIR',
    bonus: 'BNS',
    transfer_in: 'CNI',
    transfer_out: 'CNO',
    // Pledges and refunds.
    skip: 'PLDO UPLO RFD',
  } satisfies Partial<Record<Said, string>>).flatMap(([said, codes]) =>
    codes.split(' ').map((code) => [code, said as Said]),
  ),
);

/** R is a rejection, RR takes that back, and D is a pre-rejection. Some codes end in these letters themselves. */
const SUFFIXES = ['', 'RR', 'R', 'D'];

export const wordingKey = (registrar: Registrar, type: string): string => `${registrar}|${wordsOf(type)}`;

function findSaid(registrar: Registrar, type: string, wordings: Wordings): [Said, suffix: string] | undefined {
  const answerTo = (text: string): Said | undefined => wordings.get(wordingKey(registrar, text)) as Said | undefined;
  if (registrar === 'CAMS') {
    const said = CAMS_FLAGS.find(([pattern]) => pattern.test(wordsOf(type)))?.[1] ?? answerTo(type);
    return said && [said, ''];
  }
  const code = type.toUpperCase();
  for (const suffix of SUFFIXES.filter((it) => code.endsWith(it))) {
    const stem = code.slice(0, code.length - suffix.length);
    const said = KFINTECH_CODES.get(stem) ?? answerTo(stem);
    if (said) return [suffix === 'D' ? 'skip' : said, suffix];
  }
  return undefined;
}

/** Null where only staff can say. Both registrars write sales as positive, so a minus is a rejection. */
export function meaningOfRow(registrar: Registrar, row: FeedRow, wordings: Wordings): Meaning | 'skip' | null {
  const [said, suffix] = findSaid(registrar, row.type, wordings) ?? [];
  if (!said || said === 'skip') return said ?? null;
  const isMerger = row.description === 'Merger' && said.startsWith('switch_');
  const meaning = meaningOfChoice(isMerger ? (said === 'switch_in' ? 'merger_in' : 'merger_out') : said);
  if (said === 'face_value') return meaning;
  const isNegative = /^[(-].*[1-9]/.test(/[1-9]/.test(row.units) ? row.units : row.amount);
  return {
    ...meaning,
    isReversal: meaning.isReversal || suffix !== '' || isNegative,
    isReinstatement: suffix === 'RR',
  };
}
