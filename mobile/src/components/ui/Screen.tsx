import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useFieldInView } from '../../hooks/useFieldInView';
import type { Query } from '../../lib/query';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryState, shownData } from './QueryState';
import { type FrameProps, ScreenFrame } from './ScreenFrame';
import { Stack } from './Stack';

interface ScreenProps<T> extends Omit<FrameProps, 'footer'> {
  query?: Query<T>;
  /** With a query, a function of its data. */
  children?: ReactNode | ((data: T) => ReactNode);
  footer?: ReactNode | ((data: T) => ReactNode);
  /** What to show in place of the content, for data with nothing in it. */
  empty?: (data: T) => EmptyStateProps | false | undefined;
  /** False where the content fills the screen and scrolls by itself. */
  scroll?: boolean;
}

/** Every screen: its title or way back, and its loading, empty, failed and offline states. */
export function Screen<T>({ query, children, footer, empty, scroll = true, ...frame }: ScreenProps<T>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  useFieldInView(scroller);

  const data = query && shownData(query);
  const resolve = (part: ScreenProps<T>['children']): ReactNode =>
    typeof part === 'function' ? data !== undefined && part(data) : part;
  const loaded = (response: T): ReactNode => {
    const nothing = empty?.(response);
    return nothing ? <EmptyState {...nothing} /> : resolve(children);
  };
  const content = (
    <Stack grow={!scroll}>{query ? <QueryState query={query}>{loaded}</QueryState> : resolve(children)}</Stack>
  );

  return (
    <ScreenFrame {...frame} query={query} footer={resolve(footer)}>
      {({ top, scrollProps }) =>
        scroll ? (
          <ScrollView ref={scroller} {...scrollProps}>
            {top}
            {content}
          </ScrollView>
        ) : (
          <View style={[scrollProps.contentContainerStyle, { flex: 1 }]}>
            {top}
            {content}
          </View>
        )
      }
    </ScreenFrame>
  );
}

interface LoadedProps<T> {
  title: string;
  query: Query<T>;
  children: (data: T) => ReactElement;
}

/** Shows the loading and error states until the record is loaded, for a screen such as an edit form. */
export function Loaded<T>({ title, query, children }: LoadedProps<T>): ReactElement {
  const data = shownData(query);
  return data === undefined ? <Screen title={title} query={query} /> : children(data);
}
