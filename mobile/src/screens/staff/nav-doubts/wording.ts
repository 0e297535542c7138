import type { LeapReading, NavLeap } from '@shared/contracts/nav-doubts';
import { formatDate, formatNav } from '@shared/format';

export const describeLeap = ({ previousNav, previousDate, nav, date }: NavLeap): string =>
  `${formatNav(previousNav)} on ${formatDate(previousDate)}, then ${formatNav(nav)} on ${formatDate(date)}`;

export const READINGS: Record<LeapReading, string> = {
  unexplained: 'Unexplained',
  face_value: 'A change of face value',
  unused: 'A wrong NAV, not used',
  real: 'A real move',
};
