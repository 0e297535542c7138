import type { BackupReason, KeptBackup } from '@shared/contracts/backups';
import { MEGABYTE } from '@shared/contracts/fields';
import { formatDateTime, groupDigits } from '@shared/format';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useBackups } from '../../../api/backups';
import { Button, Card, IconButton, ListRow, Notice, Screen, Section, Stack, Text } from '../../../components/ui';
import { DownloadSheet } from './DownloadSheet';
import { RestoreSteps } from './RestoreSteps';

const REASONS: Record<BackupReason, string> = {
  daily: 'Daily',
  'before-upgrade': 'Before an upgrade',
  'before-restore': 'Before a restore',
};

const sizeOf = (bytes: number): string => `${groupDigits(Math.max(bytes / MEGABYTE, 0.1).toFixed(1))} MB`;

/** A phone would hold the whole file in memory, and every client's records would stay on it. */
const canDownload = Platform.OS === 'web';

function KeptRow({ backup, onDownload }: { backup: KeptBackup; onDownload: () => void }): ReactElement {
  const when = formatDateTime(backup.createdAt);
  return (
    <ListRow
      icon={DatabaseBackup}
      title={when}
      subtitle={`${REASONS[backup.reason]} · ${sizeOf(backup.bytes)}`}
      action={
        canDownload && (
          <IconButton needsNetwork icon={Download} label={`Download the backup of ${when}`} onPress={onDownload} />
        )
      }
    />
  );
}

export function BackupsScreen(): ReactElement {
  const [downloading, setDownloading] = useState<{ name?: string }>();
  return (
    <Screen title="Backups" query={useBackups()}>
      {({ items, isAutomatic }) => (
        <>
          <Card>
            <Stack>
              <Text variant="subheading">Keep a copy away from the server</Text>
              <Text color="muted">
                One file holds the records and reports of every client, encrypted with a passphrase that you choose.
                {!canDownload && ' To download it, open the portal in a browser on a computer.'}
              </Text>
              {canDownload && (
                <Button needsNetwork icon={Download} label="Download a backup now" onPress={() => setDownloading({})} />
              )}
            </Stack>
          </Card>
          {!isAutomatic && (
            <Notice tone="info">
              This portal runs on PostgreSQL and makes no daily backups. Have whoever runs it schedule them.
            </Notice>
          )}
          {isAutomatic && items.length === 0 && (
            <Notice tone="info">
              The server backs itself up every day. The first backup will be listed here soon.
            </Notice>
          )}
          {items.length > 0 && (
            <Section title="Kept on the server" detail="Newest first">
              <Card layout="rows">
                {items.map((backup) => (
                  <KeptRow key={backup.name} backup={backup} onDownload={() => setDownloading(backup)} />
                ))}
              </Card>
            </Section>
          )}
          <RestoreSteps />
          {downloading && <DownloadSheet name={downloading.name} onClose={() => setDownloading(undefined)} />}
        </>
      )}
    </Screen>
  );
}
