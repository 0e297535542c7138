import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import type { ListQuery } from '../../lib/query';
import { space, useColors } from '../../theme';
import { Divider, useCardStyles } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryState, shownData } from './QueryState';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { SectionHeader } from './Section';

export interface ListSection<Item> {
  title?: string;
  detail?: ReactNode;
  items: readonly Item[];
}

interface ListScreenProps<Data, Item> extends FrameProps {
  query: ListQuery<Data & { items: readonly Item[] }>;
  renderItem: (item: Item) => ReactNode;
  /** The item's `id`, unless this says otherwise. */
  keyOf?: (item: Item) => string;
  /** Groups, filters or orders the items loaded so far. Empty sections are left out. */
  sections?: (items: readonly Item[]) => ListSection<Item>[];
  empty: EmptyStateProps;
  /** Follows the last item, as a footnote does. */
  below?: ReactNode;
  /** `rows` share one card in each section; `cards` are drawn as they are, with gaps. */
  layout?: 'rows' | 'cards';
}

interface Line<Item> {
  item: Item;
  section: ListSection<Item>;
  isFirst: boolean;
  isLast: boolean;
}

function linesOf<Item>(section: ListSection<Item>): Line<Item>[] {
  const last = section.items.length - 1;
  return section.items.map((item, index) => ({ item, section, isFirst: index === 0, isLast: index === last }));
}

/** A screen that is one long list. It draws only what is near the view, and loads the next page near the end. */
export function ListScreen<Data, Item>(props: ListScreenProps<Data, Item>): ReactElement {
  const { query, renderItem, keyOf, sections, empty, below, layout = 'rows', ...frame } = props;
  const list = useRef<FlatList<Line<Item>>>(null);
  const { muted } = useColors();
  useScrollToTop(list);

  const items = shownData(query)?.items ?? [];
  const lines = (sections?.(items) ?? [{ items }]).flatMap(linesOf);

  return (
    <ScreenFrame {...frame} query={query}>
      {({ top, scrollProps }) => (
        <FlatList
          ref={list}
          {...scrollProps}
          data={lines}
          initialNumToRender={20}
          keyExtractor={({ item }) => keyOf?.(item) ?? (item as { id: string }).id}
          renderItem={({ item: line }) => (
            <ListLine line={line} layout={layout}>
              {renderItem(line.item)}
            </ListLine>
          )}
          ListHeaderComponent={<>{top}</>}
          ListEmptyComponent={
            <View>
              <QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>
            </View>
          }
          ListFooterComponent={
            query.isLoadingMore ? <ActivityIndicator aria-label="Loading more" color={muted} /> : <>{below}</>
          }
          onEndReached={query.isFetching || query.error ? undefined : query.loadMore}
          onEndReachedThreshold={1}
        />
      )}
    </ScreenFrame>
  );
}

function ListLine(props: { line: Line<unknown>; layout: 'rows' | 'cards'; children: ReactNode }): ReactElement {
  const { line, layout, children } = props;
  const { section, isFirst, isLast } = line;
  const card = useCardStyles();
  const inCard = [card.card, card.rows, !isFirst && styles.openTop, !isLast && styles.openBottom];
  return (
    <View style={[styles.line, (isLast || layout === 'cards') && styles.spaced]}>
      {isFirst && section.title !== undefined && <SectionHeader title={section.title} detail={section.detail} />}
      <View style={layout === 'rows' && inCard}>
        {layout === 'rows' && !isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  spaced: { paddingBottom: space.md },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
