import { type ReactElement, type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Sheet, Text, Touchable } from '../ui';
import type { Metric } from './metrics/metric';

interface ExplainedProps {
  metric: Metric;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A metric that shows how it was calculated when tapped. */
export function Explained({ metric, children, style }: ExplainedProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, text, color, explanation } = metric;
  return (
    <>
      <Touchable accessibilityHint="Explains this figure" onPress={() => setIsOpen(true)} style={style}>
        {children}
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Text variant="figure" color={color} tabular>
          {text}
        </Text>
        <Text variant="prose">{explanation.trim()}</Text>
      </Sheet>
    </>
  );
}
