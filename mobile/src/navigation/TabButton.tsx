import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, Touchable } from '../components/ui';
import type { ColorName } from '../theme';
import { useBadgeText } from '../routing/badge';
import type { Tab } from '../routing/define';

export interface TabItem {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
}

interface TabButtonProps extends TabItem {
  iconSize: number;
  style: StyleProp<ViewStyle>;
  children: (parts: { icon: ReactNode; color: ColorName; badge: string | undefined }) => ReactNode;
}

/** A tab in the bar or the rail, which each arrange its parts in their own way. */
export function TabButton({ tab, isSelected, iconSize, children, ...press }: TabButtonProps): ReactElement {
  const badge = useBadgeText(tab);
  const color = isSelected ? 'accent' : 'muted';
  const icon = <Icon icon={tab.icon} size={iconSize} color={color} strokeWidth={isSelected ? 2 : 1.75} />;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? `${tab.label}, ${badge}` : tab.label}
      {...press}
    >
      {children({ icon, color, badge })}
    </Touchable>
  );
}
