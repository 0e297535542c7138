import type { UnknownStretch } from '@shared/contracts/portfolio';
import { toDayNumber } from '@shared/dates';
import type { ReactElement } from 'react';
import { G, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useColors } from '../../theme';
import { type ChartLayout, HEADROOM } from './geometry/layout';

const LABEL_ROOM = 96;

/** Shades the days on which the main line is unknown. */
export function UnknownBands({
  stretches,
  layout,
}: {
  stretches: UnknownStretch[];
  layout: ChartLayout;
}): ReactElement {
  const colors = useColors();
  const { scale, plotBottom } = layout;
  return (
    <G>
      {stretches.map(({ from, to }) => {
        const x = scale.x(toDayNumber(from));
        const width = Math.max(1, scale.x(toDayNumber(to)) - x);
        return (
          <G key={from}>
            <Rect x={x} y={HEADROOM} width={width} height={plotBottom - HEADROOM} fill={colors.muted} opacity={0.1} />
            {width >= LABEL_ROOM && (
              <SvgText
                x={x + width / 2}
                y={(HEADROOM + plotBottom) / 2 - 6}
                textAnchor="middle"
                fill={colors.muted}
                fontSize={11}
                fontFamily={fonts.regular}
              >
                No NAV history
              </SvgText>
            )}
          </G>
        );
      })}
    </G>
  );
}
