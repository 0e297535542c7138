import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  ActivityIndicator,
  FlatList,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import type { ListQuery } from '../../lib/query';
import { acceptPress } from '../../lib/secondTap';
import { makeStyles, radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { Checkbox } from './Checkbox';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Icon } from './Icon';
import { Slot } from './ListRow';
import { QueryState, shownData } from './QueryState';
import type { Selection } from './Selection';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Column<Item, SortKey extends string = never> {
  title: string;
  /** The least that it needs, at the usual size of text. */
  width: number;
  /** Its share of any width that is left over. */
  grow?: number;
  align?: 'right';
  /** Stands clear of a right-aligned column before it. */
  inset?: boolean;
  sortKey?: SortKey;
  cell: (item: Item) => ReactNode;
}

interface Sort<SortKey> {
  /** Undefined while the order is no column's. */
  key: SortKey | undefined;
  direction: 'asc' | 'desc';
  onSort: (key: SortKey) => void;
  /** Marks the other columns that can be sorted by, where their headings have room. */
  marksAll?: boolean;
}

interface TableProps<Data, Item, SortKey extends string> {
  /** What the table lists, for screen readers. */
  label: string;
  query: ListQuery<Data & { items: readonly Item[] }>;
  columns: readonly Column<Item, SortKey>[];
  keyOf: (item: Item) => string;
  /** Tells one row's checkbox from another's, for screen readers. */
  nameOf: (item: Item) => string;
  /** For a press anywhere on a row. The first column is its link, for a keyboard. */
  onOpen?: (item: Item) => void;
  selection?: Selection<Item>;
  sort?: Sort<SortKey>;
  empty: EmptyStateProps;
}

const CELL_PADDING = 6;
const ARIA_SORTS = { asc: 'ascending', desc: 'descending' } as const;

const useTextScale = (): number => Math.min(useWindowDimensions().fontScale, 2);

const sizeOf = (
  { width, grow = 0, align, inset }: Omit<Column<never>, 'cell' | 'sortKey'>,
  scale: number,
): ViewStyle => ({
  width: width * scale,
  flexGrow: grow,
  justifyContent: 'center',
  alignItems: align === 'right' ? 'flex-end' : 'stretch',
  paddingLeft: inset ? space.xl : CELL_PADDING,
  paddingRight: CELL_PADDING,
});

function Heading<Item, SortKey extends string>(props: {
  column: Column<Item, SortKey>;
  sort: Sort<SortKey> | undefined;
}): ReactElement {
  const { column, sort } = props;
  const { title, align, sortKey } = column;
  const styles = useStyles();
  const direction = sortKey && sort?.key === sortKey ? sort.direction : undefined;
  const words = (
    <Text
      variant="caption"
      weight={direction ? 'semibold' : 'medium'}
      color={direction ? 'text' : 'muted'}
      align={align}
    >
      {title}
    </Text>
  );
  return (
    <View role="columnheader" aria-sort={direction && ARIA_SORTS[direction]} style={sizeOf(column, useTextScale())}>
      {sort && sortKey ? (
        <Touchable repeatable onPress={() => sort.onSort(sortKey)} style={[styles.sorter, align && styles.right]}>
          {words}
          {direction && <Icon icon={direction === 'asc' ? ArrowUp : ArrowDown} size={13} color="text" />}
          {!direction && sort.marksAll && <Icon icon={ChevronsUpDown} size={13} />}
        </Touchable>
      ) : (
        words
      )}
    </View>
  );
}

function TableRow<Item, SortKey extends string>(
  props: Pick<TableProps<unknown, Item, SortKey>, 'columns' | 'nameOf' | 'onOpen' | 'selection'> & { item: Item },
): ReactElement {
  const { item, columns, nameOf, onOpen, selection } = props;
  const styles = useStyles();
  const scale = useTextScale();
  const isTicked = selection?.has(item) ?? false;
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={onOpen && ((event) => acceptPress(event, false) && onOpen(item))}
      style={({ pressed }) => [
        styles.row,
        !selection && styles.inset,
        isTicked && styles.ticked,
        pressed && onOpen && styles.pressed,
      ]}
    >
      {selection && (
        <View role="cell" style={styles.tick}>
          <Checkbox label={`Select ${nameOf(item)}`} checked={isTicked} onPress={() => selection.toggle(item)} />
        </View>
      )}
      {columns.map((column, index) => {
        const content = <Slot variant="caption">{column.cell(item)}</Slot>;
        return (
          <View key={column.title} role="cell" style={sizeOf(column, scale)}>
            {index === 0 && onOpen ? (
              <Touchable role="link" onPress={() => onOpen(item)} style={styles.link}>
                {content}
              </Touchable>
            ) : (
              content
            )}
          </View>
        );
      })}
    </Pressable>
  );
}

/**
 * Rows under a heading that stays in view. It loads the next page near the end, and scrolls sideways where its columns
 * don't fit. Give it a `key` made of its filters, so that a new filter starts at the top.
 */
export function Table<Data, Item, SortKey extends string = never>(
  props: TableProps<Data, Item, SortKey>,
): ReactElement {
  const { label, query, keyOf, sort, empty, ...rowProps } = props;
  const { columns, selection } = rowProps;
  const styles = useStyles();
  const { muted } = useColors();
  const [room, setRoom] = useState(0);
  const needed = columns.reduce((total, { width }) => total + width, 0) * useTextScale() + TOUCH_TARGET;
  const items = shownData(query)?.items ?? [];
  if (items.length === 0) return <QueryState query={query}>{() => <EmptyState {...empty} />}</QueryState>;

  const ticked = selection?.items.length ?? 0;
  return (
    <View style={styles.frame}>
      <ScrollView horizontal onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
        <View role="table" aria-label={label} style={{ width: Math.max(room, needed) }}>
          <View role="row" style={[styles.heading, !selection && styles.inset]}>
            {selection && (
              <View role="columnheader" aria-label="Selected" style={styles.tick}>
                <Checkbox
                  label="Select all"
                  checked={ticked > 0 && (ticked === items.length || 'mixed')}
                  onPress={() => selection.select(ticked > 0 ? [] : items)}
                />
              </View>
            )}
            {columns.map((column) => (
              <Heading key={column.title} column={column} sort={sort} />
            ))}
          </View>
          <FlatList
            role="rowgroup"
            data={items}
            extraData={rowProps}
            keyExtractor={keyOf}
            renderItem={({ item }) => <TableRow {...rowProps} item={item} />}
            initialNumToRender={20}
            windowSize={5}
            onEndReached={query.isFetching || query.error ? undefined : query.loadMore}
            onEndReachedThreshold={1}
          />
        </View>
      </ScrollView>
      {query.isLoadingMore && <ActivityIndicator aria-label="Loading more" color={muted} style={styles.more} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  // Its controls are as large to tap as any, and overlap the border to keep it low.
  heading: { minHeight: TOUCH_TARGET, marginVertical: -4, flexDirection: 'row', paddingRight: CELL_PADDING },
  row: {
    minHeight: TOUCH_TARGET + 1,
    flexDirection: 'row',
    paddingRight: CELL_PADDING,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    outlineWidth: 0,
  },
  inset: { paddingLeft: space.sm },
  ticked: { backgroundColor: colors.accentTint },
  pressed: { backgroundColor: colors.well },
  tick: { marginRight: -CELL_PADDING, justifyContent: 'center' },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center', outlineOffset: -2 },
  sorter: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    outlineOffset: -6,
  },
  right: { justifyContent: 'flex-end' },
  more: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
}));
