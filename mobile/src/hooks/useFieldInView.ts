import { type RefObject, useEffect } from 'react';
import { Keyboard, Platform, type ScrollView, TextInput } from 'react-native';

/** Room for the hint or error under a field. */
const MARGIN = 32;

/** Scrolls the field being typed in clear of the keyboard, which Android and browsers do by themselves. */
export function useFieldInView(scroller: RefObject<ScrollView | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const view = scroller.current?.getNativeScrollRef();
      if (!field || !view) return;
      view.measureInWindow((_x, viewTop, _width, viewHeight) =>
        field.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
          if (fieldTop + fieldHeight + MARGIN <= viewTop + viewHeight) return;
          // The position ignores the scroll offset. Measuring fails for a field outside this scroll view.
          field.measureLayout(view, (_x, y) =>
            scroller.current?.scrollTo({ y: y + fieldHeight + MARGIN - viewHeight }),
          );
        }),
      );
    });
    return () => subscription.remove();
  }, [scroller]);
}
