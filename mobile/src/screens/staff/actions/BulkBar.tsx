import { isOpen } from '@shared/actions';
import { type Action, type BoardView, type BulkCommand } from '@shared/contracts/actions';
import { totalOf } from '@shared/decimal';
import { formatCount, groupDigits } from '@shared/format';
import { isTradeOrder } from '@shared/orders';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Play from 'lucide-react-native/icons/play';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useBulkCommand } from '../../../api/actions';
import {
  Button,
  confirm,
  Divided,
  type IconType,
  ListRow,
  type Selection,
  SelectionBar,
  Sheet,
  Text,
  toast,
} from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useExport } from './useExport';

const COMMANDS: Record<BulkCommand, { label: string; icon: IconType; past: string }> = {
  claim: { label: 'Claim', icon: UserRoundCheck, past: 'claimed' },
  start: { label: 'Start', icon: Play, past: 'started' },
  done: { label: 'Done', icon: Check, past: 'marked done' },
};

/** Few enough that a busy server answers well before the request times out. */
const SENT_AT_ONCE = 40;

interface Report {
  past: string;
  changed: number;
  refused: { action: Action; message: string }[];
}

/** Says what completing them does, since that differs by order. */
function confirmDone(actions: readonly Action[]): Promise<boolean> {
  const count = (isSo: (action: Action) => unknown, one: string, many: string): string[] => {
    const { length } = actions.filter((action) => isOpen(action.actionStatus) && isSo(action));
    return length > 0 ? [formatCount(length, one, many)] : [];
  };
  const lines = [
    count(
      ({ matchedTrade }) => matchedTrade,
      'has its trade on record, which this confirms.',
      'have their trades on record, which this confirms.',
    ),
    count(
      ({ order, matchedTrade, executed }) => order && isTradeOrder(order.kind) && !matchedTrade && !executed,
      'has no trade yet, so its portfolio stays as it is until one arrives.',
      'have no trade yet, so their portfolios stay as they are until one arrives.',
    ),
    count(
      ({ order }) => order && !isTradeOrder(order.kind),
      'starts, changes or stops instalments.',
      'start, change or stop instalments.',
    ),
    count(({ waiting }) => waiting, 'is still waiting on its client.', 'are still waiting on their clients.'),
  ];
  return confirm({
    title: `Mark ${formatCount(actions.length, 'action')} done?`,
    message: [...lines.flat(), 'Each client will see that it is done.'].join('\n'),
    action: 'Mark done',
  });
}

function ReportSheet({ past, changed, refused, onClose }: Report & { onClose: () => void }): ReactElement {
  return (
    <Sheet
      title={`${formatCount(refused.length, 'action was', 'actions were')} not ${past}`}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      <Text color="muted">{`${groupDigits(changed)} ${past}. Any below that are still in the table stay ticked.`}</Text>
      <View>
        <Divided>
          {refused.map(({ action, message }) => (
            <ListRow key={action.id} title={`${action.clientName} · ${action.title}`} subtitle={message} />
          ))}
        </Divided>
      </View>
    </Sheet>
  );
}

export function BulkBar({ selection, view }: { selection: Selection<Action>; view: BoardView }): ReactElement {
  const { items } = selection;
  const money = useMoney();
  const send = useBulkCommand();
  const save = useExport(view);
  const [report, setReport] = useState<Report>();

  async function run(command: BulkCommand): Promise<void> {
    if (command === 'done' && !(await confirmDone(items))) return;
    const messages = new Map<string, string>();
    for (let start = 0; start < items.length; start += SENT_AT_ONCE) {
      const actions = items.slice(start, start + SENT_AT_ONCE).map(({ id, version }) => ({ id, version }));
      for (const { id, message } of (await send({ body: { command, actions } })).failures) messages.set(id, message);
    }
    const { past } = COMMANDS[command];
    const refused = items.filter(({ id }) => messages.has(id));
    const changed = items.length - refused.length;
    selection.select(refused);
    if (refused.length === 0) return toast(`${formatCount(changed, 'action')} ${past}`);
    setReport({ past, changed, refused: refused.map((action) => ({ action, message: messages.get(action.id)! })) });
  }

  const isToStart = items.some(({ actionStatus, matchedTrade }) => actionStatus === 'not_started' && !matchedTrade);
  const sum = totalOf(items.map(({ amountInr }) => amountInr));
  return (
    <>
      <SelectionBar count={items.length} detail={money.whole(sum)} onClear={() => selection.select([])}>
        {(['claim', 'start', 'done'] as const).map((command) => (
          <Button
            key={command}
            small
            needsNetwork
            variant={command === (isToStart ? 'start' : 'done') ? 'primary' : 'secondary'}
            icon={COMMANDS[command].icon}
            label={COMMANDS[command].label}
            onPress={() => run(command)}
          />
        ))}
        <Button small needsNetwork variant="secondary" icon={Download} label="Export" onPress={() => save(items)} />
      </SelectionBar>
      {report && <ReportSheet {...report} onClose={() => setReport(undefined)} />}
    </>
  );
}
