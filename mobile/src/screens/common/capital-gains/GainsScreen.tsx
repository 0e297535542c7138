import type { CapitalGains } from '@shared/contracts/capital-gains';
import { formatCount } from '@shared/format';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import { type ReactElement, useState } from 'react';
import { useCapitalGains, useSaveGainsWorkbook } from '../../../api/capital-gains';
import { useSaveGainsCsv } from '../../../api/portfolio';
import { DownloadButton } from '../../../components/capital-gains/DownloadButton';
import { GainsTable } from '../../../components/capital-gains/GainsTable';
import { UnclassifiedCard } from '../../../components/capital-gains/UnclassifiedCard';
import { type Option, PickerSheet } from '../../../components/forms';
import { Footnote } from '../../../components/portfolio/Footnote';
import { Card, Chip, EmptyState, ListRow, Money, Row, Screen, Stack, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { fundFrameOf } from '../portfolio/frame';
import { useView } from '../portfolio/useView';
import type { GainsParams } from './params';
import { Remedy } from './Remedy';

interface MenuChipProps {
  title: string;
  options: readonly Option[];
  chosen: Option;
  onPick: (value: string) => void;
}

function MenuChip({ title, options, chosen, onPick }: MenuChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip label={chosen.label} opensMenu aria-label={`${title}: ${chosen.label}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet
          title={title}
          options={options}
          value={chosen.value}
          onPick={({ value }) => onPick(value)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const yearOption = (value: string): Option => ({ value, label: `FY ${value}` });

export function GainsScreen({ financialYear, ...params }: Omit<GainsParams, 'holderId'>): ReactElement {
  const nav = useNav();
  const view = useView(params);
  const frame = fundFrameOf(view);
  // The latest year lists the others, so the menu stays while one loads, or is not saved.
  const latest = useCapitalGains({ query: view.query }, { isShown: false }).data;
  const year = financialYear ?? latest?.financialYear;
  const asked = { ...view.query, financialYear: year === latest?.financialYear ? undefined : year };
  const query = useCapitalGains({ query: asked });
  const holders = view.holder.holders.map(({ id, name }) => ({ value: id, label: name }));
  const holder = holders.find(({ value }) => value === view.holder.holderId) ?? holders[0];
  function showHolder(id: string): void {
    nav.setParams({ financialYear: year });
    view.holder.choose(id);
  }

  const header = (
    <>
      {frame.header}
      <Row wrap style={{ rowGap: 0 }}>
        {holder && holders.length > 1 && (
          <MenuChip title="Whose gains" options={holders} chosen={holder} onPick={showHolder} />
        )}
        {year && (
          <MenuChip
            title="Financial year"
            options={(latest?.financialYears ?? [year]).map(yearOption)}
            chosen={yearOption(year)}
            onPick={(picked) => nav.setParams({ financialYear: picked })}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen {...frame} title="Capital gains" width="readable" header={header} query={query}>
      {(gains) => <Year gains={gains} asked={asked} holderName={view.holder.nameOf(gains.holderId)} />}
    </Screen>
  );
}

interface YearProps {
  gains: CapitalGains;
  /** The screens under this one ask the same, so that they open at once, and offline. */
  asked: GainsParams;
  holderName: string | undefined;
}

function Year({ gains, asked, holderName }: YearProps): ReactElement {
  const nav = useNav();
  const saveWorkbook = useSaveGainsWorkbook();
  const saveCsv = useSaveGainsCsv();
  const { financialYear, holderId, sales, dividends } = gains;
  const { clientId } = asked;
  if (sales.length === 0 && dividends.length === 0) {
    const message = 'Sales, switches and dividends show here, by financial year.';
    return <EmptyState icon={ReceiptIndianRupee} title={`Nothing was sold in FY ${financialYear}`} message={message} />;
  }

  const file = { query: { ...asked, holderId, financialYear } };
  const fileEnding = holderName ? `${financialYear} ${holderName}` : financialYear;
  function openFund(id: string): void {
    const [only, another] = sales.filter(({ holdingId }) => holdingId === id);
    if (only && !another) nav.go('Sale', { ...asked, id: only.id });
    else nav.go('FundSales', { ...asked, id });
  }

  return (
    <>
      <Row wrap justify="space-between" gap="md">
        <Stack gap="none" style={HEADLINE}>
          <Text variant="label" weight="regular" color="muted">
            Gain on units sold
          </Text>
          <Money signed variant="figure" amount={gains.totalGainInr} />
        </Stack>
        <DownloadButton
          onSaveWorkbook={() => saveWorkbook(`capital-gains-${fileEnding}.xlsx`, file)}
          onSaveCsv={() => saveCsv(`realized-gains-${fileEnding}.csv`, file)}
        />
      </Row>
      {gains.groups.length > 0 && <GainsTable gains={gains} onOpenFund={openFund} />}
      {gains.unclassified.length > 0 && (
        <UnclassifiedCard
          gains={gains}
          onOpenFund={openFund}
          renderRemedy={clientId ? (line) => <Remedy line={line} clientId={clientId} /> : undefined}
        />
      )}
      {dividends.length > 0 && (
        <Card layout="rows">
          <ListRow
            title="Dividends"
            subtitle={`${formatCount(dividends.length, 'payment')}, not part of the gain`}
            value={<Money amount={gains.dividendsInr} />}
            onPress={() => nav.go('Dividends', asked)}
          />
        </Card>
      )}
      <Footnote>
        No tax is computed here. The oldest units are sold first, so these gains can differ from Portfolio’s realized
        gain, which is at average cost.
      </Footnote>
    </>
  );
}

const HEADLINE = { flexGrow: 1, flexBasis: 180, paddingHorizontal: 2 };
