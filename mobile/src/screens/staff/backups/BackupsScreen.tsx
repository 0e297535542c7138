import type { BackupReason, KeptBackup } from '@shared/contracts/backups';
import { MEGABYTE } from '@shared/contracts/fields';
import { today } from '@shared/dates';
import { formatDateTime, groupDigits } from '@shared/format';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useBackups, useSaveKeptBackup, useSaveNewBackup } from '../../../api/backups';
import { Button, Card, IconButton, ListRow, Notice, Screen, Section, Stack, Text } from '../../../components/ui';

const REASONS: Record<BackupReason, string> = {
  daily: 'Daily',
  'before-upgrade': 'Before an upgrade',
  'before-restore': 'Before a restore',
};

const sizeOf = (bytes: number): string => `${groupDigits(Math.max(bytes / MEGABYTE, 0.1).toFixed(1))} MB`;

function KeptRow({ backup: { name, reason, createdAt, bytes } }: { backup: KeptBackup }): ReactElement {
  const save = useSaveKeptBackup();
  const when = formatDateTime(createdAt);
  return (
    <ListRow
      icon={DatabaseBackup}
      title={when}
      subtitle={`${REASONS[reason]} · ${sizeOf(bytes)}`}
      action={
        <IconButton
          needsNetwork
          icon={Download}
          label={`Download the backup of ${when}`}
          onPress={() => save(name, { params: { name } })}
        />
      }
    />
  );
}

export function BackupsScreen(): ReactElement {
  const saveNew = useSaveNewBackup();
  return (
    <Screen title="Backups" query={useBackups()}>
      {({ items, isAutomatic }) => (
        <>
          <Card>
            <Stack>
              <Text variant="subheading">Keep a copy away from the server</Text>
              <Text color="muted">
                One file holds the records and reports of every client. It is not encrypted, so store it where only the
                firm can read it.
              </Text>
              <Button
                needsNetwork
                icon={Download}
                label="Download a backup now"
                onPress={() => saveNew(`portal-${today()}.pfd`)}
              />
            </Stack>
          </Card>
          {items.length > 0 ? (
            <Section title="Kept on the server" detail="Newest first">
              <Card layout="rows">
                {items.map((backup) => (
                  <KeptRow key={backup.name} backup={backup} />
                ))}
              </Card>
            </Section>
          ) : (
            <Notice tone="info">
              {isAutomatic
                ? 'The server backs itself up every day. The first backup will be listed here soon.'
                : 'This portal runs on PostgreSQL and keeps no backups of its own. Have whoever runs it schedule them.'}
            </Notice>
          )}
        </>
      )}
    </Screen>
  );
}
