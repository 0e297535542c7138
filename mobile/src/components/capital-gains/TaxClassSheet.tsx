import { oneOf } from '@shared/contracts/fields';
import { TAX_CLASS_NAMES, TAX_CLASSES, type TaxClass } from '@shared/tax';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { ChipsField, type Edit, FormSheet, optionsOf, useContractForm } from '../forms';
import { Text } from '../ui';

const fields = z.object({ taxClass: oneOf(TAX_CLASSES) });

const TERMS: Record<TaxClass, string> = {
  equity: 'At least 65% in Indian shares. Long-term after 12 months.',
  debt: 'As Other, but units bought from 1 Apr 2023 are always short-term.',
  other: 'Long-term after 24 months, or 36 if sold before 23 Jul 2024.',
};

interface TaxClassSheetProps {
  scheme: { name: string; taxClass: TaxClass | null };
  onSave: (edit: Edit<z.infer<typeof fields>>) => Promise<unknown>;
  onClose: () => void;
}

export function TaxClassSheet({ scheme, onSave, onClose }: TaxClassSheetProps): ReactElement {
  const form = useContractForm(fields, { taxClass: scheme.taxClass ?? undefined });
  const chosen: TaxClass | undefined = useWatch({ control: form.control, name: 'taxClass' });
  return (
    <FormSheet title="Tax class" form={form} record={scheme} onSubmit={(_, edit) => onSave(edit)} onClose={onClose}>
      <Text color="muted">{`${scheme.name}. The class holds for every client and every year.`}</Text>
      <ChipsField
        form={form}
        name="taxClass"
        label="Taxed as"
        options={optionsOf(TAX_CLASS_NAMES)}
        hint={chosen ? TERMS[chosen] : 'The scheme’s factsheet says how it is taxed.'}
      />
    </FormSheet>
  );
}
