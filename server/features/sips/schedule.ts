/** When a SIP's instalments fall due. */
import type { SipFrequency, SipKind, SipStatus } from '@shared/contracts/sips';
import { addMonths, type IsoDate } from '@shared/dates';
import { divide, type Paise, sum, toPaise } from '@shared/decimal';
import type { Instalment } from './tables';

export const MONTHS_APART: Record<SipFrequency, number> = { monthly: 1, quarterly: 3 };

export interface Schedule {
  amountInr: string;
  frequency: SipFrequency;
  status: SipStatus;
  anchorDate: IsoDate;
  anchorDay: number;
  earlier: Instalment[];
}

/** What the running SIPs come to in a month. STPs and SWPs are not counted. */
export function calculateMonthlyTotal(
  sips: readonly (Pick<Schedule, 'amountInr' | 'frequency' | 'status'> & { kind: SipKind })[],
): Paise {
  const active = sips.filter(({ kind, status }) => kind === 'sip' && status === 'active');
  return divide(sum(active.map((sip) => toPaise(sip.amountInr) * BigInt(12 / MONTHS_APART[sip.frequency]))), 12n);
}

export const anchoredOn = (date: IsoDate): Pick<Schedule, 'anchorDate' | 'anchorDay'> => ({
  anchorDate: date,
  anchorDay: Number(date.slice(8)),
});

/** The present terms' dates before a day, and the first one from that day on. */
export function datesAround(schedule: Schedule, day: IsoDate): { before: IsoDate[]; next: IsoDate } {
  const before: IsoDate[] = [];
  let next = schedule.anchorDate;
  for (; next < day; next = addMonths(next, MONTHS_APART[schedule.frequency], schedule.anchorDay)) before.push(next);
  return { before, next };
}

export function instalmentsBefore(schedule: Schedule, day: IsoDate): Instalment[] {
  const dates = schedule.status === 'active' ? datesAround(schedule, day).before : [];
  return [...schedule.earlier, ...dates.map((date) => ({ date, amountInr: schedule.amountInr }))];
}

export type Terms = Partial<Pick<Schedule, 'amountInr' | 'frequency' | 'status'>> & { nextDate?: IsoDate };

/** The present terms were entered wrongly, so the right ones apply from their start. */
export function withCorrectedTerms(schedule: Schedule, { nextDate, ...terms }: Terms): Schedule {
  const anchor = nextDate ? anchoredOn(nextDate) : schedule;
  const { anchorDate, anchorDay } = anchor;
  return {
    ...schedule,
    ...terms,
    anchorDate,
    anchorDay,
    earlier: schedule.earlier.filter(({ date }) => date < anchorDate),
  };
}

/** New terms apply from today, or from the next date where one is given. */
export function withTerms(schedule: Schedule, { nextDate, ...terms }: Terms, today: IsoDate): Schedule {
  const anchor = nextDate ? anchoredOn(nextDate) : { anchorDate: datesAround(schedule, today).next };
  const earlier = instalmentsBefore(schedule, today).filter(({ date }) => date < anchor.anchorDate);
  return { ...schedule, ...terms, ...anchor, earlier };
}
