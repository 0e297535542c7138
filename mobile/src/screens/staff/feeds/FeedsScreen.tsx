import type { Agreement, Difference } from '@shared/contracts/balances';
import type { FeedImport } from '@shared/contracts/feeds';
import { inIndia, today } from '@shared/dates';
import { formatCount, formatDayOf, formatTime } from '@shared/format';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Files from 'lucide-react-native/icons/files';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useNavStatus } from '../../../api/navs';
import { AgreementCard } from '../../../components/feeds/AgreementCard';
import { DropButton } from '../../../components/feeds/DropButton';
import { useHasColumns } from '../../../components/feeds/layout';
import { UploadsCard } from '../../../components/feeds/UploadsCard';
import { Card, EmptyState, ListRow, Notice, Row, Screen, Stack } from '../../../components/ui';
import { useNav } from '../../../routing';
import { SipSuggestionsNotice } from '../sips/SipSuggestionsNotice';
import { UninvitedNotice } from '../users/UninvitedNotice';
import { DifferenceSheet } from './DifferenceSheet';
import { OpenQuestions } from './OpenQuestions';
import { UploadNotices } from './UploadNotices';
import { UploadSheet } from './UploadSheet';
import { useAssigning } from './useAssigning';
import { useFeedState } from './useFeedState';
import { useFeedUpload } from './useFeedUpload';
import { AssigningBar, WaitingInvestors } from './WaitingInvestors';

const MOST_UPLOADS_SHOWN = 8;

const dayOf = ({ createdAt }: FeedImport): string => inIndia(createdAt).date;

/** The last day's uploads, in the order in which they came. */
const latestOf = (uploads: readonly FeedImport[]): FeedImport[] =>
  uploads.filter((upload) => dayOf(upload) === dayOf(uploads[0]!)).reverse();

function describeLatest(latest: readonly FeedImport[]): string | undefined {
  const last = latest.at(-1);
  if (!last) return undefined;
  const day = dayOf(last) === today() ? 'today' : `on ${formatDayOf(last.createdAt)}`;
  return `${formatCount(latest.length, 'file')} read ${day} at ${formatTime(last.createdAt)}`;
}

function Results({ latest, agreement }: { latest: FeedImport[]; agreement: Agreement }): ReactElement {
  const nav = useNav();
  const hasColumns = useHasColumns();
  const [uploadId, setUploadId] = useState<string>();
  const [difference, setDifference] = useState<Difference>();
  const upload = latest.find(({ importId }) => importId === uploadId);
  const Cards = hasColumns ? Row : Stack;
  return (
    <Cards gap="lg" align="stretch">
      <Stack grow={hasColumns}>
        {latest.length > 0 ? (
          <UploadsCard uploads={latest.slice(-MOST_UPLOADS_SHOWN)} onOpen={({ importId }) => setUploadId(importId)} />
        ) : (
          <Card>
            <EmptyState
              icon={Files}
              title="One file a day keeps every client current"
              message="Choose the files that CAMS (WBR2, WBR9) and KFintech (MFSD201, MFSD203) mail to the firm: several at once, and zipped as they came."
            />
          </Card>
        )}
      </Stack>
      <Stack style={hasColumns && { width: 356 }}>
        <AgreementCard agreement={agreement} onOpen={setDifference} onSeeAll={() => nav.go('Differences')} />
      </Stack>
      {upload && <UploadSheet upload={upload} onClose={() => setUploadId(undefined)} />}
      {difference && <DifferenceSheet difference={difference} onClose={() => setDifference(undefined)} />}
    </Cards>
  );
}

export function FeedsScreen(): ReactElement {
  const nav = useNav();
  const upload = useFeedUpload();
  const state = useFeedState(upload.sending !== null);
  const assigning = useAssigning(state.data?.investors.items ?? []);
  const hasNoSchemes = useNavStatus().data?.schemes === 0;
  const latest = latestOf(state.data?.uploads.items ?? []);
  const isAssigning = assigning.selection.items.length > 0 || assigning.progress !== null;

  return (
    <Screen
      title="Registrar files"
      subtitle={describeLatest(latest)}
      width="wide"
      right={<DropButton isHovering={upload.isHovering} hasFiles={latest.length > 0} onPress={upload.pick} />}
      query={state}
      footer={isAssigning && <AssigningBar assigning={assigning} />}
    >
      {({ summary, investors, folios, agreement }) => {
        const questioned = folios.items.filter(({ reason }) => reason !== 'client');
        return (
          <>
            {hasNoSchemes && (
              <Notice action={{ label: 'Upload NAVs', onPress: () => nav.go('Navs') }}>
                No schemes are loaded yet, so these files’ funds can’t be matched. Start with AMFI’s NAV files.
              </Notice>
            )}
            <UploadNotices upload={upload} />
            <Results latest={latest} agreement={agreement} />
            {investors.items.length > 0 && <WaitingInvestors investors={investors.items} assigning={assigning} />}
            {questioned.length > 0 && <OpenQuestions folios={questioned} />}
            {nav.has('SipSuggestions') ? <SipSuggestionsNotice /> : <UninvitedNotice />}
            {latest.length > 0 && (
              <Card layout="rows">
                <ListRow
                  icon={Undo2}
                  title="Past uploads"
                  subtitle="See or undo any upload"
                  onPress={() => nav.go('FeedImports')}
                />
                {summary.ignoredFolios > 0 && (
                  <ListRow
                    icon={EyeOff}
                    title="Ignored folios"
                    subtitle={`${formatCount(summary.ignoredFolios, 'folio')} set aside`}
                    onPress={() => nav.go('IgnoredFolios')}
                  />
                )}
              </Card>
            )}
          </>
        );
      }}
    </Screen>
  );
}
