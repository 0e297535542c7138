import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Card, Icon, Row, Text } from '../ui';

/** A titled card that opens its screen. */
export function LinkCard({
  title,
  onPress,
  children,
}: {
  title: string;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row justify="space-between">
        <Text variant="label" color="muted">
          {title}
        </Text>
        <Icon icon={ChevronRight} size={16} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.lg - 1 } });
