import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space, type Tone } from '../../theme';
import { Card, IconDisc, type IconType, Stack, Text } from '../ui';

interface CountCardProps {
  /** Such as `2 pending`. */
  count: string;
  subject: string;
  icon: IconType;
  tone: Tone;
  onPress: () => void;
}

const LEAST_WIDTH = 168;

export function CountCard({ count, subject, icon, tone, onPress }: CountCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={[styles.card, { flexBasis: LEAST_WIDTH * useWindowDimensions().fontScale }]}>
      <IconDisc icon={icon} tone={tone} />
      <Stack gap="none">
        <Text variant="prose" weight="semibold">
          {count}
        </Text>
        <Text variant="caption" color="muted">
          {subject}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    paddingRight: space.xs,
  },
});
