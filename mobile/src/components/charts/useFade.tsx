import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { useColors } from '../../theme';

/** The amber that fades downwards under a line: a fill, and its definition to put in the same `Svg`. */
export function useFade(lowestOpacity: number): [fill: string, definition: ReactElement] {
  const { amber } = useColors();
  // SVG ids are global to a page, and a gradient in a hidden screen paints nothing, so each needs its own id.
  const id = `fade${useId().replace(/\W/g, '')}`;
  const definition = (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={amber} stopOpacity={0.28} />
        <Stop offset="1" stopColor={amber} stopOpacity={lowestOpacity} />
      </LinearGradient>
    </Defs>
  );
  return [`url(#${id})`, definition];
}
