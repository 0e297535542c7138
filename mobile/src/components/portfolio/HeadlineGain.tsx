import type { ReactElement } from 'react';
import { Row, Text } from '../ui';
import { Explained } from './Explained';
import type { Metric } from './metrics/metric';
import { ReturnPill } from './GainLine';

/** The main metric at the top of a screen. */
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
