import { ACTION_LABELS, ACTION_STATUSES } from '@shared/actions';
import type { Dashboard } from '@shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row, ShareBar, Stack, Swatch, Text } from '../ui';
import { LinkCard } from './LinkCard';

const COLORS = { not_started: 'grey', in_progress: 'blue', done: 'teal', failed: 'loss' } as const;

export function ActionsCard({
  actions,
  onPress,
}: {
  actions: Dashboard['actions'];
  onPress: () => void;
}): ReactElement | null {
  const parts = ACTION_STATUSES.map((status) => ({
    label: ACTION_LABELS[status].toLowerCase(),
    color: COLORS[status],
    size: actions[status],
  })).filter(({ size }) => size > 0);
  if (parts.length === 0) return null;
  return (
    <LinkCard title="Actions on your advice" onPress={onPress}>
      <Stack gap="sm" style={styles.body}>
        <ShareBar parts={parts} />
        <Row wrap style={styles.legend}>
          {parts.map(({ label, color, size }) => (
            <Row key={label} gap="xs">
              <Swatch color={color} />
              <Text variant="caption" color="muted">
                <Text weight="semibold" color="text">
                  {String(size)}
                </Text>
                {` ${label}`}
              </Text>
            </Row>
          ))}
        </Row>
      </Stack>
    </LinkCard>
  );
}

const styles = StyleSheet.create({ body: { marginTop: 10 }, legend: { columnGap: space.lg, rowGap: space.xs } });
