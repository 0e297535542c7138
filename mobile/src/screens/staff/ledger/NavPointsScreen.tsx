import { type NavPoint, navPointFields } from '@shared/contracts/nav-points';
import { today } from '@shared/dates';
import { formatDate, formatNav } from '@shared/format';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useAddNavPoints, useDeleteNavPoint, useHolding, useNavPoints, useUpdateNavPoint } from '../../../api/holdings';
import { DateField, type Edit, FormSheet, TextField, useContractForm } from '../../../components/forms';
import { saveConfirming } from '../../../components/ledger/confirmations';
import { Button, Headline, ListRow, ListScreen, toast } from '../../../components/ui';

export function NavPointsScreen({ id }: { clientId: string; id: string }): ReactElement {
  const fund = useHolding({ params: { id } }).data;
  const [editing, setEditing] = useState<{ point?: NavPoint }>();

  return (
    <>
      <ListScreen
        title="NAV points"
        query={useNavPoints({ params: { id } })}
        header={fund && <Headline>{fund.name}</Headline>}
        footer={fund && <Button needsNetwork icon={Plus} label="Add NAV" onPress={() => setEditing({})} />}
        keyOf={({ date }) => date}
        renderItem={(point) => (
          <ListRow
            needsNetwork
            title={formatDate(point.date)}
            value={formatNav(point.nav)}
            onPress={() => setEditing({ point })}
          />
        )}
        empty={{
          icon: ChartLine,
          title: 'No NAV points yet',
          message: 'Until there is one, the fund is valued at the NAV of its last transaction.',
        }}
      />
      {editing && <NavPointSheet id={id} point={editing.point} onClose={() => setEditing(undefined)} />}
    </>
  );
}

function NavPointSheet({ id, point, onClose }: { id: string; point?: NavPoint; onClose: () => void }): ReactElement {
  const [add, update, remove] = [useAddNavPoints(), useUpdateNavPoint(), useDeleteNavPoint()];
  const form = useContractForm(navPointFields, point ?? { date: today(), nav: '' });

  async function save(typed: NavPoint, { was }: Edit<NavPoint>): Promise<void> {
    await saveConfirming<unknown>(({ confirmJump }) =>
      point
        ? update({ params: { id, date: point.date }, body: { ...typed, confirmJump }, was })
        : add({ params: { id }, body: { navs: [typed], confirmJump } }),
    );
    toast('NAV saved');
  }

  return (
    <FormSheet
      title={point ? 'Edit NAV' : 'New NAV'}
      form={form}
      record={point}
      submitLabel="Save NAV"
      onSubmit={save}
      remove={
        point && {
          label: 'Delete NAV',
          question: `Delete the NAV of ${formatDate(point.date)}?`,
          run: () => remove({ params: { id, date: point.date } }),
        }
      }
      onClose={onClose}
    >
      <DateField form={form} name="date" label="Date" max={today()} />
      <TextField form={form} name="nav" label="NAV" kind="decimal" />
    </FormSheet>
  );
}
