import { type Performance, type Range, RANGES } from '@shared/contracts/portfolio';
import { NO_FIGURE } from '@shared/format';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { CRORE } from '@shared/charts/value-axis';
import { gainColor, Segmented } from '../ui';

interface RangeControlProps {
  performance: Performance;
  onChange: (range: Range) => void;
}

export const offeredRangeOf = ({ range }: Performance): Range => RANGES.find((offered) => offered === range) ?? 'All';

/** The four ranges, each with its gain. */
export function RangeControl({ performance, onChange }: RangeControlProps): ReactElement {
  const money = useMoney();
  const isNarrow = useWindowDimensions().width < 360;
  // Four segments on a small phone have no room for the decimals of tens of crores.
  const write = (gain: string): string =>
    isNarrow && Math.abs(Number(gain)) >= 10 * CRORE
      ? money.short(String(Math.round(Number(gain) / CRORE) * CRORE), { signed: true, trim: true })
      : money.short(gain, { signed: true });
  const options = RANGES.map((range) => {
    const { gainInr } = performance.ranges[range];
    return {
      value: range,
      label: range,
      detail: gainInr === null ? NO_FIGURE : write(gainInr),
      detailColor: gainColor(gainInr),
    };
  });
  return <Segmented label="Range" options={options} value={offeredRangeOf(performance)} onChange={onChange} />;
}
