import type { Dashboard } from '@shared/contracts/dashboard';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row, ShareBar, Stack, Swatch, Text } from '../ui';
import { LinkCard } from './LinkCard';

const STATUSES = [
  { status: 'not_started', label: 'not started', color: 'grey' },
  { status: 'in_progress', label: 'in progress', color: 'blue' },
  { status: 'done', label: 'done', color: 'teal' },
  { status: 'failed', label: 'failed', color: 'loss' },
] as const;

export function ActionsCard({
  actions,
  onPress,
}: {
  actions: Dashboard['actions'];
  onPress: () => void;
}): ReactElement | null {
  const parts = STATUSES.map((part) => ({ ...part, size: actions[part.status] })).filter(({ size }) => size > 0);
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
