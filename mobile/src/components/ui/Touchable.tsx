import { type KeyboardEvent, type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { moveWithArrows } from '../../lib/arrowKeys';
import { forgetControlPlaces, hasJustMoved, trackControl } from '../../lib/movedControls';
import { acceptPress } from '../../lib/secondTap';
import { toast } from '../../lib/toast';
import { useIsOnline } from '../../store/hooks';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children' | 'disabled'> {
  /** If it returns a promise, the control is busy until that settles, and a failure becomes a toast. */
  onPress?: () => unknown;
  disabled?: boolean;
  /** Disables the control while offline, as everything that writes must be. */
  needsNetwork?: boolean;
  /** Harmless to tap again at once, as Back and a tab are. Any other control's spot ignores a second tap. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((state: { isBusy: boolean }) => ReactNode);
}

/** What every control is built on: a role, pressed and disabled looks, and the keyboard. */
export function Touchable({
  onPress,
  disabled,
  needsNetwork,
  role = 'button',
  repeatable = role === 'tab',
  style,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const [run, isBusy] = useAsyncPress(() => {
    forgetControlPlaces();
    return onPress?.();
  });
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled || (needsNetwork && !isOnline));
  // Android writes "busy" into a control's label, and takes it out only for an explicit false and another label.
  const canReportBusy = Platform.OS !== 'android' || rest['aria-label'] !== undefined;

  const control = useRef<View>(null);
  useLayoutEffect(() => (control.current ? trackControl(control.current) : undefined), []);

  function press(event: GestureResponderEvent): void {
    if (hasJustMoved(control.current)) toast('The screen has just changed. Check it, and tap again.');
    else if (acceptPress(event, repeatable)) run();
  }

  // react-native-web presses on Space only for buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    moveWithArrows(event);
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    run();
  };

  return (
    <Pressable
      ref={control}
      role={role}
      aria-busy={canReportBusy && isBusy}
      disabled={isDisabled}
      onPress={press}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      {typeof children === 'function' ? children({ isBusy }) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.55 } });
