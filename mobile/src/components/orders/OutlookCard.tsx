import type { GainByTerm, Outlook } from '@shared/contracts/orders';
import { NO_FIGURE } from '@shared/format';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type MoneyFormat, useMoney } from '../../hooks/useMoney';
import { PHONE_UNDER, space } from '../../theme';
import { colorOfClass } from '../portfolio/colors';
import { Card, gainColor, ListRow, Row, Section, ShareBar, Stack, Swatch, Text } from '../ui';

type Allocation = Outlook['allocation'];

const LINES = [
  ['Before', 'beforePct'],
  ['After', 'afterPct'],
  ['Target', 'targetPct'],
] as const;

const TERMS = [
  ['short-term', 'shortTermInr'],
  ['long-term', 'longTermInr'],
  ['not classified', 'unclassifiedInr'],
] as const;

/** `All long-term`, or each term with its gain. */
export function describeTerms(gain: Omit<GainByTerm, 'totalInr'>, money: MoneyFormat): string {
  const terms = TERMS.filter(([, field]) => Number(gain[field]) !== 0);
  if (terms.length < 2) return terms[0] ? `All ${terms[0][0]}` : 'No gain or loss';
  return terms.map(([label, field]) => `${money.whole(gain[field], { signed: true })} ${label}`).join(', ');
}

function AllocationTable({ allocation }: { allocation: Allocation }): ReactElement {
  const lines = LINES.filter(([, field]) => field !== 'targetPct' || allocation[0]?.targetPct != null);
  const { width, fontScale } = useWindowDimensions();
  // A phone has room for a bar beside three classes. With more, it goes under them.
  const isBarBeside = fontScale <= 1 && (allocation.length <= 3 || width >= PHONE_UNDER);
  const cell = isBarBeside ? styles.cell : styles.sharedCell;
  return (
    <Stack gap="sm" role="table" aria-label="Allocation" style={styles.table}>
      <Row role="row" gap="xs">
        <View role="columnheader" aria-label="When" style={isBarBeside ? styles.lead : styles.label} />
        {allocation.map(({ assetClass }) => (
          <Row key={assetClass} role="columnheader" wrap gap="xs" justify="flex-end" style={cell}>
            <Swatch color={colorOfClass(assetClass)} />
            <Text variant="caption" color="muted" aria-label={assetClass}>
              {assetClass.replace(' and silver', '').replace('International', 'Abroad')}
            </Text>
          </Row>
        ))}
      </Row>
      {lines.map(([label, field]) => {
        const look = {
          weight: label === 'After' ? 'semibold' : 'regular',
          color: label === 'Target' ? 'muted' : 'text',
        } as const;
        const parts = allocation.map((it) => ({ size: Number(it[field]), color: colorOfClass(it.assetClass) }));
        return (
          <Fragment key={label}>
            <Row role="row" gap="xs">
              <Row role="rowheader" style={isBarBeside && styles.lead}>
                <Text variant="label" {...look} style={styles.label}>
                  {label}
                </Text>
                {isBarBeside && (
                  <Stack grow>
                    <ShareBar parts={parts} />
                  </Stack>
                )}
              </Row>
              {allocation.map(({ assetClass, [field]: share }) => (
                <Text key={assetClass} role="cell" variant="label" align="right" tabular {...look} style={cell}>
                  {share === null ? NO_FIGURE : `${Number(share).toFixed(1)}%`}
                </Text>
              ))}
            </Row>
            {!isBarBeside && <ShareBar parts={parts} />}
          </Fragment>
        );
      })}
    </Stack>
  );
}

function GainRow({ gain }: { gain: GainByTerm }): ReactElement {
  const money = useMoney();
  return (
    <ListRow
      title="Gain it realizes"
      subtitle={`${describeTerms(gain, money)}, at the latest NAV`}
      value={
        <Text variant="subheading" tabular color={gainColor(gain.totalInr)}>
          <Text variant="caption" color="muted">
            {'about '}
          </Text>
          {money.whole(gain.totalInr, { signed: true })}
        </Text>
      }
    />
  );
}

/** The allocation before and after some orders and against the target, and the gain that their sales realize. */
export function OutlookCard({ title, outlook }: { title: string; outlook: Outlook | undefined }): ReactElement | null {
  if (!outlook || (outlook.allocation.length === 0 && !outlook.gain)) return null;
  return (
    <Section title={title}>
      <Card layout="rows">
        {outlook.allocation.length > 0 && <AllocationTable allocation={outlook.allocation} />}
        {outlook.gain && <GainRow gain={outlook.gain} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: space.lg },
  lead: { flex: 1, minWidth: 50 },
  label: { minWidth: 50, flexShrink: 0 },
  cell: { width: 56 },
  sharedCell: { flex: 1 },
});
