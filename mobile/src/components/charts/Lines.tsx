import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
// The package's root would bring in every kind of chart that victory has.
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { useColors } from '../../theme';
import { baseLook } from './data';
import type { ChartLayout } from './geometry/layout';
import type { BaseMotion } from './geometry/outline';
import { useFade } from './useFade';

/** Both lines, with the gap between them shaded: amber where the main line is ahead, coral where it is behind. */
export function Lines({ layout, motion }: { layout: ChartLayout; motion: BaseMotion }): ReactElement {
  const colors = useColors();
  const [fade, fadeDefinition] = useFade(0.07);
  const { vertices, scale } = layout;
  const { color, dashes } = baseLook(motion);
  const gap = (side: (line: number, base: number) => number): object[] =>
    vertices.map(({ day, line, base, isUnknown }) => ({
      _x: day,
      _y0: isUnknown ? null : base,
      _y1: side(line, base ?? line),
    }));

  return (
    <G>
      {fadeDefinition}
      <Area scale={scale} data={gap(Math.max)} style={{ fill: fade, stroke: 'none' }} />
      <Area scale={scale} data={gap(Math.min)} style={{ fill: colors.loss, fillOpacity: 0.15, stroke: 'none' }} />
      <Curve
        scale={scale}
        data={vertices.map(({ day, base }) => ({ _x: day, _y: base }))}
        style={{
          stroke: colors[color],
          strokeWidth: dashes ? 1.25 : 1.5,
          strokeDasharray: dashes,
          strokeLinejoin: 'round',
        }}
      />
      <Curve
        scale={scale}
        data={vertices.map(({ day, line, isUnknown }) => ({ _x: day, _y: isUnknown ? null : line }))}
        style={{ stroke: colors.chartLine, strokeWidth: 1.9, strokeLinejoin: 'round', strokeLinecap: 'round' }}
      />
    </G>
  );
}
