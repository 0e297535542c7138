/** An invented firm, and the files that its registrars would send. The same options always give the same firm. */
import { addDays, addMonths, type IsoDate, toDayNumber, today } from '@shared/dates';
import { amountOf, fromPaise, fromUnits, toPrice, type Units } from '@shared/decimal';
import { formatDate } from '@shared/format';
import { unitsAllotted } from '@shared/ledger';
import { DAILY_HEADER } from '../nav-files';
import { type FeedFile, type FeedLine, writeFeed } from './files';

export { type FeedFile, type FeedLine, toDbf, writeFeed } from './files';

const HOUSES = [
  { name: 'Kadamba', house: 'K', isCams: true },
  { name: 'Palash', house: 'PL', isCams: true },
  { name: 'Neem', house: '501', isCams: false },
  { name: 'Gulmohar', house: '502', isCams: false },
];
const KINDS = ['Flexi Cap', 'Large Cap', 'Mid Cap', 'Small Cap', 'Value'];
const FIRST_NAMES = 'Asha Bharat Charu Dev Esha Farid Gita Hari Indu Jai Kavya Lalit Meera Nikhil Oja Pari Ravi'.split(
  ' ',
);
const SURNAMES = ['Example', 'Sample', 'Specimen', "D'Example"];
const SIP_DAYS = [3, 10, 17, 24];
/** One investor in this many has the email of the one before, as in a family. */
const FAMILY_EVERY = 10;

export interface InventedScheme {
  code: string;
  name: string;
  isin: string;
  fundHouse: string;
  house: string;
  product: string;
  isCams: boolean;
}

export interface InventedFund {
  scheme: InventedScheme;
  folio: string;
  /** Held after the last row. */
  units: string;
  lines: FeedLine[];
}

export interface InventedInvestor {
  name: string;
  email: string;
  phone: string;
  pan: string;
  funds: InventedFund[];
}

export interface InventedFirm {
  through: IsoDate;
  schemes: InventedScheme[];
  investors: InventedInvestor[];
}

export interface FirmOptions {
  investors: number;
  /** Each fund has an instalment a month, and now and then a sale. */
  months?: number;
  fundsEach?: number;
  /** The day of the balances. Yesterday by default. */
  through?: IsoDate;
  seed?: number;
}

const SCHEMES: InventedScheme[] = HOUSES.flatMap(({ name, house, isCams }, at) =>
  KINDS.map((kind, nth) => ({
    code: String(970_000 + at * 10 + nth),
    name: `${name} ${kind} Fund - Direct Plan - Growth`,
    isin: `INF000X0${at}${nth}A1`,
    fundHouse: `${name} Mutual Fund`,
    house,
    product: `${house}X${nth}G`,
    isCams,
  })),
);

export function navOf({ code }: InventedScheme, date: IsoDate): string {
  const [place, day] = [Number(code) % 100, toDayNumber(date) - 18_000];
  return ((20 + 3 * place) * Math.exp(day / 3500 + Math.sin(day / (80 + place)) / 12)).toFixed(4);
}

let lastNumber = 0;

/** One row at the day's NAV, with a number of its own. */
export function lineOf(scheme: InventedScheme, date: IsoDate, type: string, units: string): FeedLine {
  const nav = navOf(scheme, date);
  const trade = {
    date,
    type,
    units,
    nav,
    amount: (Number(units) * Number(nav)).toFixed(2),
    number: String(++lastNumber),
  };
  return { ...scheme, fund: scheme.name, folio: '1', investor: 'An Investor', ...trade };
}

const lettersOf = (count: number): string => [...String(count)].map((digit) => 'aiknmorstu'[Number(digit)]).join('');

/** Once every pair of names is used, first names gain letters. */
function nameOf(nth: number): string {
  const family = Math.floor(nth / FIRST_NAMES.length);
  const round = Math.floor(family / SURNAMES.length);
  return `${FIRST_NAMES[nth % FIRST_NAMES.length]}${round > 0 ? lettersOf(round) : ''} ${SURNAMES[family % SURNAMES.length]}`;
}

