import type { Dividend, GainsYear, RealizedGains, Sale } from '@shared/contracts/portfolio';
import Download from 'lucide-react-native/icons/download';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useGains, useSaveGainsCsv } from '../../../api/portfolio';
import { DividendRow, SaleRow } from '../../../components/portfolio/BookingRows';
import { MetricGrid } from '../../../components/portfolio/MetricGrid';
import { buildBookedMetrics } from '../../../components/portfolio/metrics/booked';
import { Button, Chip, ListScreen, type ListSection, Money, Row, Text } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useIsWide } from '../../../theme';
import { frameOf } from './frame';
import { type PortfolioView, useView, type ViewParams } from './useView';

type Booking = Sale | Dividend;

const total = (amount: string): ReactElement => <Money signed variant="caption" weight="semibold" amount={amount} />;

const sectionsOf = (year: GainsYear): ListSection<Booking>[] => [
  { title: `Sales · FY ${year.financialYear}`, detail: total(year.realizedGainInr), items: year.sales },
  { title: `Dividends · FY ${year.financialYear}`, detail: total(year.dividendsInr), items: year.dividends },
];

export function GainsScreen(params: ViewParams): ReactElement {
  const view = useView(params);
  const frame = frameOf(view);
  const query = useGains({ query: view.query });
  const [picked, setPicked] = useState<string>();
  const gains = query.data;
  const year = gains?.years.find(({ financialYear }) => financialYear === picked);
  const sections = (year ? [year] : (gains?.years ?? [])).flatMap(sectionsOf);

  return (
    <ListScreen
      {...frame}
      title="Realized gains"
      width="readable"
      header={
        <>
          {frame.header}
          {gains && gains.years.length > 0 && <Summary gains={gains} year={year} onYear={setPicked} view={view} />}
        </>
      }
      query={{ ...query, data: gains && { items: sections.flatMap(({ items }) => items) } }}
      sections={() => sections}
      renderItem={(booking: Booking) =>
        'lots' in booking ? <SaleRow sale={booking} /> : <DividendRow dividend={booking} />
      }
      empty={{
        icon: ReceiptIndianRupee,
        title: 'No realized gains yet',
        message: 'Sales, switches and dividends will show here, by financial year.',
      }}
    />
  );
}

interface SummaryProps {
  gains: RealizedGains;
  year: GainsYear | undefined;
  onYear: (financialYear: string | undefined) => void;
  view: PortfolioView;
}

function Summary({ gains, year, onYear, view }: SummaryProps): ReactElement {
  const money = useMoney();
  const isWide = useIsWide();
  const saveCsv = useSaveGainsCsv();
  const chosen = year?.financialYear;
  return (
    <>
      {/* A mouse can't drag a row sideways, so on a wide screen the years wrap. */}
      <ScrollView horizontal={!isWide} showsHorizontalScrollIndicator={false}>
        <Row wrap={isWide} role="radiogroup" aria-label="Financial year" style={{ rowGap: 0 }}>
          <Chip label="All years" selected={!year} onPress={() => onYear(undefined)} />
          {gains.years.map(({ financialYear }) => (
            <Chip
              key={financialYear}
              label={financialYear}
              selected={financialYear === chosen}
              onPress={() => onYear(financialYear)}
            />
          ))}
        </Row>
      </ScrollView>
      <MetricGrid metrics={buildBookedMetrics(year ?? gains, chosen ? `in ${chosen}` : 'so far', money)} />
      <Row justify="space-between" gap="md">
        <Text variant="caption" color="muted">
          Years run from April to March. No tax is worked out here.
        </Text>
        <Button
          small
          needsNetwork
          variant="secondary"
          icon={Download}
          label="Export CSV"
          onPress={() =>
            saveCsv(`realized-gains-${chosen ?? 'all-years'}.csv`, { query: { ...view.query, financialYear: chosen } })
          }
        />
      </Row>
    </>
  );
}
