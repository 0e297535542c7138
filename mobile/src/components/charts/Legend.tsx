import type { ReactElement } from 'react';
import Svg, { Line } from 'react-native-svg';
import { type ColorName, useColors } from '../../theme';
import { Row, Text } from '../ui';
import { baseLook, type ChartData } from './data';
import { MOST_FONT_SCALE } from './scrubber';

export function Legend({ data: { legend, motion }, height }: { data: ChartData; height: number }): ReactElement {
  return (
    <Row aria-hidden gap="lg" style={{ height }}>
      <Key name={legend.line} color="chartLine" />
      <Key name={legend.base} {...baseLook(motion)} />
    </Row>
  );
}

function Key({ name, color, dashes }: { name: string; color: ColorName; dashes?: string }): ReactElement {
  const stroke = useColors()[color];
  return (
    <Row style={{ gap: 6, flexShrink: 1 }}>
      <Svg width={15} height={4}>
        <Line x1={0} x2={15} y1={2} y2={2} stroke={stroke} strokeWidth={dashes ? 1.5 : 2.5} strokeDasharray={dashes} />
      </Svg>
      <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={MOST_FONT_SCALE}>
        {name}
      </Text>
    </Row>
  );
}
