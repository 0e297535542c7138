/** The ways into a client's other records: rows where there is room for them, and chips on a phone. */
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { Card, Chip, ListRow, Row, Section } from '../../../components/ui';
import { useNav } from '../../../routing';

const LINKS = [
  { screen: 'ClientRecommendations', title: 'Recommendations', icon: Lightbulb },
  { screen: 'ClientSessions', title: 'Sessions', icon: CalendarDays },
  { screen: 'ClientReports', title: 'Reports', icon: FileText },
  { screen: 'ClientTodos', title: 'To-dos', icon: ListChecks },
  { screen: 'Target', title: 'Target allocation', icon: Target },
  { screen: 'ClientBenchmark', title: 'Benchmark', icon: Scale },
  { screen: 'ClientInterests', title: 'Interests', icon: Tags },
  { screen: 'ClientLog', title: 'Audit log', icon: ScrollText },
] as const;

export function ServiceRows({ clientId }: { clientId: string }): ReactElement {
  const nav = useNav();
  return (
    <Section title="Advice and service">
      <Card layout="rows">
        {LINKS.map(({ screen, ...row }) => (
          <ListRow key={screen} {...row} tone="accent" onPress={() => nav.go(screen, { clientId })} />
        ))}
      </Card>
    </Section>
  );
}

export function ServiceChips({ clientId }: { clientId: string }): ReactElement {
  const nav = useNav();
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {LINKS.map(({ screen, title, icon }) => (
        <Chip key={screen} label={title} icon={icon} iconColor="accent" onPress={() => nav.go(screen, { clientId })} />
      ))}
    </Row>
  );
}
