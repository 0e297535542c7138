import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { FINGER_REACH, type ScrubSurfaceProps, strideOf } from './scrub';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A sideways drag or a tap reads the chart. A drag that starts up or down is left to the page, which scrolls. */
export function ScrubSurface(props: ScrubSurfaceProps): ReactElement {
  const { children, label, valueText, index, lastIndex, onPoint, onIndex } = props;
  const follow = ({ x }: { x: number }): void => onPoint(x, FINGER_REACH);
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-8, 8]).onStart(follow).onUpdate(follow);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(8).onStart(follow);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onIndex(index + strideOf(lastIndex) * (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
      >
        {children}
      </View>
    </GestureDetector>
  );
}