/** A linear congruential generator: whole numbers below a limit. */
function createDice(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => Math.floor(((state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32) * limit);
}

export function inventFirm(options: FirmOptions): InventedFirm {
  const { months = 12, fundsEach = 3, through = addDays(today(), -1), seed = 1 } = options;
  const roll = createDice(seed);
  let number = 100_000;

  function inventFund(scheme: InventedScheme, folio: string, investor: string, pan: string): InventedFund {
    const { house, product, isin, isCams, name: fund } = scheme;
    const [day, instalment] = [SIP_DAYS[roll(SIP_DAYS.length)], BigInt(1 + roll(10)) * 1000_00n];
    const newest = addMonths(through, 0, day) <= through ? 0 : 1;
    const lines: FeedLine[] = [];
    let held: Units = 0n;
    for (let back = months - 1 + newest; back >= newest; back--) {
      const date = addMonths(through, -back, day);
      const [nav, duty] = [navOf(scheme, date), instalment / 20_000n];
      const line = { house, product, isin, fund, folio, investor, pan, date, nav };
      const bought = unitsAllotted(instalment - duty, toPrice(nav));
      const figures = { units: fromUnits(bought), amount: fromPaise(instalment - duty), duty: fromPaise(duty) };
      lines.push({
        ...line,
        ...figures,
        number: String(number++),
        type: isCams ? 'Additional Purchase Systematic' : 'SIN',
      });
      held += bought;
      if (roll(30) > 0) continue;
      const sold = (held / 40n) * 10n;
      const sale = { units: fromUnits(sold), amount: fromPaise(amountOf(sold, toPrice(nav))), duty: '0.00' };
      lines.push({ ...line, ...sale, number: String(number++), type: isCams ? 'Partial Redemption' : 'RED' });
      held -= sold;
    }
    return { scheme, folio, units: fromUnits(held), lines };
  }

  const investors = Array.from({ length: options.investors }, (_, nth): InventedInvestor => {
    const head = nth % FAMILY_EVERY === FAMILY_EVERY - 1 ? nth - 1 : nth;
    const [name, pan] = [
      nameOf(nth),
      `XXXX${'XYZ'[Math.floor(nth / 10_000)]}${String(nth % 10_000).padStart(4, '0')}X`,
    ];
    const first = roll(SCHEMES.length);
    const funds = Array.from({ length: fundsEach }, (_, at) => {
      const scheme = SCHEMES[(first + at * 3) % SCHEMES.length]!;
      return inventFund(scheme, scheme.isCams ? `${800_000 + nth}/01` : String(8_800_000_000 + nth), name, pan);
    });
    return { name, pan, funds, email: `investor-${head + 1}@firm.example`, phone: String(5_550_000_000 + head) };
  });
  return { through, schemes: SCHEMES, investors };
}

/** Every day's NAV of every scheme, from the first trade on, as one of AMFI's files. */
function writeNavs({ schemes, investors, through }: InventedFirm): FeedFile {
  const firstDays = investors.flatMap(({ funds }) => funds.flatMap(({ lines }) => lines[0]?.date ?? []));
  const count = toDayNumber(through) - toDayNumber(firstDays.sort()[0] ?? through) + 1;
  const dates = Array.from({ length: count }, (_, back) => addDays(through, -back)).reverse();
  const lines = schemes.flatMap((scheme) => [
    scheme.fundHouse,
    ...dates.map((date) =>
      [scheme.code, scheme.isin, '-', scheme.name, navOf(scheme, date), formatDate(date).replaceAll(' ', '-')].join(
        ';',
      ),
    ),
  ]);
  return {
    name: 'navs.txt',
    content: [DAILY_HEADER, 'Open Ended Schemes(Equity Scheme - Flexi Cap Fund)', ...lines].join('\r\n'),
  };
}

type FileName = 'navs' | 'products' | 'cams' | 'kfintech' | 'camsBalances' | 'kfintechBalances';

/** The transactions are those from `from` to `to`, oldest first. */
export function feedFilesOf(
  firm: InventedFirm,
  from: IsoDate = '',
  to: IsoDate = firm.through,
): Record<FileName, FeedFile> {
  const held = firm.investors.flatMap((investor) => investor.funds.map((fund) => ({ investor, ...fund })));
  const of = (isCams: boolean): typeof held => held.filter(({ scheme }) => scheme.isCams === isCams);
  const transactionsOf = (isCams: boolean): FeedLine[] =>
    of(isCams)
      .flatMap(({ lines }) => lines.filter(({ date }) => date! >= from && date! <= to))
      .sort((a, b) => toDayNumber(a.date!) - toDayNumber(b.date!));
  const balancesOf = (isCams: boolean): FeedLine[] =>
    of(isCams).map(({ investor: { name, pan, email, phone }, scheme, folio, units }) => {
      return { ...scheme, fund: scheme.name, investor: name, pan, email, phone, folio, units, date: firm.through };
    });
  const products = firm.schemes.filter(({ isCams }) => isCams).map((scheme) => ({ ...scheme, fund: scheme.name }));
  return {
    navs: writeNavs(firm),
    products: writeFeed('WBR39', products),
    cams: writeFeed('WBR2', transactionsOf(true)),
    kfintech: writeFeed('MFSD201', transactionsOf(false)),
    camsBalances: writeFeed('WBR9', balancesOf(true)),
    kfintechBalances: writeFeed('MFSD203', balancesOf(false)),
  };
}
