import { dateUpToToday } from '@shared/contracts/fields';
import { reviewNote, type ReviewPeriod } from '@shared/contracts/reviews';
import { addDays, addMonths, financialYearOf, type IsoDate, today } from '@shared/dates';
import { useState } from 'react';
import { z } from 'zod';
import { type Form, useContractForm } from '../../../components/forms';

export const EVERYONE = '';

export const reviewFields = z
  .object({ firstDay: dateUpToToday, lastDay: dateUpToToday, holderId: z.string(), note: reviewNote })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['firstDay'],
    message: 'This cannot be after the last day.',
  });
export type ReviewFields = z.output<typeof reviewFields>;
export type ReviewForm = Form<z.input<typeof reviewFields>, ReviewFields>;

type Days = Pick<ReviewFields, 'firstDay' | 'lastDay'>;

/** The API opens a period at the close of the day before its first. */
export const toPeriod = ({ firstDay, lastDay }: Days): ReviewPeriod => ({ from: addDays(firstDay, -1), asOf: lastDay });

const startOfYear = (day: IsoDate): IsoDate => `${financialYearOf(day).slice(0, 4)}-04-01`;

export function listUsualPeriods(day: IsoDate): [Days & { label: string }, ...(Days & { label: string })[]] {
  const quarter = addMonths(day, -((Number(day.slice(5, 7)) - 1) % 3), 1);
  const year = startOfYear(day);
  return [
    { label: 'Last quarter', firstDay: addMonths(quarter, -3), lastDay: addDays(quarter, -1) },
    { label: `${financialYearOf(day)} so far`, firstDay: year, lastDay: day },
    { label: financialYearOf(addDays(year, -1)), firstDay: addMonths(year, -12), lastDay: addDays(year, -1) },
  ];
}

export function useReviewForm(): ReviewForm {
  const [[{ firstDay, lastDay }]] = useState(() => listUsualPeriods(today()));
  return useContractForm(reviewFields, { firstDay, lastDay, holderId: EVERYONE, note: '' });
}
