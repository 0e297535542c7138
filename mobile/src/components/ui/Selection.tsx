import { groupDigits } from '@shared/format';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, SchemeContext, space } from '../../theme';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

export interface Selection<Item> {
  /** In the list's order. A ticked item that has left the list is not among them. */
  items: Item[];
  has: (item: Item) => boolean;
  toggle: (item: Item) => void;
  /** Ticks these and no others. */
  select: (items: readonly Item[]) => void;
}

export function useSelection<Item>(listed: readonly Item[], keyOf: (item: Item) => string): Selection<Item> {
  const [keys, setKeys] = useState<ReadonlySet<string>>(new Set());
  const has = (item: Item): boolean => keys.has(keyOf(item));
  return {
    items: listed.filter(has),
    has,
    toggle: (item) =>
      setKeys((earlier) => {
        const next = new Set(earlier);
        if (!next.delete(keyOf(item))) next.add(keyOf(item));
        return next;
      }),
    select: (items) => setKeys(new Set(items.map(keyOf))),
  };
}

interface SelectionBarProps {
  count: number;
  /** Follows the count, as a sum does. */
  detail?: string;
  onClear: () => void;
  /** The buttons that act on the selection. */
  children: ReactNode;
}

function Bar({ count, detail, onClear, children }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Selection" style={styles.bar}>
      <Row gap="md">
        <Text variant="strong" aria-live="polite">
          {`${groupDigits(count)} selected`}
          {detail && <Text color="muted" weight="regular" tabular>{`\u2002${detail}`}</Text>}
        </Text>
        <Button small variant="link" label="Clear" onPress={onClear} />
      </Row>
      <Row wrap style={styles.buttons}>
        {children}
      </Row>
    </View>
  );
}

/** Stands under a table while rows are ticked. Like the tab bar, it is dark in either theme. */
export function SelectionBar(props: SelectionBarProps): ReactElement | null {
  if (props.count === 0) return null;
  return (
    <SchemeContext value="dark">
      <Bar {...props} />
    </SchemeContext>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: 2,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  buttons: { rowGap: 0 },
}));
