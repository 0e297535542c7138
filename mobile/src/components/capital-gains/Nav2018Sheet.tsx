import { aboveZero, price } from '@shared/contracts/fields';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormSheet, TextField, useContractForm } from '../forms';
import { Text } from '../ui';

const fields = z.object({ nav: aboveZero(price) });

interface Nav2018SheetProps {
  fundName: string;
  onSave: (nav: string) => Promise<unknown>;
  onClose: () => void;
}

export function Nav2018Sheet({ fundName, onSave, onClose }: Nav2018SheetProps): ReactElement {
  const form = useContractForm(fields, { nav: '' });
  return (
    <FormSheet title="NAV of 31 Jan 2018" form={form} onSubmit={({ nav }) => onSave(nav)} onClose={onClose}>
      <Text color="muted">{fundName}</Text>
      <TextField
        autoFocus
        form={form}
        name="nav"
        label="NAV"
        kind="decimal"
        hint="As it was published that day, for this plan and option."
      />
    </FormSheet>
  );
}
