import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/ui';
import { makeStyles, radius, space } from '../theme';
import { TabButton, type TabItem } from './TabButton';
import { useIsTabBarCovered } from '../routing/tabBarCover';

export function BottomBar({ items }: { items: TabItem[] }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }, useIsTabBarCovered() && styles.covered]}>
      <View role="tablist" aria-label="Main" style={styles.items}>
        {items.map((item) => (
          <BarItem key={item.tab.label} {...item} />
        ))}
      </View>
    </View>
  );
}

function BarItem(item: TabItem): ReactElement {
  const styles = useStyles();
  return (
    <TabButton {...item} iconSize={22} style={styles.item}>
      {({ icon, color, badge }) => (
        <>
          {icon}
          <Text variant="micro" weight="semibold" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {item.tab.shortLabel ?? item.tab.label}
          </Text>
          {badge && (
            <View style={styles.badge}>
              <Text variant="micro" weight="bold" color="onAmber" allowFontScaling={false}>
                {badge}
              </Text>
            </View>
          )}
        </>
      )}
    </TabButton>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.page, borderTopWidth: 1, borderColor: colors.hairline },
  covered: { display: 'none' },
  items: { flexDirection: 'row' },
  item: { flex: 1, alignItems: 'center', gap: 3, paddingTop: space.sm, paddingBottom: 6, outlineOffset: -3 },
  badge: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: 10,
    minWidth: 17,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.amber,
  },
}));
