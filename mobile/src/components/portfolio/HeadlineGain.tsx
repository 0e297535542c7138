import type { ReactElement } from 'react';
import { Row, Text } from '../ui';
import { Explained } from './Explained';
import type { Metric } from './metrics/metric';
import { ReturnPill } from './GainLine';

/** The one figure that answers a screen's question. */
export function HeadlineGain({ metric, percent = null }: { metric: Metric; percent?: string | null }): ReactElement {
  return (
    <Explained metric={metric} style={{ gap: 2 }}>
      <Text variant="label" color="muted">
        {metric.label}
      </Text>
      <Row wrap>
        <Text variant="figure" color={metric.color} tabular>
          {metric.text}
        </Text>
        <ReturnPill percent={percent} />
      </Row>
    </Explained>
  );
}
