/** A year's gains: a card for equity funds and one for the others, in a short-term and a long-term column. */
import type { CapitalGains, GainsFund, TermCells } from '@shared/contracts/capital-gains';
import { splitFundName } from '@shared/fund-name';
import { GROUP_NAMES, TERM_NAMES } from '@shared/tax';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space } from '../../theme';
import { describeFolio } from '../portfolio/metrics/holding';
import { Card, Icon, Money, PlanTag, Row, Stack, Text, Touchable } from '../ui';

const COLUMN_WIDTH = 104;

/** Where the lead and both columns don't fit one line, the columns go below it and keep their places. */
function Line({ lead, short, long }: { lead?: ReactNode; short: ReactNode; long: ReactNode }): ReactElement {
  const column = [styles.column, { minWidth: COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, 1.3) }];
  return (
    <Row wrap gap="xs">
      {lead}
      <Row wrap gap="xs" justify="flex-end" style={styles.columns}>
        <View style={column}>{short}</View>
        <View style={column}>{long}</View>
      </Row>
    </Row>
  );
}

/** A screen reader meets the figures far from the columns' titles. */
function useSpokenCells(): (name: string, cells: TermCells) => string {
  const { rupees } = useMoney();
  const say = (amount: string | null): string => (amount === null ? 'none' : rupees(amount, { signed: true }));
  return (name, cells) => `${name}, short-term ${say(cells.shortTermInr)}, long-term ${say(cells.longTermInr)}`;
}

interface FundLineProps {
  fund: GainsFund;
  cells: TermCells;
  /** For a scheme that is held in several folios. */
  showsFolio: boolean;
  onPress: () => void;
}

function FundLine({ fund, cells, showsFolio, onPress }: FundLineProps): ReactElement {
  const { shortName, plan } = splitFundName(fund.name);
  const folio = showsFolio && fund.folio ? describeFolio(fund.folio) : null;
  const spoken = useSpokenCells()([shortName, plan, folio].filter(Boolean).join(', '), cells);
  const cell = (amount: string | null): ReactElement => (
    <Money signed variant="label" color={amount === null ? 'muted' : 'text'} amount={amount} />
  );
  return (
    <Touchable aria-label={spoken} onPress={onPress} style={styles.row}>
      <Row justify="space-between">
        <Text weight="medium">
          {shortName}
          {folio && <Text variant="caption" color="muted">{`  ${folio}`}</Text>}
        </Text>
        <Icon icon={ChevronRight} size={16} />
      </Row>
      <Line lead={plan && <PlanTag plan={plan} />} short={cell(cells.shortTermInr)} long={cell(cells.longTermInr)} />
    </Touchable>
  );
}

interface GainsTableProps {
  gains: Pick<CapitalGains, 'groups' | 'funds'>;
  onOpenFund: (holdingId: string) => void;
}

export function GainsTable({ gains: { groups, funds }, onOpenFund }: GainsTableProps): ReactElement {
  const speak = useSpokenCells();
  const title = (words: string): ReactElement => (
    <Text variant="label" color="muted">
      {words}
    </Text>
  );
  const total = (amount: string | null): ReactElement => (
    <Money signed variant="label" weight="semibold" color={amount === null ? 'muted' : undefined} amount={amount} />
  );
  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.titles}>
        <Line short={title(TERM_NAMES.short)} long={title(TERM_NAMES.long)} />
      </View>
      <Stack>
        {groups.map((group) => (
          <Card key={group.group} layout="rows">
            <View
              accessible
              role="heading"
              aria-level={2}
              aria-label={speak(GROUP_NAMES[group.group], group)}
              style={styles.row}
            >
              <Line
                lead={<Text variant="strong">{GROUP_NAMES[group.group]}</Text>}
                short={total(group.shortTermInr)}
                long={total(group.longTermInr)}
              />
            </View>
            {group.funds.map(({ holdingId, ...cells }) => {
              const fund = funds.find(({ id }) => id === holdingId)!;
              const showsFolio = funds.some((other) => other !== fund && other.name === fund.name);
              return (
                <FundLine key={holdingId} {...{ fund, cells, showsFolio }} onPress={() => onOpenFund(holdingId)} />
              );
            })}
          </Card>
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  titles: { paddingHorizontal: space.lg + 1 },
  row: { gap: space.xs, paddingVertical: space.md },
  columns: { marginLeft: 'auto' },
  column: { alignItems: 'flex-end' },
});
