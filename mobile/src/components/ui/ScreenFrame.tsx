import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSystemBack } from '../../hooks/useSystemBack';
import type { Query } from '../../lib/query';
import { useCoverTabBar } from '../../routing/tabBarCover';
import { useWayBack } from '../../routing/useWayBack';
import { useIsLocked } from '../../store/hooks';
import { makeStyles, READABLE_WIDTH, space, useColors, useIsWide } from '../../theme';
import { BackBar, type HeaderProps, LargeTitle, ScrolledBar } from './ScreenHeader';
import { StaleBanner } from './StaleBanner';

export interface FrameProps extends HeaderProps {
  /** Above the content in every state: a search field, segments, filters. */
  header?: ReactNode;
  /** Once a large title has scrolled away, a bar takes its place, with these controls at its right. */
  rightWhenScrolled?: ReactNode;
  /** Stays at the bottom. On a screen opened from another, it takes the tab bar's place. */
  footer?: ReactNode;
  /** How far content spreads on a wide screen: a readable column, two columns' worth, or all of it. */
  width?: 'readable' | 'wide' | 'full';
  /** Has Cancel in place of the way back. */
  isForm?: boolean;
}

interface Parts {
  /** The large title, if the screen has one, and the header. */
  top: ReactNode;
  scrollProps: Pick<
    ScrollViewProps,
    | 'contentContainerStyle'
    | 'refreshControl'
    | 'keyboardShouldPersistTaps'
    | 'tabIndex'
    | 'style'
    | 'onScroll'
    | 'scrollEventThrottle'
  >;
}

// Without a tab stop, a screen that has no controls could not be scrolled from a keyboard.
const KEYBOARD_SCROLLING = Platform.select({ web: { tabIndex: 0, style: { outlineOffset: -2 } } as const });

/** How far a large title and the row under it reach. */
const HEADER_HEIGHT = 88;

const MAX_WIDTHS = { readable: READABLE_WIDTH, wide: 1120, full: undefined };

/** What `Screen` and `ListScreen` share: everything around the scrolling content. */
export function ScreenFrame(
  props: FrameProps & { query?: Query<unknown>; children: (parts: Parts) => ReactNode },
): ReactElement {
  const {
    title,
    subtitle,
    right,
    rightWhenScrolled,
    header,
    footer,
    width = 'readable',
    isForm,
    query,
    children,
  } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const back = useWayBack({ isForm });
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const refreshControl = useRefreshControl(query);
  const coversTabBar = Boolean(footer && back?.isInStack);
  useCoverTabBar(coversTabBar);
  useSystemBack(isFocused && !isLocked && back?.go);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const [isScrolled, setIsScrolled] = useState(false);
  const watchesScroll = Boolean(rightWhenScrolled) && !back;
  const hasBar = watchesScroll && isScrolled;
  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    setIsScrolled(nativeEvent.contentOffset.y > HEADER_HEIGHT);

  const column = [styles.column, isWide && styles.wideColumn, { maxWidth: MAX_WIDTHS[width] }];
  const bottomInset = coversTabBar || isWide ? insets.bottom : 0;
  const contentContainerStyle = [
    column,
    {
      paddingTop: isWide ? space.xl : back ? space.lg : Math.max(space.xs, space.md - insets.top),
      paddingBottom: space.xl + (footer ? 0 : bottomInset),
    },
  ];
  const top = (!back || Boolean(header)) && (
    <View style={styles.top}>
      {!back && <LargeTitle title={title} subtitle={subtitle} right={!hasBar && right} />}
      {header}
    </View>
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right },
      ]}
    >
      {back && <BackBar title={title} right={right} back={back} isForm={isForm} />}
      <StaleBanner />
      {hasBar && (
        <ScrolledBar title={title} style={column}>
          {rightWhenScrolled}
        </ScrolledBar>
      )}
      {children({
        top,
        scrollProps: {
          contentContainerStyle,
          refreshControl,
          keyboardShouldPersistTaps: 'handled',
          ...KEYBOARD_SCROLLING,
          ...(watchesScroll && { onScroll, scrollEventThrottle: 50 }),
        },
      })}
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: bottomInset + space.md }]}>
          <View style={[column, styles.footerColumn]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function useRefreshControl(query: Query<unknown> | undefined): ScrollViewProps['refreshControl'] {
  const [isPulled, setIsPulled] = useState(false);
  const { muted } = useColors();
  if (!query || Platform.OS === 'web') return undefined;
  const refresh = (): void => {
    setIsPulled(true);
    void query.refetch().finally(() => setIsPulled(false));
  };
  return <RefreshControl refreshing={isPulled} onRefresh={refresh} tintColor={muted} />;
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flexGrow: 1, width: '100%', alignSelf: 'center', paddingHorizontal: space.lg },
  wideColumn: { paddingHorizontal: space.xl },
  top: { gap: space.md, paddingBottom: space.md },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  footerColumn: { gap: space.sm },
}));
