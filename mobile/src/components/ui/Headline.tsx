import type { ReactElement } from 'react';
import { Text } from './Text';

const LONG_FROM = 60;

/** The name of the record that a screen is about. A long one is set smaller, so that it doesn't fill a phone. */
export function Headline({ children }: { children: string }): ReactElement {
  const variant = children.length < LONG_FROM ? 'heading' : 'subheading';
  return (
    <Text role="heading" aria-level={2} variant={variant} weight="bold" selectable>
      {children}
    </Text>
  );
}
