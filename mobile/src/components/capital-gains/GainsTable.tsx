/** A year's gains: a card for equity funds and one for the others, in a short-term and a long-term column. */
import type { CapitalGains, GainsFund, TermCells } from '@shared/contracts/capital-gains';
import { splitFundName } from '@shared/fund-name';
import { GROUP_NAMES, type Term, TERM_NAMES, TERMS } from '@shared/tax';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space, useIsWide } from '../../theme';
import { describeFolio } from '../portfolio/metrics/holding';
import { Card, Icon, Money, PlanTag, Row, Stack, Text, Touchable } from '../ui';

const COLUMN_WIDTH = { phone: 104, wide: 150 };

/** Where the lead and both columns don't fit one line, the columns go below it and keep their places. */
function Line({ lead, cellOf }: { lead?: ReactNode; cellOf: (term: Term) => ReactNode }): ReactElement {
  const minWidth = COLUMN_WIDTH[useIsWide() ? 'wide' : 'phone'] * Math.min(useWindowDimensions().fontScale, 1.3);
  return (
    <Row wrap gap="xs">
      {lead}
      <Row wrap gap="xs" justify="flex-end" style={styles.columns}>
        {TERMS.map((term) => (
          <View key={term} style={[styles.column, { minWidth }]}>
            {cellOf(term)}
          </View>
        ))}
      </Row>
    </Row>
  );
}

/** It names its own term to a screen reader, which meets it far from the column's title. */
function GainCell({ cells, term, isTotal }: { cells: TermCells; term: Term; isTotal?: boolean }): ReactElement {
  const { rupees } = useMoney();
  const amount = cells[`${term}TermInr`];
  const spoken = `${TERM_NAMES[term]} ${amount === null ? 'none' : rupees(amount, { signed: true })}`;
  return (
    <View role="img" aria-label={spoken}>
      <Money
        signed
        variant="label"
        weight={isTotal ? 'semibold' : undefined}
        color={amount === null ? 'muted' : isTotal ? undefined : 'text'}
        amount={amount}
      />
    </View>
  );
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
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row justify="space-between">
        <Text weight="medium">
          {shortName}
          {showsFolio && fund.folio && <Text variant="caption" color="muted">{`  ${describeFolio(fund.folio)}`}</Text>}
        </Text>
        <Icon icon={ChevronRight} size={16} />
      </Row>
      <Line lead={plan && <PlanTag plan={plan} />} cellOf={(term) => <GainCell cells={cells} term={term} />} />
    </Touchable>
  );
}

interface GainsTableProps {
  gains: Pick<CapitalGains, 'groups' | 'funds'>;
  onOpenFund: (holdingId: string) => void;
}

export function GainsTable({ gains: { groups, funds }, onOpenFund }: GainsTableProps): ReactElement {
  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.titles}>
        <Line
          cellOf={(term) => (
            <Text variant="label" color="muted">
              {TERM_NAMES[term]}
            </Text>
          )}
        />
      </View>
      <Stack>
        {groups.map((group) => (
          <Card key={group.group} layout="rows">
            <View accessible role="heading" aria-level={2} style={styles.row}>
              <Line
                lead={<Text variant="strong">{GROUP_NAMES[group.group]}</Text>}
                cellOf={(term) => <GainCell isTotal cells={group} term={term} />}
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
  titles: { paddingTop: space.xs, paddingHorizontal: space.lg + 1 },
  row: { gap: space.xs, paddingVertical: space.md },
  columns: { marginLeft: 'auto' },
  column: { alignItems: 'flex-end' },
});
