import type { BoardFilter } from '@shared/contracts/actions';
import Clock from 'lucide-react-native/icons/clock';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ComponentProps, ReactElement } from 'react';
import { Chip } from '../ui';

const CHIPS: (ComponentProps<typeof Chip> & { filter: BoardFilter; isRare?: boolean })[] = [
  { filter: 'overdue', label: 'Overdue', icon: Clock },
  { filter: 'waiting', label: 'Waiting on client', icon: Hourglass },
  { filter: 'matched', label: 'Seen in file', icon: FileCheck },
  { filter: 'no_trade', label: 'No trade', icon: FileQuestionMark, iconColor: 'loss', isRare: true },
  { filter: 'email_failed', label: 'Email failed', icon: MailX, iconColor: 'loss', isRare: true },
];

interface ActionFiltersProps {
  countOf: (filter: BoardFilter) => number | undefined;
  value: BoardFilter | undefined;
  onChange: (filter: BoardFilter | undefined) => void;
}

/** At most one is on. The chip for a rare trouble shows only while there is some. */
export function ActionFilters({ countOf, value, onChange }: ActionFiltersProps): ReactElement[] {
  return CHIPS.flatMap(({ filter, isRare, ...chip }) => {
    const [count, isOn] = [countOf(filter), filter === value];
    if (isRare && !count && !isOn) return [];
    return (
      <Chip
        key={filter}
        {...chip}
        role="checkbox"
        count={count}
        selected={isOn}
        onPress={() => onChange(isOn ? undefined : filter)}
      />
    );
  });
}
