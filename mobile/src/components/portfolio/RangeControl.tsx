import { type Performance, type Range, RANGES } from '@shared/contracts/portfolio';
import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/useMoney';
import { gainColor, Segmented } from '../ui';

interface RangeControlProps {
  performance: Performance;
  onChange: (range: Range) => void;
}

/** The four ranges, each with its gain. */
export function RangeControl({ performance, onChange }: RangeControlProps): ReactElement {
  const money = useMoney();
  const options = RANGES.map((range) => {
    const { gainInr } = performance.ranges[range];
    return {
      value: range,
      label: range,
      detail: money.short(gainInr, { signed: true }),
      detailColor: gainColor(gainInr),
    };
  });
  return <Segmented label="Range" options={options} value={performance.range} onChange={onChange} />;
}
