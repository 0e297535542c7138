import type { Action, FolioChoice } from '@shared/contracts/actions';
import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { ChipsField, type Form, TextField } from '../../../components/forms';

const NEW_FOLIO = { value: '', label: 'A new folio' };

/** An order asks for a folio only where it buys a scheme and names no holding. */
export const asksForFolio = ({ order }: Action): boolean => !order || (order.to !== null && !order.toHoldingId);

/** A folio's number is needed only to tell a new one from those on record. */
export const FOLIO_NEEDED = [
  ({ holdingId, folio }: { holdingId?: string | null; folio?: string | null }): unknown => holdingId || folio,
  { path: ['folio'], error: 'Choose a folio above, or enter the new one.' },
] satisfies [unknown, object];

export const startingFolio = ({ order }: Action, folios: FolioChoice[]): { holdingId: string; folio: string } => ({
  holdingId: folios.length === 1 && !order?.to?.folio ? folios[0]!.holdingId : '',
  folio: order?.toHoldingId ? '' : (order?.to?.folio ?? ''),
});

interface FolioFieldsProps<Values extends FieldValues, Parsed> {
  /** It has `holdingId` and `folio`. */
  form: Form<Values, Parsed>;
  action: Action;
  folios: FolioChoice[];
}

export function FolioFields<Values extends FieldValues, Parsed>(
  props: FolioFieldsProps<Values, Parsed>,
): ReactElement | null {
  const { form, action, folios } = props;
  const [holdingName, folioName] = ['holdingId', 'folio'] as [FieldPath<Values>, FieldPath<Values>];
  const holdingId = useWatch({ control: form.control, name: holdingName });
  if (!asksForFolio(action)) return null;
  const held = folios.map((it) => ({ value: it.holdingId, label: it.folio ?? it.name }));
  const canOpen = action.schemeCode !== null;
  return (
    <>
      {held.length > 0 && (
        <ChipsField form={form} name={holdingName} label="Folio" options={canOpen ? [...held, NEW_FOLIO] : held} />
      )}
      {!holdingId && canOpen && (
        <TextField
          form={form}
          name={folioName}
          label={held.length > 0 ? 'New folio number' : 'Folio number (optional)'}
          hint="A new holding is opened for it in the client’s portfolio."
        />
      )}
    </>
  );
}
