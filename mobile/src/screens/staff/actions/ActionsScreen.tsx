import { ACTION_LABELS, ACTION_STATUSES, isOpen } from '@shared/actions';
import type { Action, BoardSummary } from '@shared/contracts/actions';
import { formatCount, formatTime } from '@shared/format';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import Table2 from 'lucide-react-native/icons/table-2';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useActionSummary } from '../../../api/actions';
import { ACTION_POLLING } from '../../../api/polling';
import { ActionCard } from '../../../components/actions/ActionCard';
import { Lanes } from '../../../components/actions/Lanes';
import { OpenTotal } from '../../../components/actions/OpenTotal';
import { ACTION_ICONS, ACTION_TONES } from '../../../components/recommendations/actionStatus';
import { IconButton, ListScreen, Row, Screen, SearchField, Segmented, Stack, Text } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';
import { usePreference } from '../../../store/hooks';
import { space, useIsWide } from '../../../theme';
import { BoardFilters, totalIn } from './BoardFilters';
import { BoardTable } from './BoardTable';
import { useActionCommands } from './useActionCommands';
import { type Board, type BoardParams, toTableView, useBoardView } from './useBoardView';
import { useExport } from './useExport';
import { useLanes } from './useLanes';

const TITLE = 'Action board';

const LAYOUTS = [
  { value: 'lanes', label: 'Lanes', icon: Columns3 },
  { value: 'table', label: 'Table', icon: Table2 },
] as const;

/** The open actions or, where the table shows others, those. */
function Subtitle({ summary, table }: { summary: BoardSummary | undefined; table: Board | undefined }): ReactElement {
  const money = useMoney();
  if (!summary || !table || (table.status === 'open' && !table.filter)) return <OpenTotal open={summary?.open} />;
  const { count, amountInr } = totalIn(summary, table.status, table.filter);
  return (
    <Text color="muted">
      <Text weight="semibold" color="text">
        {formatCount(count, 'action')}
      </Text>
      {` · ${money.short(amountInr)}`}
    </Text>
  );
}

export function ActionsScreen(params: BoardParams): ReactElement {
  const nav = useNav();
  const money = useMoney();
  const isWide = useIsWide();
  const commands = useActionCommands();
  const [lastLayout, rememberLayout] = usePreference('boardLayout');
  const isTable = isWide && (params.layout ?? lastLayout) === 'table';

  const [typed, setTyped] = useState(params.q ?? '');
  const q = useDebounced(typed.trim());
  const board = useBoardView(params, q);
  const putInUrl = useEffectEvent(
    (words: string) => words !== (params.q ?? '') && board.change({ q: words || undefined }),
  );
  useEffect(() => void putInUrl(q), [q, params.q]);

  const summary = useActionSummary({ query: board.scope }, { ...ACTION_POLLING, keepPrevious: true });
  const lanes = useLanes({ board, summary: summary.data, isShown: !isTable });
  const lane = lanes[ACTION_STATUSES.find((status) => status === board.status) ?? 'not_started'];
  const laneView = { ...board.scope, filter: board.filter, actionStatus: isWide ? undefined : lane.status };
  const view = isTable ? toTableView(board) : laneView;
  const viewKey = JSON.stringify(view);
  const save = useExport(view);

  const subtitle = <Subtitle summary={summary.data} table={isTable ? board : undefined} />;
  const search = <SearchField label="Search client, fund, folio or reference" value={typed} onChange={setTyped} />;
  const filters = <BoardFilters board={board} summary={summary.data} hasStatus={isTable} />;
  const exportButton = <IconButton needsNetwork icon={Download} label="Export what is shown" onPress={() => save()} />;
  const renderCard = (action: Action): ReactElement => (
    <ActionCard
      action={action}
      next={action.actionStatus === 'done' ? undefined : commands.getMainCommand(action)}
      onRecord={
        action.actionStatus === 'done' && (action.order ?? action.amountInr) !== null
          ? commands.getMainCommand(action)?.run
          : undefined
      }
      onOpen={() => nav.go('Action', { id: action.id })}
      onMenu={() => commands.openMenu(action)}
      onResend={() => commands.resend(action)}
    />
  );

  function chooseLayout(layout: 'lanes' | 'table'): void {
    rememberLayout(layout);
    board.change({ layout });
  }

  const screen = isWide ? (
    <Screen
      title={TITLE}
      subtitle={subtitle}
      width="full"
      scroll={false}
      right={
        <Row wrap>
          <View style={{ width: 352 }}>{search}</View>
          <View style={{ width: 184 }}>
            <Segmented label="Layout" options={LAYOUTS} value={isTable ? 'table' : 'lanes'} onChange={chooseLayout} />
          </View>
          {exportButton}
        </Row>
      }
      header={
        <Row wrap style={{ rowGap: 0, marginTop: -space.xs }}>
          {filters}
          {summary.loadedAt !== undefined && (
            <Text variant="caption" color="muted" align="right" numberOfLines={1} style={{ flex: 1 }}>
              {`Updated ${formatTime(summary.loadedAt)}`}
            </Text>
          )}
        </Row>
      }
    >
      {isTable ? (
        <BoardTable key={viewKey} board={board} commands={commands} />
      ) : (
        <Lanes key={viewKey} lanes={Object.values(lanes)} renderCard={renderCard} />
      )}
    </Screen>
  ) : (
    <ListScreen
      title={TITLE}
      right={exportButton}
      layout="cards"
      query={lane.cards}
      sections={(items) => [
        {
          title: isOpen(lane.status) ? 'Oldest first' : 'Latest first',
          detail: lane.amountInr && money.rupees(lane.amountInr),
          items,
        },
      ]}
      renderItem={renderCard}
      empty={{
        icon: ACTION_ICONS[lane.status],
        tone: ACTION_TONES[lane.status],
        title: `Nothing under ${ACTION_LABELS[lane.status]}`,
        message: lane.emptyText,
      }}
      header={
        <Stack gap="sm">
          {subtitle}
          {search}
          <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
            <Row>{filters}</Row>
          </ScrollView>
          <Segmented
            label="Lane"
            value={lane.status}
            onChange={(actionStatus) => board.change({ actionStatus })}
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
      {screen}
      {commands.sheet}
    </>
  );
}
