import type { Dashboard } from '@shared/contracts/dashboard';
import { inIndia } from '@shared/dates';
import { formatDate, formatTime, formatWeekday } from '@shared/format';
import { SESSION_MODE_LABELS } from '@shared/sessions';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, DateTile, ListRow } from '../ui';

export function SessionCard({
  session,
  onPress,
}: {
  session: Dashboard['nextSession'];
  onPress: () => void;
}): ReactElement {
  const date = session && inIndia(session.startsAt).date;
  const words =
    session && date
      ? {
          title: `${session.status === 'requested' ? 'Requested' : 'Next review'} · Session ${session.number}`,
          subtitle: `${formatWeekday(date)}, ${formatTime(session.startsAt)} · ${SESSION_MODE_LABELS[session.mode]}`,
        }
      : { title: 'No review booked', subtitle: 'Request a meeting with your advisor' };
  return (
    <Card layout="bare">
      <ListRow {...words} leading={<DateTile date={date} icon={CalendarPlus} />} onPress={onPress} style={styles.row} />
    </Card>
  );
}

export function ReportCard({
  report,
  onPress,
}: {
  report: Dashboard['latestReport'];
  onPress: () => void;
}): ReactElement {
  const words = report
    ? { title: report.title, subtitle: `Latest report · to ${formatDate(report.periodEnd)}` }
    : { title: 'No report yet', subtitle: 'Your advisor’s reports will appear here' };
  return (
    <Card layout="bare">
      <ListRow {...words} leading={<DateTile icon={FileText} />} onPress={onPress} style={styles.row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, paddingLeft: space.md, paddingRight: space.lg, outlineOffset: -3 },
});
