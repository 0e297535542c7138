import type { NavStatus } from '@shared/contracts/navs';
import { formatCount, formatDate } from '@shared/format';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { type PickedFile, PickerSheet } from '../../../components/forms';
import { NavSummary } from '../../../components/navs/NavSummary';
import { Button, Notice, Text } from '../../../components/ui';
import { FileCard } from '../../../components/uploads/FileCard';
import { RefusalNotice, UploadProgress } from '../../../components/uploads/UploadState';
import { filesThatAre, type NavUpload } from './useNavUpload';
import { useSchemeSearch } from './useSchemeSearch';

const statusLine = ({ schemes, latestDate }: NavStatus): string =>
  schemes === 0
    ? 'No schemes yet. Start with AMFI’s daily file, NAVAll.txt from amfiindia.com.'
    : `${formatCount(schemes, 'scheme')}${latestDate ? ` · AMFI’s file up to ${formatDate(latestDate)}` : ''}`;

/** Picks NAV files, and says what became of each. */
export function NavUploadCard({ status, upload }: { status: NavStatus; upload: NavUpload }): ReactElement {
  const { outcomes, sending, asking, ask, pick, sendUnsent } = upload;
  const results = [...outcomes];
  const unsent = filesThatAre('unsent', outcomes).length;
  const loaded = results.flatMap(([file, outcome]) =>
    outcome.name === 'loaded' ? { fileName: file.name, summary: outcome.summary } : [],
  );

  return (
    <>
      <FileCard icon={ChartLine} title="NAVs" subtitle={statusLine(status)}>
        <Text color="muted">
          Upload AMFI’s daily or history reports, or one scheme’s dates and NAVs. Choose as many files as you like, of
          up to 50 MB each.
        </Text>
        {sending && outcomes.size > 1 && (
          <Text variant="strong">
            {`File ${[...outcomes.keys()].indexOf(sending.file) + 1} of ${outcomes.size}: ${sending.file.name}`}
          </Text>
        )}
        {sending && <UploadProgress progress={sending.progress} />}
        {results.map(([file, outcome], place) =>
          outcome.name === 'refused' ? (
            <RefusalNotice key={place} fileName={file.name} message={outcome.message} />
          ) : (
            outcome.name === 'needsScheme' &&
            !sending && (
              <Notice key={place} action={{ label: 'Choose scheme', needsNetwork: true, onPress: () => ask(file) }}>
                {`${file.name} is not loaded yet. It does not say which scheme it is for.`}
              </Notice>
            )
          ),
        )}
        {unsent > 0 && !sending && (
          <Notice tone="loss" action={{ label: 'Send again', needsNetwork: true, onPress: sendUnsent }}>
            {`${formatCount(unsent, 'file')} could not be sent.`}
          </Notice>
        )}
        <Button needsNetwork icon={Upload} label="Upload NAV files" disabled={sending !== null} onPress={pick} />
      </FileCard>
      {loaded.length > 0 && <NavSummary files={loaded} />}
      {asking && <SchemeQuestion file={asking} upload={upload} />}
    </>
  );
}

function SchemeQuestion({ file, upload }: { file: PickedFile; upload: NavUpload }): ReactElement {
  // Histories are usually saved under the scheme's code.
  const search = useSchemeSearch(/(?:^|\D)(\d{6}|SIF-\d+)(?!\d)/i.exec(file.name)?.[1]);
  return (
    <PickerSheet
      {...search}
      title={`Which scheme is ${file.name} for?`}
      onPick={({ scheme }) => upload.sendFor(file, scheme)}
      onClose={() => upload.ask(null)}
    />
  );
}
