import { ACTION_LABELS } from '@shared/actions';
import type { Dashboard } from '@shared/contracts/dashboard';
import { inIndia, today } from '@shared/dates';
import { formatCount, formatDate, formatDayMonth, formatTime, formatWeekday } from '@shared/format';
import { SESSION_MODE_LABELS } from '@shared/sessions';
import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { Card, ListRow } from '../ui';

interface Words {
  title: string;
  subtitle?: string;
}

function describeSession({ nextSession: session }: Dashboard): Words {
  if (!session) return { title: 'No review booked', subtitle: 'Request a meeting with your advisor' };
  const { date } = inIndia(session.startsAt);
  const day = `${formatWeekday(date).slice(0, 3)} ${formatDayMonth(date)}`;
  return {
    title: `${session.status === 'requested' ? 'Requested' : 'Next review'} · Session ${session.number}`,
    subtitle: `${day}, ${formatTime(session.startsAt)} · ${SESSION_MODE_LABELS[session.mode]}`,
  };
}

function describeTodos({ openTodos, nextTodoDate: due }: Dashboard): Words {
  const title = formatCount(openTodos, 'open to-do');
  if (!due) return { title };
  return { title, subtitle: `${due < today() ? 'One was' : 'The next is'} due on ${formatDayMonth(due)}` };
}

const describeActions = ({ actions }: Dashboard): string =>
  (['done', 'in_progress', 'not_started', 'failed'] as const)
    .filter((status) => actions[status] > 0)
    .map((status) => `${actions[status]} ${ACTION_LABELS[status].toLowerCase()}`)
    .join(' · ');

const describeReport = ({ latestReport: report }: Dashboard): Words =>
  report
    ? { title: report.title, subtitle: `Latest report · to ${formatDate(report.periodEnd)}` }
    : { title: 'No report yet', subtitle: 'Your advisor’s reports will appear here' };

type DiaryCardProps = { dashboard: Dashboard } & Record<
  'onOpenSessions' | 'onOpenTodos' | 'onOpenPending' | 'onOpenActions' | 'onOpenReport',
  () => void
>;

/** A row for each part of the service, which opens its screen. */
export function DiaryCard({ dashboard, ...open }: DiaryCardProps): ReactElement {
  const actions = describeActions(dashboard);
  const pending = formatCount(dashboard.pendingRecommendations, 'pending recommendation');
  return (
    <Card layout="rows">
      <ListRow icon={CalendarDays} {...describeSession(dashboard)} onPress={open.onOpenSessions} />
      <ListRow icon={ListChecks} {...describeTodos(dashboard)} onPress={open.onOpenTodos} />
      <ListRow icon={Lightbulb} title={pending} onPress={open.onOpenPending} />
      {actions !== '' && (
        <ListRow icon={Activity} title="Actions on your advice" subtitle={actions} onPress={open.onOpenActions} />
      )}
      <ListRow icon={FileText} {...describeReport(dashboard)} onPress={open.onOpenReport} />
    </Card>
  );
}
