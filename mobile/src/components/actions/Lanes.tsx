import { ACTION_LABELS, type ActionStatus } from '@shared/actions';
import type { Action, actionRoutes } from '@shared/contracts/actions';
import type { ResponseOf } from '@shared/contracts/route';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, FlatList, ScrollView, View } from 'react-native';
import type { ListQuery } from '../../lib/query';
import { makeStyles, radius, space, TONES, useColors } from '../../theme';
import { Icon, Money, QueryState, Row, Text } from '../ui';
import { ACTION_ICONS, ACTION_TONES } from '../recommendations/actionStatus';

export interface Lane {
  status: ActionStatus;
  cards: ListQuery<ResponseOf<typeof actionRoutes.list>>;
  count?: string;
  amountInr?: string;
  emptyText: string;
}

type RenderCard = (action: Action) => ReactElement;

function LaneColumn({ lane, renderCard }: { lane: Lane; renderCard: RenderCard }): ReactElement {
  const { status, cards, count, amountInr, emptyText } = lane;
  const styles = useStyles();
  const { muted } = useColors();
  return (
    <View role="region" aria-label={ACTION_LABELS[status]} style={styles.lane}>
      <Row wrap style={styles.header}>
        <Icon icon={ACTION_ICONS[status]} size={16} color={TONES[ACTION_TONES[status]].ink} />
        <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
          {ACTION_LABELS[status]}
          <Text color="muted" weight="regular" tabular>{`\u2002${count ?? ''}`}</Text>
        </Text>
        {amountInr !== undefined && <Money short variant="caption" color="muted" amount={amountInr} />}
      </Row>
      <FlatList
        data={cards.data?.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderCard(item)}
        contentContainerStyle={styles.cards}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={cards.isFetching || cards.error ? undefined : cards.loadMore}
        onEndReachedThreshold={1}
        ListFooterComponent={cards.isLoadingMore ? <ActivityIndicator aria-label="Loading more" color={muted} /> : null}
        ListEmptyComponent={
          <View>
            <QueryState query={cards}>
              {() => (
                <Text variant="caption" color="muted" align="center" style={styles.empty}>
                  {emptyText}
                </Text>
              )}
            </QueryState>
          </View>
        }
      />
    </View>
  );
}

/** Below this the lanes scroll sideways, since narrower cards would be hard to read. */
const LEAST_WIDTH = 740;
const ROOMY_FROM = 960;

export function Lanes({ lanes, renderCard }: { lanes: readonly Lane[]; renderCard: RenderCard }): ReactElement {
  const [room, setRoom] = useState(0);
  return (
    <ScrollView horizontal style={{ flex: 1 }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <Row gap={room < ROOMY_FROM ? 'sm' : 'md'} align="stretch" style={{ width: Math.max(room, LEAST_WIDTH) }}>
        {lanes.map((lane) => (
          <LaneColumn key={lane.status} lane={lane} renderCard={renderCard} />
        ))}
      </Row>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  lane: { flex: 1, borderRadius: radius.card, backgroundColor: colors.well, overflow: 'hidden' },
  header: { columnGap: 5, rowGap: 0, paddingTop: space.md, paddingHorizontal: 10, paddingBottom: 10 },
  title: { flexGrow: 1 },
  cards: { gap: space.sm, padding: space.sm, paddingTop: 0 },
  empty: { paddingVertical: space.xl, paddingHorizontal: space.md },
}));
