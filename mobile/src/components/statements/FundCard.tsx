import type {
  ClientFund,
  FundSettlement,
  PreviewFund,
  Settlements,
  StatementProblem,
} from '@shared/contracts/statements';
import type { StatementReading } from '@shared/contracts/statement-reading';
import { groupDigits } from '@shared/format';
import Circle from 'lucide-react-native/icons/circle';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { space } from '../../theme';
import { Button, Card, Divided, Divider, Icon, ListRow, Notice, Pill, Row, Stack, Text } from '../ui';
import { ProblemList } from '../uploads/ProblemList';
import { schemeDetail } from '../navs/schemeOption';

export type FundSheet = { name: 'rows' | 'scheme' | 'opening' } | { name: 'cost'; row: number };

interface FundCardProps {
  fund: PreviewFund;
  problems: readonly StatementProblem[];
  clientFunds: readonly ClientFund[];
  settlements: Settlements;
  holders: StatementReading['holders'];
  isBusy: boolean;
  onChoose: (choice: FundSettlement) => Promise<void>;
  onSettle: (change: FundSettlement) => Promise<void>;
  /** Gives a fund on record to another holder, at once. */
  onMove: (holdingId: string, holderId: string) => Promise<void>;
  /** The controls under a problem of one row. */
  rowRemedy: (problem: StatementProblem) => ReactNode;
  onOpen: (sheet: FundSheet) => void;
}

