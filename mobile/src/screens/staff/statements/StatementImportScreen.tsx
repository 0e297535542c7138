import { MAX_STATEMENT_ROWS, type StatementPreview } from '@shared/contracts/statements';
import { formatCount } from '@shared/format';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useClient } from '../../../api/clients';
import { useNavStatus } from '../../../api/navs';
import { useStatementImports, useStatementTemplate } from '../../../api/statements';
import { useLeaveGuard } from '../../../components/forms';
import { confirmDiscard } from '../../../components/forms/FormParts';
import { PasswordSheet } from '../../../components/statements/PasswordSheet';
import { FileCard } from '../../../components/uploads/FileCard';
import { RefusalNotice, UploadProgress } from '../../../components/uploads/UploadState';
import { Button, Notice, Row, Screen, Stack, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { HistoryGapNotice } from '../navs/HistoryGaps';
import { SipSuggestionsNotice } from '../sips/SipSuggestionsNotice';
import { PastImports, rowsInFunds } from './PastImports';
import { StatementReview } from './StatementReview';
import { type StatementFlow, useStatementFlow } from './useStatementFlow';

function commitLabel({ problems, added, corrected, balances }: StatementPreview): string {
  if (problems.length > 0) return `${formatCount(problems.length, 'problem')} to settle`;
  if (added > 0) return `Import ${formatCount(added, 'row')}`;
  if (corrected > 0) return `Correct ${formatCount(corrected, 'row')}`;
  return balances > 0 ? `Keep ${formatCount(balances, 'closing balance')}` : 'Nothing new to import';
}

function ReviewFooter({ preview, flow }: { preview: StatementPreview; flow: StatementFlow }): ReactElement {
  const canCommit = preview.problems.length === 0 && preview.added + preview.corrected + preview.balances > 0;
  const cancel = async (): Promise<void> => {
    if (!flow.hasWork || (await confirmDiscard())) flow.reset();
  };
  return (
    <>
      {flow.progress !== null && <UploadProgress progress={flow.progress} />}
      <Row>
        <Button variant="secondary" label="Cancel" disabled={flow.progress !== null} onPress={cancel} />
        <Button
          grow
          needsNetwork
          label={commitLabel(preview)}
          disabled={!canCommit || flow.progress !== null}
          onPress={flow.commit}
        />
      </Row>
    </>
  );
}

function PickCard({ flow, clientName }: { flow: StatementFlow; clientName: string }): ReactElement {
  const { progress, refusal, imported, pick } = flow;
  const saveTemplate = useStatementTemplate();
  return (
    <FileCard
      icon={FileUp}
      title={imported ? 'Import another' : 'Choose a statement'}
      subtitle={`For ${clientName} · PDF, Excel, CSV or ZIP, up to ${formatCount(MAX_STATEMENT_ROWS, 'row')}`}
    >
      <Text color="muted">
        Use the detailed CAS PDF, or the transaction statement from CAMS, KFintech, MF Central, Zerodha Coin, Kuvera,
        Groww or Value Research. You see what it would change first, and rows that are already there are never doubled.
      </Text>
      {progress !== null && <UploadProgress progress={progress} />}
      {refusal && <RefusalNotice {...refusal} />}
      <Stack gap="xs">
        <Button
          needsNetwork
          variant={imported ? 'secondary' : 'primary'}
          label="Choose a file"
          disabled={progress !== null}
          onPress={pick}
        />
        <Button
          needsNetwork
          variant="link"
          icon={Download}
          label="Download our template"
          onPress={() => saveTemplate('statement-template.csv')}
        />
      </Stack>
      <Text variant="caption" color="muted">
        The template’s types are Purchase, SIP, Redemption, Switch In, Switch Out, Dividend Payout and Dividend
        Reinvest.
      </Text>
    </FileCard>
  );
}

export function StatementImportScreen({ clientId }: { clientId: string }): ReactElement {
  const nav = useNav();
  const flow = useStatementFlow(clientId);
  const { review, imported } = flow;
  const clientName = useClient({ params: { id: clientId } }).data?.name ?? 'this client';
  const hasNoSchemes = useNavStatus().data?.schemes === 0;
  useLeaveGuard(flow.hasWork);

  return (
    <Screen
      title="Import statement"
      header={
        hasNoSchemes && (
          <Notice action={{ label: 'Upload NAVs', onPress: () => nav.go('Navs') }}>
            No schemes are loaded yet, so a statement’s funds can’t be matched. Start with AMFI’s daily file.
          </Notice>
        )
      }
      query={useStatementImports({ query: { clientId } })}
      footer={review && <ReviewFooter preview={review.preview} flow={flow} />}
    >
      {({ items }) => (
        <>
          {flow.lockedFile && (
            <PasswordSheet fileName={flow.lockedFile.name} onOpen={flow.unlock} onClose={flow.closeLocked} />
          )}
          {review ? (
            <StatementReview review={review} flow={flow} clientName={clientName} />
          ) : (
            <>
              {imported && (
                <FileCard
                  icon={Check}
                  tone="gain"
                  title="Statement imported"
                  subtitle={rowsInFunds(imported.added, imported.funds.filter(({ added }) => added > 0).length)}
                >
                  <Button label="Open the portfolio" onPress={() => nav.go('Portfolio', { clientId })} />
                </FileCard>
              )}
              {imported && <HistoryGapNotice clientId={clientId} />}
              {imported && <SipSuggestionsNotice clientId={clientId} />}
              <PickCard flow={flow} clientName={clientName} />
              {items.length > 0 && <PastImports imports={items} onUndone={flow.reset} />}
            </>
          )}
        </>
      )}
    </Screen>
  );
}
