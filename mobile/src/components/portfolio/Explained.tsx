import { type ReactElement, type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Sheet, Text, Touchable } from '../ui';
import type { Figure } from './figures/figure';

interface ExplainedProps {
  figure: Figure;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A figure that says how it was worked out when tapped. */
export function Explained({ figure, children, style }: ExplainedProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, text, color, explanation } = figure;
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
