import { groupDigits } from '@shared/format';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../ui';

const STEP = 50;

interface FirstFewProps<Item> {
  items: readonly Item[];
  first: number;
  children: (shown: Item[]) => ReactNode;
}

/** The start of a list that may be thousands long, and a button for more. */
export function FirstFew<Item>({ items, first, children }: FirstFewProps<Item>): ReactElement {
  const [count, setCount] = useState(first);
  const left = items.length - count;
  return (
    <>
      {children(items.slice(0, count))}
      {left > 0 && (
        <Button
          small
          variant="link"
          label={left > STEP ? `Show ${STEP} more of ${groupDigits(left)}` : `Show ${left} more`}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </>
  );
}
