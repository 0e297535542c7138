/** Figures and dates as people in India read them. Written out because Hermes's `Intl` has gaps on iOS. */
import { type Instant, type IsoDate, inIndia } from './dates';
import { abs, divide, fromPaise, fromScaled, PRICE_PLACES, tidyUnits, toPaise, toPrice } from './decimal';

export const NO_FIGURE = '—';
export const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'] as const;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'] as const;

const LAKH = 100_000n;
const CRORE = 10_000_000n;

interface SignOption {
  /** Puts a plus before a gain. A loss always has its minus. */
  signed?: boolean;
}

const signOf = (value: bigint, { signed }: SignOption): string => (value < 0n ? '−' : signed && value > 0n ? '+' : '');

/** `12345678.9` → `1,23,45,678.9` */
export function groupDigits(decimal: string | number): string {
  return String(decimal).replace(/\d+/, (whole) => whole.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,'));
}

/** `₹1,23,45,678.90` */
export function formatRupees(amount: string, option: SignOption = {}): string {
  const paise = toPaise(amount);
  return `${signOf(paise, option)}₹${groupDigits(fromPaise(abs(paise)))}`;
}

/** `₹1,23,45,679`, for a list. */
export function formatWholeRupees(amount: string, option: SignOption = {}): string {
  const rupees = divide(toPaise(amount), 100n);
  return `${signOf(rupees, option)}₹${groupDigits(String(abs(rupees)))}`;
}

/** `₹65,459`, `₹2.88L` or `₹1.19Cr`. With `trim`, as on an axis, `₹45.00L` is `₹45L`. */
export function formatShortRupees(amount: string, option: SignOption & { trim?: boolean } = {}): string {
  const paise = toPaise(amount);
  const size = abs(paise);
  const hundredths = (value: bigint): string => fromScaled(value, 2, option.trim ? 0 : 2);
  const write = (figure: string, suffix = ''): string => `${signOf(paise, option)}₹${groupDigits(figure)}${suffix}`;

  const rupees = divide(size, 100n);
  if (rupees < 100n) return write(size % 100n === 0n ? String(rupees) : hundredths(size));
  if (rupees < LAKH) return write(String(rupees));
  const lakhs = divide(size, LAKH);
  return lakhs < 100_00n ? write(hundredths(lakhs), 'L') : write(hundredths(divide(size, CRORE)), 'Cr');
}

/** `29.63%`, or a dash where there is no figure. */
export function formatPercent(percent: string | null, option: SignOption = {}): string {
  if (percent === null) return NO_FIGURE;
  const hundredths = toPaise(percent);
  return `${signOf(hundredths, option)}${groupDigits(fromScaled(abs(hundredths), 2))}%`;
}

/** `17,349.986` */
export const formatUnits = (units: string): string => groupDigits(tidyUnits(units));

/** `₹95.9824`, with more decimals where the NAV has them. */
export const formatNav = (nav: string): string => `₹${groupDigits(fromScaled(toPrice(nav), PRICE_PLACES, 4))}`;

/** `1 day`, `1,200 days` */
export const formatCount = (count: number, one: string, many = `${one}s`): string =>
  `${groupDigits(count)} ${count === 1 ? one : many}`;

export const formatMonth = (date: IsoDate): string => MONTHS[Number(date.slice(5, 7)) - 1] ?? '';

/** `5 Jan` */
export const formatDayMonth = (date: IsoDate): string => `${Number(date.slice(8))} ${formatMonth(date)}`;

/** `5 Jan 2027` */
export const formatDate = (date: IsoDate): string => `${formatDayMonth(date)} ${date.slice(0, 4)}`;

/** The day in India on which a moment fell. */
export const formatDayOf = (moment: Instant | number): string => formatDate(inIndia(moment).date);
export const formatWeekday = (date: IsoDate): string => WEEKDAYS[new Date(date).getUTCDay()] ?? '';

/** `14:30` → `2:30 pm` */
export function formatClock(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** `11:00 am IST` */
export const formatTime = (moment: Instant | number): string => `${formatClock(inIndia(moment).time)} IST`;

/** `5 Jan 2027, 11:00 am IST` */
export const formatDateTime = (moment: Instant | number): string => `${formatDayOf(moment)}, ${formatTime(moment)}`;

/** The start of a text, never cut through the middle of a character. */
export const firstCharacters = (text: string, count: number): string => [...text].slice(0, count).join('');
