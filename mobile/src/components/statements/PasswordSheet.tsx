import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, useContractForm } from '../forms';
import { Text } from '../ui';

const fields = z.object({ password: z.string().min(1, 'This is required.') });

interface PasswordSheetProps {
  fileName: string;
  onOpen: (password: string) => Promise<void>;
  onClose: () => void;
}

export function PasswordSheet({ fileName, onOpen, onClose }: PasswordSheetProps): ReactElement {
  const form = useContractForm(fields, { password: '' });
  return (
    <FormSheet
      title="Locked file"
      form={form}
      submitLabel="Open file"
      onSubmit={({ password }) => onOpen(password)}
      onClose={onClose}
    >
      <Text color="muted">{`${fileName} has a password. It opens the file, and is not kept.`}</Text>
      <TextField form={form} name="password" kind="password" label="File password" autoComplete="off" autoFocus />
    </FormSheet>
  );
}
