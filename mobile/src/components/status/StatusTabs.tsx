import type { ReactElement } from 'react';
import { optionsOf } from '../forms';
import { Segmented } from '../ui';

interface StatusTabsProps<Status extends string> {
  labels: Record<Status, string>;
  counts: Partial<Record<Status, number>> | undefined;
  value: Status;
  onChange: (params: { status: Status }) => void;
}

/** A queue's statuses, each with how many wait in it. */
export function StatusTabs<Status extends string>({
  labels,
  counts,
  value,
  onChange,
}: StatusTabsProps<Status>): ReactElement {
  const options = optionsOf(labels).map((option) => ({ ...option, count: counts?.[option.value] || undefined }));
  return <Segmented label="Status" options={options} value={value} onChange={(status) => onChange({ status })} />;
}
