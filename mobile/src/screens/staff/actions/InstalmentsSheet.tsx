import { type FolioChoice, moveFields } from '@shared/contracts/actions';
import { date } from '@shared/contracts/fields';
import { inIndia } from '@shared/dates';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useFolios, useMoveAction } from '../../../api/actions';
import { DateField, FormSheet, useContractForm } from '../../../components/forms';
import { OrderSummary } from '../../../components/orders/OrderSummary';
import { QueryState, Sheet, toast } from '../../../components/ui';
import type { SheetProps } from './ActionSheets';
import { asksForFolio, FOLIO_NEEDED, FolioFields, startingFolio } from './FolioFields';
import { useSeenAction } from './useSeenAction';

const TITLE = 'Start the instalments';
const fields = moveFields.pick({ holdingId: true, folio: true }).extend({ startDate: date });
const besideOthers = fields.refine(...FOLIO_NEEDED);

function InstalmentsForm({ action, folios, onClose }: SheetProps & { folios: FolioChoice[] }): ReactElement {
  const send = useMoveAction();
  const [seen, onFailure] = useSeenAction(action);
  const form = useContractForm(folios.length > 0 ? besideOthers : fields, {
    startDate: action.order?.startDate ?? '',
    ...startingFolio(action, folios),
  });
  async function submit(values: z.output<typeof fields>): Promise<void> {
    const body = { ...values, actionStatus: 'done', version: seen.version } as const;
    await send({ params: { id: action.id }, body }).catch(onFailure);
    toast(`Moved to Done: ${action.title}`);
  }
  return (
    <FormSheet title={TITLE} submitLabel="Mark done" form={form} onSubmit={submit} onClose={onClose}>
      <OrderSummary forStaff detail="full" recommendation={action} />
      <DateField
        form={form}
        name="startDate"
        label="First instalment"
        min={inIndia(action.decidedAt).date}
        hint="Change it if the fund house set another day."
      />
      <FolioFields form={form} action={action} folios={folios} />
    </FormSheet>
  );
}

/** Completes an order that starts a SIP, STP or SWP, as it was in fact registered. */
export function InstalmentsSheet(props: SheetProps): ReactElement {
  const query = useFolios({ params: { id: props.action.id } });
  if (!asksForFolio(props.action)) return <InstalmentsForm {...props} folios={[]} />;
  if (query.data) return <InstalmentsForm {...props} folios={query.data.items} />;
  return (
    <Sheet title={TITLE} onClose={props.onClose}>
      <QueryState query={query} />
    </Sheet>
  );
}
