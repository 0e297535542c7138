import { ROLE_LABELS } from '@shared/roles';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useSignOut } from '../../api/auth';
import { Avatar, Card, ListRow, Pill, Screen, Section } from '../../components/ui';
import { useNav } from '../../routing';
import { useBadgeText } from '../../routing/badge';
import { firstScreenOf, type Tab } from '../../routing/define';
import { useOverflowTabs } from '../../routing/tabs';
import { useUser } from '../../store/hooks';
import { DeviceSettings } from './DeviceSettings';
import { NewsSetting } from './NewsSetting';

const CLIENT_SERVICES = [
  { screen: 'ServiceRequests', title: 'Service requests', icon: MessageSquareText },
  { screen: 'Todos', title: 'To-dos', icon: ListChecks },
  { screen: 'Articles', title: 'Articles', icon: Newspaper },
  { screen: 'Contacts', title: 'Contacts', icon: Phone },
] as const;

const COMPACT = { paddingVertical: 8, minHeight: 52 };

export function MoreScreen(): ReactElement {
  const nav = useNav();
  const user = useUser();
  const signOut = useSignOut();
  const overflow = useOverflowTabs();
  const services = user.role === 'client' ? CLIENT_SERVICES : [];

  return (
    <Screen title="More">
      {overflow.length + services.length > 0 && (
        <Card layout="rows">
          {overflow.map((tab) => (
            <TabRow key={tab.label} tab={tab} />
          ))}
          {services.map(({ screen, ...row }) => (
            <ListRow key={screen} {...row} tone="accent" style={COMPACT} onPress={() => nav.go(screen)} />
          ))}
        </Card>
      )}
      <DeviceSettings />
      <Section title="Account">
        <Card layout="rows">
          <ListRow
            leading={<Avatar name={user.name} tone="info" />}
            title={user.name}
            subtitle={user.role === 'client' ? user.email : `${ROLE_LABELS[user.role]} · ${user.email}`}
          />
          {user.role === 'client' && <NewsSetting />}
          <ListRow
            icon={KeyRound}
            title={user.hasPassword ? 'Change password' : 'Set a password'}
            style={COMPACT}
            onPress={() => nav.go('ChangePassword')}
          />
          <ListRow
            icon={LogOut}
            tone="loss"
            title="Sign out"
            titleColor="loss"
            chevron={false}
            style={COMPACT}
            onPress={signOut}
          />
        </Card>
      </Section>
    </Screen>
  );
}

function TabRow({ tab }: { tab: Tab }): ReactElement {
  const nav = useNav();
  const badge = useBadgeText(tab);
  return (
    <ListRow
      icon={tab.icon}
      tone="accent"
      title={tab.label}
      value={badge && <Pill tone="accent" label={badge} />}
      style={COMPACT}
      onPress={() => nav.go(firstScreenOf(tab) as 'More')}
    />
  );
}
