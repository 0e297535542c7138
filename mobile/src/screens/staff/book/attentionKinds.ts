import { type AttentionKind, MISSED_SIP_DAYS } from '@shared/contracts/book';
import { formatCount } from '@shared/format';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Scale from 'lucide-react-native/icons/scale';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { IconType } from '../../../components/ui';
import type { useNav } from '../../../routing';

interface AttentionLook {
  title: string;
  detail: string;
  icon: IconType;
  tone: 'loss' | 'accent';
  /** On one client's row. */
  describe: (count: number) => string;
  /** Opens the place where it is mended for a client, and that place's name. */
  open: (nav: ReturnType<typeof useNav>, clientId: string) => void;
  place: string;
}

export const ATTENTION_LOOKS: Record<AttentionKind, AttentionLook> = {
  missedSips: {
    title: 'Missed SIPs',
    detail: `In the last ${MISSED_SIP_DAYS} days`,
    icon: CalendarX,
    tone: 'loss',
    describe: (count) => formatCount(count, 'missed SIP'),
    open: (nav, clientId) => nav.go('Workspace', { clientId }),
    place: 'their SIPs',
  },
  adviceWaiting: {
    title: 'Advice waiting',
    detail: 'For over a week',
    icon: Lightbulb,
    tone: 'accent',
    describe: () => 'Advice waiting',
    open: (nav, clientId) => nav.go('ClientRecommendations', { clientId }),
    place: 'their advice',
  },
  failedActions: {
    title: 'Failed actions',
    detail: 'To retry or reissue',
    icon: CircleX,
    tone: 'loss',
    describe: (count) => (count === 1 ? 'Failed action' : `${count} failed actions`),
    open: (nav, clientId) => nav.go('Actions', { clientId, actionStatus: 'failed' }),
    place: 'their failed actions',
  },
  unitsDiffer: {
    title: 'Units differ',
    detail: 'From the registrar’s',
    icon: Scale,
    tone: 'loss',
    describe: () => 'Units differ',
    open: (nav, clientId) => nav.go('Differences', { clientId }),
    place: 'the differences',
  },
  valuesInDoubt: {
    title: 'In doubt',
    detail: 'NAVs leap or are missing',
    icon: TriangleAlert,
    tone: 'accent',
    describe: () => 'Check NAVs',
    open: (nav, clientId) => nav.go('Workspace', { clientId }),
    place: 'which funds and NAVs',
  },
  reviewsDue: {
    title: 'Reviews due',
    detail: 'Last met a year ago',
    icon: CalendarClock,
    tone: 'accent',
    describe: () => 'Review due',
    open: (nav, clientId) => nav.go('ClientSessions', { clientId }),
    place: 'their sessions',
  },
};
