import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { Row, Text } from '../ui';
import type { Mark, MarkKind, PlacedMark } from './geometry/marks';

const NAMES: Record<MarkKind, string> = { buy: 'Buy', sell: 'Sell', sip: 'SIP' };

/** Goes inside an `Svg`. */
export function MarkGlyph({ kind, x, y, isLarge }: PlacedMark): ReactElement {
  const { info, text, card } = useColors();
  const fill = kind === 'sell' ? text : info;
  if (!isLarge) return <Circle cx={x} cy={y} r={kind === 'sip' ? 2.75 : 3.25} fill={fill} stroke={card} />;
  const sign = `M${x - 3.5} ${y}h7${kind === 'buy' ? `M${x} ${y - 3.5}v7` : ''}`;
  return (
    <G>
      <Circle cx={x} cy={y} r={8.25} fill={fill} stroke={card} strokeWidth={1.5} />
      <Path d={sign} stroke={card} strokeWidth={1.75} strokeLinecap="round" />
    </G>
  );
}

export function MarkLegend({ marks }: { marks: readonly Mark[] }): ReactElement {
  const kinds = (['buy', 'sell', 'sip'] as const).filter((kind) => marks.some((mark) => mark.kind === kind));
  return (
    <Row aria-hidden wrap grow style={{ rowGap: 2 }}>
      {kinds.map((kind) => {
        const width = kind === 'sip' ? 8 : 18;
        return (
          <Row key={kind} gap="xs">
            <Svg width={width} height={18}>
              <MarkGlyph kind={kind} x={width / 2} y={9} isLarge={kind !== 'sip'} />
            </Svg>
            <Text variant="caption" color="muted">
              {NAMES[kind]}
            </Text>
          </Row>
        );
      })}
    </Row>
  );
}
