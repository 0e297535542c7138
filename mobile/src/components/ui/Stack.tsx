import type { ReactElement } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };
const WRAP = { flexWrap: 'wrap', maxWidth: '100%' } as const;

/** Children one below another. */
export function Stack({ gap = 'md', align, justify, grow, style, ...rest }: StackProps): ReactElement {
  // On the web an inline `gap` would beat a style sheet's `rowGap`, so both directions are settled here.
  const { gap: both = gap === 'none' ? 0 : space[gap], rowGap = both, columnGap = both } = StyleSheet.flatten([style]);
  return (
    <View
      {...rest}
      style={[{ alignItems: align, justifyContent: justify }, grow && GROW, style, { rowGap, columnGap }]}
    />
  );
}

/** Children side by side. */
export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack gap="sm" align="center" {...rest} style={[{ flexDirection: 'row' }, wrap && WRAP, style]} />;
}
