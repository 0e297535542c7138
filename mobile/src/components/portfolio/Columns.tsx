import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row, Stack } from '../ui';

/** The window width from which two columns fit beside the side rail. */
const TWO_COLUMNS_FROM = 1080;

export const useHasColumns = (): boolean => useWindowDimensions().width >= TWO_COLUMNS_FROM;

interface ColumnsProps {
  main: ReactNode;
  side: ReactNode;
  /** False where the side column starts with a card, not a section's heading. */
  hasHeading?: boolean;
}

/** A main column with a narrower one beside it, or below it where there is no room. */
export function Columns({ main, side, hasHeading = true }: ColumnsProps): ReactElement {
  return useHasColumns() ? (
    <Row align="flex-start" gap="xl">
      <Stack style={styles.main}>{main}</Stack>
      <Stack style={[styles.side, hasHeading && styles.raised]}>{side}</Stack>
    </Row>
  ) : (
    <Stack>
      {main}
      {side}
    </Stack>
  );
}

const styles = StyleSheet.create({
  main: { flex: 3, minWidth: 0 },
  side: { flex: 2, minWidth: 0 },
  raised: { marginTop: -10 },
});
