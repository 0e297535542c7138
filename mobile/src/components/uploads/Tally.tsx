import { groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Row, Stack, Text } from '../ui';

interface Count {
  label: string;
  count: number;
  /** Used when the count is above zero. */
  color?: ColorName;
}

/** A few counts side by side. */
export function Tally({ counts }: { counts: readonly Count[] }): ReactElement {
  return (
    <Row wrap align="flex-start" gap="md">
      {counts.map(({ label, count, color = 'text' }) => (
        <Stack key={label} gap="none" accessible aria-label={`${label}: ${count}`} role="group" style={styles.count}>
          <Text variant="heading" tabular color={count > 0 ? color : 'muted'}>
            {groupDigits(count)}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
