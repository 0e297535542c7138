import { downloadRequest, encryptedName } from '@shared/contracts/backups';
import { today } from '@shared/dates';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useSaveKeptBackup, useSaveNewBackup } from '../../../api/backups';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';
import { Text, toast } from '../../../components/ui';

/** Typed twice, since a slip would lock the backup for good. */
const fields = downloadRequest
  .extend({ repeated: z.string() })
  .refine(({ passphrase, repeated }) => passphrase === repeated, {
    path: ['repeated'],
    error: 'This differs from the passphrase above.',
  });

interface DownloadSheetProps {
  /** A kept backup's name. Without one, a new backup is made. */
  name?: string;
  onClose: () => void;
}

export function DownloadSheet({ name, onClose }: DownloadSheetProps): ReactElement {
  const form = useContractForm(fields, { password: '', passphrase: '', repeated: '' });
  const [saveNew, saveKept] = [useSaveNewBackup(), useSaveKeptBackup()];

  async function download({ password, passphrase }: z.output<typeof fields>): Promise<void> {
    const body = { password, passphrase };
    const fileName = encryptedName(name ?? `portal-${today()}.pfd`);
    await (name ? saveKept(fileName, { params: { name }, body }) : saveNew(fileName, { body }));
    toast('Backup downloaded');
  }

  return (
    <FormSheet title="Download a backup" submitLabel="Download" form={form} onSubmit={download} onClose={onClose}>
      <Text color="muted">A large firm’s backup takes a few minutes. The download is recorded in the audit log.</Text>
      <TextField
        autoFocus
        form={form}
        name="password"
        label="Your password"
        kind="password"
        autoComplete="current-password"
      />
      <TextField
        form={form}
        name="passphrase"
        label="Passphrase for the file"
        hint="At least 10 characters. Nobody can open the file without it, so keep it safe and apart from the file."
        kind="password"
        autoComplete="off"
      />
      <TextField form={form} name="repeated" label="Passphrase again" kind="password" autoComplete="off" />
    </FormSheet>
  );
}
