import { splitFundName } from '@shared/fund-name';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type TextVariant, useColors } from '../../theme';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A fund's plan and option, such as "Direct · Growth". In a column, put it in a `Row` so that it keeps its own width. */
export function PlanTag({ plan }: { plan: string }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: useColors().well }]}>
      <Text variant="micro" weight="medium" color="muted">
        {plan}
      </Text>
    </View>
  );
}

/** The line under a fund's short name: its plan tag, and a holder or a folio. */
export function FundTags({ plan, note }: { plan: string | null; note?: string | null }): ReactElement | null {
  if (!plan && !note) return null;
  return (
    <Row wrap style={styles.tags}>
      {plan && <PlanTag plan={plan} />}
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Row>
  );
}

interface FundNameProps {
  name: string;
  /** Stands beside the tag, as a holder or a folio does. */
  note?: string | null;
  variant?: TextVariant;
}

/** A fund's short name, which wraps and is never cut, above its plan tag. */
export function FundName({ name, note, variant = 'strong' }: FundNameProps): ReactElement {
  const { shortName, plan } = splitFundName(name);
  return (
    <Stack gap="xs" style={styles.shrinks}>
      <Text variant={variant}>{shortName}</Text>
      <FundTags plan={plan} note={note} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 5, paddingVertical: 1, borderRadius: 4 },
  tags: { rowGap: 2 },
  shrinks: { flexShrink: 1, minWidth: 0 },
});
