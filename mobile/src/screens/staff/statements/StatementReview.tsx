import type { FundSettlement, PreviewFund, StatementProblem } from '@shared/contracts/statements';
import { formatCount } from '@shared/format';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useUpdateHolding } from '../../../api/holdings';
import { FileCard } from '../../../components/uploads/FileCard';
import { FundCard, type FundSheet } from '../../../components/statements/FundCard';
import { ProblemList } from '../../../components/uploads/ProblemList';
import { ReadingCard, type ReadingSheet } from '../../../components/statements/ReadingCard';
import { RowsSheet } from '../../../components/statements/RowsSheet';
import { CostSheet, OpeningSheet } from '../../../components/statements/SettleSheets';
import { Tally } from '../../../components/uploads/Tally';
import { RefusalNotice } from '../../../components/uploads/UploadState';
import { Button, Row, Section } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { ReadingSheets } from './ReadingSheets';
import { SchemeChoiceSheet } from './SchemeChoiceSheet';
import type { Review, StatementFlow } from './useStatementFlow';

interface StatementReviewProps {
  review: Review;
  flow: StatementFlow;
  clientName: string;
}

export function StatementReview({ review, flow, clientName }: StatementReviewProps): ReactElement {
  const { file, preview, settlements, attentionKeys } = review;
  const { problems, clientFunds, otherRows, reading } = preview;
  const [sheet, setSheet] = useState<(FundSheet & { fund: PreviewFund }) | { name: 'otherRows' } | null>(null);
  const [readingSheet, setReadingSheet] = useState<ReadingSheet | null>(null);
  const [settleFromSheet] = useAsyncPress(flow.settle);
  const updateHolding = useUpdateHolding();
  const isBusy = flow.progress !== null;

  const choose = ({ key }: PreviewFund, choice: FundSettlement): Promise<void> =>
    flow.settleFund(key, { schemeCode: undefined, holdingId: undefined, confirmPrices: undefined, ...choice });
  const [chooseFromSheet] = useAsyncPress(choose);
  const funds = [true, false].flatMap((isOnTop) =>
    preview.funds.filter(({ key }) => attentionKeys.has(key) === isOnTop),
  );

  // A wording is asked about once, among the file's other questions, and not on each of its rows.
  const problemsOf = (key: string | null): StatementProblem[] =>
    problems.filter(({ fundKey, settleWith }) => fundKey === key && settleWith !== 'wording');

  function rowRemedy({ row, settleWith }: StatementProblem): ReactNode {
    if (settleWith !== null) return null;
    const control = { small: true, needsNetwork: true, variant: 'secondary', disabled: isBusy } as const;
    const skip = (): Promise<void> => flow.settle({ rows: { ...settlements.rows, [row]: { meaning: 'skip' } } });
    return (
      <Row wrap>
        <Button
          {...control}
          label={`Correct row ${row}`}
          onPress={() => setReadingSheet({ name: 'correction', row })}
        />
        <Button {...control} label={`Skip row ${row}`} onPress={skip} />
      </Row>
    );
  }

  async function moveHolding(id: string, holderId: string): Promise<void> {
    await updateHolding({ params: { id }, body: { holderId } });
    await flow.settle({});
  }

  function separate(row: number, isSeparate: boolean): Promise<void> {
    const others = (settlements.separateRows ?? []).filter((it) => it !== row);
    return flow.settle({ separateRows: isSeparate ? [...others, row] : others });
  }

  function openSheet(): ReactNode {
    const onClose = (): void => setSheet(null);
    if (!sheet) return null;
    if (sheet.name === 'otherRows') return <RowsSheet title="Rows of no fund" rows={otherRows} onClose={onClose} />;
    const fund = preview.funds.find(({ key }) => key === sheet.fund.key) ?? sheet.fund;
    switch (sheet.name) {
      case 'rows':
        return (
          <RowsSheet
            title={fund.scheme?.name ?? fund.name}
            rows={fund.rows}
            isPartial={fund.rows.length < fund.added + fund.duplicates + fund.skipped}
            isBusy={isBusy}
            separateRows={settlements.separateRows}
            onSeparate={separate}
            onClose={onClose}
          />
        );
      case 'scheme':
        return (
          <SchemeChoiceSheet {...{ fund, clientFunds, onClose }} onChoose={(choice) => chooseFromSheet(fund, choice)} />
        );
      case 'opening':
        return (
          <OpeningSheet
            {...{ fund, onClose }}
            entered={settlements.funds[fund.key]?.opening}
            onSave={(opening) => flow.settleFund(fund.key, { opening })}
          />
        );
      case 'cost':
        return (
          <CostSheet
            row={sheet.row}
            entered={settlements.transfers[sheet.row]}
            onSave={(cost) => flow.settleTransfer(sheet.row, cost)}
            onClose={onClose}
          />
        );
    }
  }

  return (
    <>
      <FileCard icon={FileSpreadsheet} title={file.name} subtitle={`For ${clientName} · Nothing is stored yet`}>
        <Tally
          counts={[
            { label: 'New', count: preview.added, color: 'gain' },
            { label: 'Already there', count: preview.duplicates },
            { label: 'Skipped', count: preview.skipped },
            { label: 'Problems', count: problems.length, color: 'loss' },
          ]}
        />
        <ProblemList problems={problemsOf(null)} remedyFor={rowRemedy} />
        {flow.refusal && <RefusalNotice {...flow.refusal} />}
        <Row wrap>
          <Button
            small
            needsNetwork
            variant="secondary"
            label="Choose another file"
            disabled={isBusy}
            onPress={flow.pick}
          />
          {otherRows.length > 0 && (
            <Button
              small
              variant="link"
              label={`See ${formatCount(otherRows.length, 'row')} of no fund`}
              onPress={() => setSheet({ name: 'otherRows' })}
            />
          )}
        </Row>
      </FileCard>
      {reading && (
        <Section title="How the file is read">
          <ReadingCard
            {...{ reading, settlements, isBusy }}
            open={new Set(problems.map(({ settleWith }) => settleWith))}
            onOpen={setReadingSheet}
          />
        </Section>
      )}
      {funds.length > 0 && (
        <Section title="Funds" detail={formatCount(funds.length, 'fund')}>
          {funds.map((fund) => (
            <FundCard
              key={fund.key}
              {...{ fund, clientFunds, settlements, isBusy, rowRemedy }}
              holders={reading?.holders ?? []}
              problems={problemsOf(fund.key)}
              onMove={moveHolding}
              onChoose={(choice) => choose(fund, choice)}
              onSettle={(change) => flow.settleFund(fund.key, change)}
              onOpen={(opened) => setSheet({ ...opened, fund })}
            />
          ))}
        </Section>
      )}
      {openSheet()}
      {readingSheet && (
        <ReadingSheets
          sheet={readingSheet}
          review={review}
          onSave={flow.settle}
          onPick={settleFromSheet}
          onOpen={setReadingSheet}
          onClose={() => setReadingSheet(null)}
        />
      )}
    </>
  );
}
