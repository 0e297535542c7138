import { splitFundName } from '@shared/fund-name';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FundTags, Money, Row, Stack, Text } from '../ui';

interface FundTitleProps {
  name: string;
  /** Beside the plan's tag: a holder, a folio. */
  note?: string | null;
  amount: string;
  signed?: boolean;
  /** In whole rupees, as lists are. */
  whole?: boolean;
  /** Under the amount. */
  detail?: ReactNode;
}

/** A fund's short name with an amount at its right, above its plan tag. The name wraps, and is never cut. */
export function FundTitle({ name, note, detail, ...amount }: FundTitleProps): ReactElement {
  const { shortName, plan } = splitFundName(name);
  return (
    <Stack gap="xs">
      <Row wrap align="flex-start" gap="md" style={styles.row}>
        <Text variant="strong" style={styles.words}>
          {shortName}
        </Text>
        <Money {...amount} style={styles.amount} />
      </Row>
      {Boolean(plan || note || detail) && (
        <Row align="flex-start">
          <Stack grow>
            <FundTags plan={plan} note={note} />
          </Stack>
          {detail}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 2 },
  words: { flexGrow: 1, flexBasis: 124 },
  amount: { marginLeft: 'auto' },
});
