import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSignal } from '../../lib/signal';
import { FINGER_REACH, type ScrubSurfaceProps } from './scrubber';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const HOLD_MS = 150;

/** A sideways drag, or a finger at rest, reads the chart. A drag that starts up or down scrolls the page. */
export function ScrubSurface({ scrubber, children }: ScrubSurfaceProps): ReactElement {
  const index = useSignal(scrubber.index) ?? scrubber.lastIndex;
  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }): void => scrubber.pointAt(x, FINGER_REACH);
    const pan = (): ReturnType<typeof Gesture.Pan> =>
      Gesture.Pan().runOnJS(true).onStart(follow).onUpdate(follow).onEnd(scrubber.rest);
    return Gesture.Race(pan().activeOffsetX([-6, 6]).failOffsetY([-8, 8]), pan().activateAfterLongPress(HOLD_MS));
  }, [scrubber]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={scrubber.data.summary}
        aria-valuetext={scrubber.describe(index)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          scrubber.moveTo(index + scrubber.stride * (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        {children}
      </View>
    </GestureDetector>
  );
}
