import type { ReactElement } from 'react';
import { Card, Section, Stack, Text } from '../../../components/ui';

export function RestoreSteps(): ReactElement {
  return (
    <Section title="How to restore">
      <Card>
        <Stack>
          <Text color="muted">Whoever runs the server does this. It replaces every record with the backup’s.</Text>
          <Text>1. Stop the portal.</Text>
          <Text>2. For a downloaded file, set BACKUP_PASSPHRASE to its passphrase.</Text>
          <Text selectable>
            3. With the portal’s usual settings, run <Text weight="semibold">pfd restore FILE --force</Text>. Backups
            kept on the server are in DATA_DIR/backups.
          </Text>
          <Text>4. Start the portal. Everyone signs in again.</Text>
          <Text color="muted">What a restore replaces is backed up first, so it can be undone.</Text>
        </Stack>
      </Card>
    </Section>
  );
}
