import { ACTION_LABELS, type ActionStatus, isOpen } from '@shared/actions';
import type { Action, BoardFilter } from '@shared/contracts/actions';
import { formatTime } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useActionSummary } from '../../../api/actions';
import { ACTION_POLLING } from '../../../api/polling';
import { ActionCard } from '../../../components/actions/ActionCard';
import { ActionFilters } from '../../../components/actions/ActionFilters';
import { OpenTotal } from '../../../components/actions/OpenTotal';
import { Lanes } from '../../../components/actions/Lanes';
import { ACTION_ICONS, ACTION_TONES } from '../../../components/recommendations/actionStatus';
import { ListScreen, Row, Screen, SearchField, Segmented, Stack, Text } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';
import { useIsWide } from '../../../theme';
import { RegisterButton } from '../recommendations/RegisterButton';
import { useActionCommands } from './useActionCommands';
import { useLanes } from './useLanes';

const TITLE = 'Action board';

export function ActionsScreen(): ReactElement {
  const nav = useNav();
  const money = useMoney();
  const isWide = useIsWide();
  const actionCommands = useActionCommands();
  const [filter, setFilter] = useState<BoardFilter>('all');
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState<ActionStatus>('not_started');
  const summary = useActionSummary({}, ACTION_POLLING);
  const lanes = useLanes({ filter, q: useDebounced(typed.trim()), summary: summary.data });
  const lane = lanes[shown];

  const subtitle = <OpenTotal open={summary.data?.open} />;
  const search = <SearchField label="Search client or instrument" value={typed} onChange={setTyped} />;
  const filters = <ActionFilters summary={summary.data} value={filter} onChange={setFilter} />;
  const renderCard = (action: Action): ReactElement => (
    <ActionCard
      action={action}
      next={action.actionStatus === 'done' ? undefined : actionCommands.listMoveCommands(action)[0]}
      onRecord={
        action.actionStatus === 'done' && action.amountInr !== null
          ? actionCommands.getRecordCommand(action)?.run
          : undefined
      }
      onOpen={() => nav.go('Action', { id: action.id })}
      onMenu={() => actionCommands.openMenu(action)}
      onResend={() => actionCommands.resend(action)}
    />
  );

  const board = isWide ? (
    <Screen
      title={TITLE}
      subtitle={subtitle}
      width="full"
      scroll={false}
      query={summary}
      right={
        <Row>
          <View style={{ width: 264 }}>{search}</View>
          <RegisterButton />
        </Row>
      }
      header={
        <Row wrap gap="lg" style={{ rowGap: 0 }}>
          {filters}
          <Text variant="caption" color="muted" align="right">
            Age counts from the client’s approval{summary.loadedAt && ` · Updated ${formatTime(summary.loadedAt)}`}
          </Text>
        </Row>
      }
    >
      <Lanes lanes={Object.values(lanes)} renderCard={renderCard} />
    </Screen>
  ) : (
    <ListScreen
      title={TITLE}
      right={<RegisterButton />}
      layout="cards"
      query={lane.cards}
      sections={(items) => [
        {
          title: isOpen(shown) ? 'Oldest first' : 'Latest first',
          detail: lane.amountInr && money.rupees(lane.amountInr),
          items,
        },
      ]}
      renderItem={renderCard}
      empty={{
        icon: ACTION_ICONS[shown],
        tone: ACTION_TONES[shown],
        title: `Nothing under ${ACTION_LABELS[shown]}`,
        message: lane.emptyText,
      }}
      header={
        <Stack gap="sm">
          {subtitle}
          {search}
          {filters}
          <Segmented
            label="Lane"
            value={shown}
            onChange={setShown}
            options={Object.values(lanes).map(({ status, count = '–' }) => ({
              value: status,
              label: ACTION_LABELS[status],
              detail: count,
            }))}
          />
        </Stack>
      }
    />
  );

  return (
    <>
      {board}
      {actionCommands.sheet}
    </>
  );
}
