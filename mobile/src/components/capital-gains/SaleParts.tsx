import type { SoldLot, TaxSale } from '@shared/contracts/capital-gains';
import { formatCount, formatDate } from '@shared/format';
import { REASON_SENTENCES, TERM_NAMES } from '@shared/tax';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { makeStyles, space } from '../../theme';
import { Card, Money, Pill, Row, Stack, Text } from '../ui';

export const titleOfSale = ({ isSwitch, soldOn }: TaxSale): string =>
  `${isSwitch ? 'Switch' : 'Sale'} on ${formatDate(soldOn)}`;

export function SaleTotals({ sale, lotCount }: { sale: TaxSale; lotCount: number }): ReactElement {
  const money = useMoney();
  const styles = useStyles();
  const caption = (words: string): ReactElement => (
    <Text variant="caption" color="muted">
      {words}
    </Text>
  );
  return (
    <Card layout="bare" style={styles.halves}>
      <View style={styles.half}>
        {caption('Sold for')}
        <Money fit variant="subheading" amount={sale.saleInr} />
        {caption(`${money.units(sale.units)} units`)}
        {Number(sale.withheldInr) > 0 && caption(`With ${money.rupees(sale.withheldInr)} of STT and TDS`)}
      </View>
      <View style={[styles.half, styles.second]}>
        {caption('Gain')}
        <Money fit signed variant="subheading" amount={sale.gainInr} />
        {caption(lotCount === 1 ? 'From the lot below' : `From the ${formatCount(lotCount, 'lot')} below`)}
      </View>
    </Card>
  );
}

function LotLine({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row justify="space-between" align="flex-start" gap="md">
      <Text variant="label" weight="regular" color="muted">
        {label}
      </Text>
      {children}
    </Row>
  );
}

function titleOfLot({ boughtOn, reason }: SoldLot): string {
  if (reason === 'residual') return 'Residual payment';
  return boughtOn ? `Bought ${formatDate(boughtOn)}` : 'Purchase date unknown';
}

export function LotRow({ lot }: { lot: SoldLot }): ReactElement {
  const money = useMoney();
  const usesValue2018 = lot.taxCostInr !== lot.costInr;
  const isCapped = lot.taxCostInr !== lot.value2018Inr;
  return (
    <Stack gap="xs" style={useStyles().lot}>
      <Row wrap justify="space-between">
        <Text variant="strong">{titleOfLot(lot)}</Text>
        <Pill
          label={lot.term ? TERM_NAMES[lot.term] : 'Not classified'}
          tone={lot.term === 'long' ? 'neutral' : lot.term ? 'info' : 'accent'}
        />
      </Row>
      <LotLine label={`${money.units(lot.units)} units sold for`}>
        <Money variant="label" amount={lot.saleInr} />
      </LotLine>
      <LotLine label="Cost">
        <Money variant="label" color={usesValue2018 ? 'muted' : 'text'} amount={lot.costInr} />
      </LotLine>
      {usesValue2018 && (
        <LotLine label={`31 Jan 2018 cost, ${isCapped ? 'up to the sale' : 'used instead'}`}>
          <Money variant="label" amount={lot.taxCostInr} />
        </LotLine>
      )}
      <LotLine label="Gain">
        <Money signed variant="label" weight="semibold" amount={lot.gainInr} />
      </LotLine>
      {lot.reason && (
        <Text variant="caption" color="muted">
          {REASON_SENTENCES[lot.reason]}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  halves: { flexDirection: 'row' },
  half: { flex: 1, minWidth: 0, paddingHorizontal: space.lg, paddingVertical: space.md },
  second: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  lot: { paddingVertical: space.md },
}));
