import type { ReactElement } from 'react';
import { Row, Text } from '../ui';
import { Explained } from './Explained';
import type { Figure } from './figures/figure';
import { ReturnPill } from './GainLine';

/** The one figure that answers a screen's question. */
export function HeadlineGain({ figure, percent = null }: { figure: Figure; percent?: string | null }): ReactElement {
  return (
    <Explained figure={figure} style={{ gap: 2 }}>
      <Text variant="label" color="muted">
        {figure.label}
      </Text>
      <Row wrap>
        <Text variant="figure" color={figure.color} tabular>
          {figure.text}
        </Text>
        <ReturnPill percent={percent} />
      </Row>
    </Explained>
  );
}
