/** The lists under a year's gains: a fund's sales, a sale's lots, and the dividends. */
import type { CapitalGains, SoldLot, TaxDividend, TaxSale } from '@shared/contracts/capital-gains';
import { formatDate, formatNav } from '@shared/format';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useCapitalGains } from '../../../api/capital-gains';
import { FundHeading } from '../../../components/capital-gains/FundHeading';
import { LotRow, SaleTotals, titleOfSale } from '../../../components/capital-gains/SaleParts';
import { Footnote } from '../../../components/portfolio/Footnote';
import { FundName, ListRow, ListScreen, Money, Row, Stack, Text } from '../../../components/ui';
import { shownData } from '../../../components/ui/QueryState';
import { useMoney } from '../../../hooks/useMoney';
import type { Query } from '../../../lib/query';
import { useNav } from '../../../routing';
import { space } from '../../../theme';
import { fundFrameOf } from '../portfolio/frame';
import { useView } from '../portfolio/useView';
import { type GainsParams, gainsQueryOf } from './params';

const GONE = {
  icon: SearchX,
  tone: 'neutral',
  title: 'Nothing to show',
  message: 'The records may have changed. Go back to see the year’s gains.',
} as const;

interface YearList {
  gains: CapitalGains | undefined;
  holderName: string | undefined;
  headingOf: (holdingId: string | undefined) => ReactNode;
  /** What a `ListScreen` needs to show these items under this header. */
  listing: <Item>(
    items: Item[] | undefined,
    header: ReactNode,
  ) => {
    query: Query<{ items: Item[] }>;
    header: ReactNode;
    right: ReactNode;
    empty: typeof GONE;
  };
}

function useYearList(params: GainsParams): YearList {
  const view = useView(params);
  const { right, header: above } = fundFrameOf(view);
  const query = useCapitalGains({ query: gainsQueryOf(params) });
  const gains = shownData(query);
  const holderName = view.holder.nameOf(gains?.holderId);
  return {
    gains,
    holderName,
    headingOf(holdingId) {
      const fund = gains?.funds.find(({ id }) => id === holdingId);
      return fund && <FundHeading fund={fund} holderName={holderName} />;
    },
    listing: (items, header) => ({
      query: { ...query, data: items && { items } },
      header: (above || header) && (
        <>
          {above}
          {header}
        </>
      ),
      right,
      empty: GONE,
    }),
  };
}

export function FundSalesScreen({ id, ...params }: GainsParams & { id: string }): ReactElement {
  const nav = useNav();
  const money = useMoney();
  const { gains, headingOf, listing } = useYearList(params);
  const sales = gains?.sales.filter(({ holdingId }) => holdingId === id);
  return (
    <ListScreen
      {...listing(sales, headingOf(id))}
      title="Sales"
      sections={(items: readonly TaxSale[]) => [
        { title: `FY ${gains?.financialYear}, oldest first`, detail: 'Gain', items },
      ]}
      renderItem={(sale: TaxSale) => (
        <ListRow
          title={titleOfSale(sale)}
          subtitle={`Sold for ${money.rupees(sale.saleInr)}`}
          value={<Money signed amount={sale.gainInr} />}
          onPress={() => nav.go('Sale', { ...params, id: sale.id })}
        />
      )}
    />
  );
}

export function SaleScreen({ id, ...params }: GainsParams & { id: string }): ReactElement {
  const { gains, headingOf, listing } = useYearList(params);
  const sale = gains?.sales.find((each) => each.id === id);
  const lots = gains?.lots.filter(({ saleId }) => saleId === id).map((lot, index) => ({ ...lot, id: String(index) }));
  const header = sale && lots && (
    <>
      {headingOf(sale.holdingId)}
      <SaleTotals sale={sale} lotCount={lots.length} />
    </>
  );
  return (
    <ListScreen
      {...listing(lots, header)}
      title={sale ? titleOfSale(sale) : 'Sale'}
      sections={(items: readonly SoldLot[]) => [
        { title: 'Lots, oldest first', detail: sale && `Sold at NAV ${formatNav(sale.nav)}`, items },
      ]}
      renderItem={(lot: SoldLot) => <LotRow lot={lot} />}
      below={
        lots?.some(({ value2018Inr }) => value2018Inr !== null) && (
          <Footnote>
            Units bought by 31 Jan 2018 use that day’s value as their cost, if it is higher, up to what they sold for.
          </Footnote>
        )
      }
    />
  );
}

function DividendRow({ dividend, fundName }: { dividend: TaxDividend; fundName: string }): ReactElement {
  const { date, amountInr, tdsInr, reinvested } = dividend;
  const money = useMoney();
  const tds = Number(tdsInr) > 0 && `TDS ${money.rupees(tdsInr)}`;
  return (
    <Row align="flex-start" gap="md" style={{ paddingVertical: space.md }}>
      <Stack grow>
        <FundName name={fundName} note={formatDate(date)} />
      </Stack>
      <Stack gap="xs" align="flex-end">
        <Money amount={amountInr} />
        <Text variant="caption" color="muted" align="right">
          {[reinvested ? 'Reinvested' : 'Paid out', tds].filter(Boolean).join('\n')}
        </Text>
      </Stack>
    </Row>
  );
}

export function DividendsScreen(params: GainsParams): ReactElement {
  const { gains, holderName, listing } = useYearList(params);
  const title = [holderName, `FY ${gains?.financialYear}`].filter(Boolean).join(' · ');
  return (
    <ListScreen
      {...listing(gains?.dividends, null)}
      title="Dividends"
      sections={(items: readonly TaxDividend[]) => [
        { title, detail: <Money variant="caption" weight="semibold" amount={gains?.dividendsInr ?? null} />, items },
      ]}
      renderItem={(dividend: TaxDividend) => (
        <DividendRow dividend={dividend} fundName={gains!.funds.find(({ id }) => id === dividend.holdingId)!.name} />
      )}
      below={
        gains && <Footnote>Dividends are income, whether paid out or reinvested. They are shown before TDS.</Footnote>
      }
    />
  );
}
