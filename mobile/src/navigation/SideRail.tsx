import { ROLE_LABELS } from '@shared/roles';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignOut } from '../api/auth';
import { Avatar, Brand, Divider, IconButton, Row, Stack, Text } from '../components/ui';
import { useUser } from '../store/hooks';
import { makeStyles, radius, space, TOUCH_TARGET } from '../theme';
import { TabButton, type TabItem } from './TabButton';

const RAIL_WIDTH = 208;

export function SideRail({ items }: { items: TabItem[] }): ReactElement {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const { name, role } = useUser();
  const signOut = useSignOut();
  return (
    <View
      role="navigation"
      style={[styles.rail, { width: RAIL_WIDTH + left, paddingLeft: left, paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.brand}>
        <Brand caption={role === 'client' ? 'Your finances' : 'Staff workspace'} />
      </View>
      <ScrollView contentContainerStyle={styles.inset}>
        <View role="tablist" aria-label="Main" aria-orientation="vertical">
          {items.map((item) => (
            <RailItem key={item.tab.label} {...item} />
          ))}
        </View>
      </ScrollView>
      <Divider style={styles.divider} />
      <Row style={styles.userRow}>
        <Avatar name={name} tone="info" size={32} />
        <Stack gap="none" grow>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {ROLE_LABELS[role]}
          </Text>
        </Stack>
        <IconButton icon={LogOut} label="Sign out" onPress={signOut} style={styles.signOut} />
      </Row>
    </View>
  );
}

function RailItem(item: TabItem): ReactElement {
  const styles = useStyles();
  return (
    <TabButton {...item} iconSize={18} style={styles.item}>
      {({ icon, color, badge }) => (
        <Row style={[styles.face, item.isSelected && styles.selected]}>
          {icon}
          <Text weight={item.isSelected ? 'semibold' : 'medium'} color={color} style={styles.label}>
            {item.tab.label}
          </Text>
          <Text variant="caption" weight="semibold" color={color}>
            {badge}
          </Text>
        </Row>
      )}
    </TabButton>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { backgroundColor: colors.page, borderRightWidth: 1, borderColor: colors.hairline },
  brand: { padding: 20, paddingRight: space.md },
  inset: { paddingHorizontal: space.md },
  item: { minHeight: TOUCH_TARGET, paddingVertical: 2, borderRadius: radius.control, outlineOffset: -2 },
  face: { flexGrow: 1, gap: 10, paddingHorizontal: 10, borderRadius: radius.control },
  selected: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
  divider: { marginHorizontal: space.md },
  userRow: { paddingLeft: space.lg, paddingVertical: space.md },
  signOut: { marginLeft: -space.sm },
}));