function identityOf(
  { name, folio, scheme, matchedBy, holdingId, added, duplicates }: PreviewFund,
  holderName: string | undefined,
): string {
  const isByName = scheme && (matchedBy === 'chosen' || matchedBy === 'remembered');
  return [
    added + duplicates > 0 && holderName,
    folio && `Folio ${folio}`,
    matchedBy && added + duplicates > 0 && (holdingId ? 'Already held' : 'New holding'),
    matchedBy && !scheme && 'No AMFI scheme',
    isByName && `${matchedBy === 'chosen' ? 'Chosen' : 'Remembered'} for “${name}”`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One fund of a statement: what becomes of its rows, and the controls that settle its problems. */
export function FundCard(props: FundCardProps): ReactElement {
  const { fund, problems, clientFunds, settlements, holders, isBusy, onChoose, onSettle, onMove, rowRemedy, onOpen } =
    props;
  const money = useMoney();
  const { opening, isLeftOut } = settlements.funds[fund.key] ?? {};
  const costs = fund.rows.flatMap(({ row }) =>
    settlements.transfers[row] ? { row, ...settlements.transfers[row] } : [],
  );
  const nameOf = (id: string): string | undefined =>
    holders.length > 1 ? holders.find((holder) => holder.id === id)?.name : undefined;
  const held = clientFunds.find(({ id }) => id === fund.holdingId);
  const identity = identityOf(fund, nameOf((held ?? fund).holderId));

  const control = { needsNetwork: true, disabled: isBusy };
  const opener = (label: string, sheet: FundSheet, variant: 'secondary' | 'link' = 'secondary'): ReactElement => (
    <Button small variant={variant} {...control} label={label} onPress={() => onOpen(sheet)} />
  );
  const choices = (options: { title: string; subtitle: string; choice: FundSettlement }[]): ReactElement => (
    <View>
      <Divided>
        {options.map(({ choice, ...words }) => (
          <ListRow
            leading={<Icon icon={Circle} size={18} />}
            chevron={false}
            key={choice.holdingId ?? choice.schemeCode}
            {...words}
            {...control}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Divided>
    </View>
  );

  function remedyFor(problem: StatementProblem): ReactNode {
    const { settleWith, row } = problem;
    if (settleWith === null) return rowRemedy(problem);
    if (settleWith === 'opening') return opener('Enter opening balance', { name: 'opening' });
    if (settleWith === 'cost') return opener('Enter cost', { name: 'cost', row });
    if (settleWith === 'holder' && held) {
      const button = { small: true, variant: 'secondary', ...control } as const;
      return (
        <Row wrap>
          <Button
            {...button}
            label={`Give it to ${nameOf(fund.holderId)}`}
            onPress={() => onMove(held.id, fund.holderId)}
          />
          <Button
            {...button}
            label={`Keep it with ${nameOf(held.holderId)}`}
            onPress={() => onChoose({ holdingId: held.id })}
          />
        </Row>
      );
    }
    if (settleWith === 'holding') {
      const folios = clientFunds.filter(
        ({ schemeCode, holderId }) => schemeCode === (fund.scheme?.schemeCode ?? null) && holderId === held?.holderId,
      );
      return choices(
        folios.map(({ id, name, folio }) => ({ title: `Folio ${folio}`, subtitle: name, choice: { holdingId: id } })),
      );
    }
    return (
      settleWith === 'scheme' && (
        <>
          {choices(
            fund.suggestions.map((it) => ({
              title: it.name,
              subtitle: schemeDetail(it),
              choice: { schemeCode: it.schemeCode },
            })),
          )}
          <Row wrap>
            {opener('Search all schemes', { name: 'scheme' })}
            {fund.scheme && (
              <Button
                small
                variant="secondary"
                {...control}
                label="Keep this scheme"
                onPress={() => onSettle({ confirmPrices: true })}
              />
            )}
          </Row>
        </>
      )
    );
  }

  return (
    <Card style={styles.card}>
      <Stack role="group" aria-label={fund.name}>
        <Stack gap="xs">
          <Text variant="strong">{fund.scheme?.name ?? fund.name}</Text>
          {identity !== '' && (
            <Text variant="caption" color="muted">
              {identity}
            </Text>
          )}
        </Stack>
        {fund.added + fund.duplicates + fund.skipped > 0 && (
          <Row wrap justify="space-between">
            <Row wrap gap="xs">
              {fund.added > 0 && <Pill tone="gain" label={`${groupDigits(fund.added)} new`} />}
              {fund.duplicates > 0 && <Pill tone="info" label={`${groupDigits(fund.duplicates)} already there`} />}
              {fund.skipped > 0 && <Pill label={`${groupDigits(fund.skipped)} skipped`} />}
            </Row>
            {fund.added + fund.duplicates > 0 && (
              <Text variant="label" tabular>{`Closes at ${money.units(fund.closingUnits)} units`}</Text>
            )}
          </Row>
        )}
        <ProblemList problems={problems} remedyFor={remedyFor} />
        {fund.warnings.map((warning) => (
          <Notice key={warning} tone="info" icon={Info}>
            {warning}
          </Notice>
        ))}
        {opening && (
          <Notice tone="gain" action={{ label: 'Edit', onPress: () => onOpen({ name: 'opening' }) }}>
            {`Opening balance: ${money.units(opening.units)} units that cost ${money.rupees(opening.costInr)}.`}
          </Notice>
        )}
        {costs.map(({ row, costInr }) => (
          <Notice key={row} tone="gain" action={{ label: 'Edit', onPress: () => onOpen({ name: 'cost', row }) }}>
            {`Row ${row}: the units cost ${money.rupees(costInr)}.`}
          </Notice>
        ))}
        <Stack gap="none">
          <Divider />
          <Row wrap gap="none" justify="space-between">
            <Button small variant="link" label="See rows" onPress={() => onOpen({ name: 'rows' })} />
            {fund.matchedBy && opener('Change scheme', { name: 'scheme' }, 'link')}
            {!opening && !fund.missing && fund.added > 0 && opener('Opening balance', { name: 'opening' }, 'link')}
            {(isLeftOut || problems.length > 0) && (
              <Button
                small
                variant="link"
                {...control}
                label={isLeftOut ? 'Put back' : 'Leave out'}
                onPress={() => onSettle({ isLeftOut: !isLeftOut })}
              />
            )}
          </Row>
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.xs } });
