import type { ReactElement } from 'react';
import { Text } from '../ui';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="muted" style={{ paddingHorizontal: 2 }}>
      {children}
    </Text>
  );
}
