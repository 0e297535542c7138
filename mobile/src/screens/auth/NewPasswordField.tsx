import type { authRoutes } from '@shared/contracts/auth';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { type Form, TextField } from '../../components/forms';

type Body = typeof authRoutes.setPassword.body;

export function NewPasswordField({ form }: { form: Form<z.input<Body>, z.output<Body>> }): ReactElement {
  return (
    <TextField
      form={form}
      name="newPassword"
      label="New password"
      hint="At least 10 characters. A few unrelated words work well."
      kind="password"
      autoComplete="new-password"
      enterKeyHint="go"
    />
  );
}
