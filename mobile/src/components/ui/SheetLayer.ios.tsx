import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { Animated, Keyboard, StyleSheet, useAnimatedValue, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useIsPrivacyCoverShown } from '../../hooks/useIsPrivacyCoverShown';
import { useIsLocked } from '../../store/hooks';
import type { SheetLayerProps } from './SheetLayer';

const FADE_IN = { toValue: 1, duration: 180, useNativeDriver: true };

/**
 * A view over the window, in place of a `Modal`. UIKit refuses to present or dismiss a modal while another is moving,
 * so a sheet that follows another would never show, and two that close together would leave one blocking every touch.
 */
export function SheetLayer({ onClose, children }: SheetLayerProps): ReactElement {
  const isLocked = useIsLocked();
  const isHidden = useIsPrivacyCoverShown() || isLocked;
  const opacity = useAnimatedValue(0);
  useEffect(() => Animated.timing(opacity, FADE_IN).start(), [opacity]);
  // A keyboard that is already up would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    // Touches still bubble through React's tree, and must stop before the screen's own controls.
    <View style={styles.anchor} onStartShouldSetResponder={() => true}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
        <View
          collapsable={false}
          aria-hidden={isHidden}
          onAccessibilityEscape={onClose}
          style={[styles.fill, isHidden && styles.hidden]}
        >
          <Animated.View style={[styles.fill, { opacity }]}>{children}</Animated.View>
        </View>
      </FullWindowOverlay>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
