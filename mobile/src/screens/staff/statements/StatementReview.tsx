import type { FundSettlement, PreviewFund } from '@shared/contracts/statements';
import { formatCount } from '@shared/format';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { FileCard } from '../../../components/uploads/FileCard';
import { FundCard, type FundSheet } from '../../../components/statements/FundCard';
import { ProblemList } from '../../../components/uploads/ProblemList';
import { RowsSheet } from '../../../components/statements/RowsSheet';
import { CostSheet, OpeningSheet } from '../../../components/statements/SettleSheets';
import { Tally } from '../../../components/uploads/Tally';
import { RefusalNotice } from '../../../components/uploads/UploadState';
import { Button, Row, Section, Text } from '../../../components/ui';
import { useAsyncPress } from '../../../hooks/useAsyncPress';
import { SchemeChoiceSheet } from './SchemeChoiceSheet';
import type { Review, StatementFlow } from './useStatementFlow';

interface StatementReviewProps {
  review: Review;
  flow: StatementFlow;
  clientName: string;
}

export function StatementReview({ review, flow, clientName }: StatementReviewProps): ReactElement {
  const { file, preview, settlements, attentionKeys } = review;
  const { problems, clientFunds, otherRows } = preview;
  const [sheet, setSheet] = useState<(FundSheet & { fund: PreviewFund }) | { name: 'otherRows' } | null>(null);
  const isBusy = flow.progress !== null;

  const choose = ({ key }: PreviewFund, choice: FundSettlement): Promise<void> =>
    flow.settleFund(key, { schemeCode: undefined, holdingId: undefined, ...choice });
  const [chooseFromSheet] = useAsyncPress(choose);
  const funds = [true, false].flatMap((isOnTop) =>
    preview.funds.filter(({ key }) => attentionKeys.has(key) === isOnTop),
  );

  function openSheet(): ReactNode {
    const onClose = (): void => setSheet(null);
    if (!sheet) return null;
    if (sheet.name === 'otherRows') return <RowsSheet title="Rows of no fund" rows={otherRows} onClose={onClose} />;
    const { fund } = sheet;
    switch (sheet.name) {
      case 'rows':
        return <RowsSheet title={fund.scheme?.name ?? fund.name} rows={fund.rows} onClose={onClose} />;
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
      <FileCard
        icon={FileSpreadsheet}
        title={file.name}
        subtitle={`For ${clientName} · ${preview.investor ? `The file names ${preview.investor}` : 'Nothing is stored yet'}`}
      >
        <Tally
          counts={[
            { label: 'New', count: preview.added, color: 'gain' },
            { label: 'Already there', count: preview.duplicates },
            { label: 'Skipped', count: preview.skipped },
            { label: 'Problems', count: problems.length, color: 'loss' },
          ]}
        />
        <ProblemList problems={problems.filter(({ fundKey }) => fundKey === null)} />
        {problems.some(({ settleWith }) => !settleWith) && (
          <Text variant="caption" color="muted">
            A problem with no button under it is in the file itself. Mend its row, save the file and choose it again.
          </Text>
        )}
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
      <Section title="Funds" detail={formatCount(funds.length, 'fund')}>
        {funds.map((fund) => (
          <FundCard
            key={fund.key}
            {...{ fund, clientFunds, settlements, isBusy }}
            problems={problems.filter(({ fundKey }) => fundKey === fund.key)}
            onChoose={(choice) => choose(fund, choice)}
            onOpen={(opened) => setSheet({ ...opened, fund })}
          />
        ))}
      </Section>
      {openSheet()}
    </>
  );
}
