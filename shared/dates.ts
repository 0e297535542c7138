/** A calendar day as `YYYY-MM-DD`, the same in every time zone. Such strings sort in date order. */
export type IsoDate = string;
/** A moment as ISO 8601. */
export type Instant = string;

export const DAY_MS = 86_400_000;
// India keeps one offset all year, so no time zone database is needed.
const IST_OFFSET_MS = 330 * 60_000;

/** Days since 1 January 1970. */
export const toDayNumber = (date: IsoDate): number => Date.parse(date) / DAY_MS;
export const fromDayNumber = (day: number): IsoDate => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date: IsoDate, days: number): IsoDate => fromDayNumber(toDayNumber(date) + days);
export const daysBetween = (from: IsoDate, to: IsoDate): number => toDayNumber(to) - toDayNumber(from);

/** Moves by calendar months, onto `dayOfMonth` or the month's last day if that comes first. */
export function addMonths(date: IsoDate, months: number, dayOfMonth: number = Number(date.slice(8))): IsoDate {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7)) - 1 + months;
  return fromDayNumber(Math.min(Date.UTC(year, month, dayOfMonth), Date.UTC(year, month + 1, 0)) / DAY_MS);
}

/** The day and the `HH:MM` that clocks in India show at a moment. */
export function inIndia(moment: Instant | number): { date: IsoDate; time: string } {
  const shifted = new Date(new Date(moment).getTime() + IST_OFFSET_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export const fromIndianTime = (date: IsoDate, time: string): Instant =>
  new Date(Date.parse(`${date}T${time}:00Z`) - IST_OFFSET_MS).toISOString();

export const today = (): IsoDate => inIndia(Date.now()).date;

/** The April-to-March year that holds a day, such as `2026-27`. */
export function financialYearOf(date: IsoDate): string {
  const first = Number(date.slice(0, 4)) - (date.slice(5, 7) < '04' ? 1 : 0);
  return `${first}-${String(first + 1).slice(2)}`;
}
