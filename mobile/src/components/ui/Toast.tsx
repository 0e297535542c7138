import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useSignal } from '../../lib/signal';
import { currentToast, type ToastMessage } from '../../lib/toast';
import { PALETTES, radius, SchemeContext, space } from '../../theme';
import { Button, IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const SUCCESS_MS = 3500;
const ERROR_MS = 12_000;
/** Clears the tab bar and a screen's footer. */
const LIFT = 108;

const dismiss = (): void => currentToast.set(null);

export function Toast(): ReactElement {
  const message = useSignal(currentToast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(dismiss, message.isError ? ERROR_MS : SUCCESS_MS);
    return () => clearTimeout(timer);
  }, [message]);

  // A browser reads out only what appears in a live region that was already there.
  return (
    <View
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.lane, { bottom: keyboardHeight + insets.bottom + LIFT }]}
    >
      {message && <ToastCard {...message} />}
    </View>
  );
}

function ToastCard({ text, isError, retry }: ToastMessage): ReactElement {
  const tryAgain = (): void => {
    dismiss();
    retry?.();
  };
  return (
    <SchemeContext value="dark">
      <View role={isError ? 'alert' : 'status'} style={[styles.toast, !isError && styles.passive]}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'loss' : 'gain'} />
        <Text weight="medium" style={styles.words}>
          {text}
        </Text>
        {retry && <Button variant="link" label="Retry" onPress={tryAgain} />}
        {isError && <IconButton icon={X} label="Dismiss" onPress={dismiss} />}
      </View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: PALETTES.dark.hairline,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.3)',
  },
  passive: { pointerEvents: 'none' },
  words: { maxWidth: 420, paddingVertical: 14, paddingHorizontal: 10 },
});
