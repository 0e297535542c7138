import { OVERDUE_AFTER_DAYS } from '@shared/actions';
import { BOARD_FILTERS, type BoardFilter, type BoardSummary } from '@shared/contracts/actions';
import Clock from 'lucide-react-native/icons/clock';
import MailX from 'lucide-react-native/icons/mail-x';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Chip, Row } from '../ui';

const CHIPS: Record<BoardFilter, ComponentProps<typeof Chip>> = {
  all: { label: 'All' },
  mine: { label: 'Mine', icon: UserRound },
  email_failed: { label: 'Email failed', icon: MailX, iconColor: 'loss' },
  overdue: { label: `Open over ${OVERDUE_AFTER_DAYS} days`, icon: Clock, iconColor: 'accent' },
};

interface ActionFiltersProps {
  summary: BoardSummary | undefined;
  value: BoardFilter;
  onChange: (filter: BoardFilter) => void;
}

export function ActionFilters({ summary, value, onChange }: ActionFiltersProps): ReactElement {
  const countOf = (filter: BoardFilter): number | undefined =>
    summary && Object.values(summary.lanes[filter]).reduce((total, { count }) => total + count, 0);
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
      <Row role="radiogroup" aria-label="Filter">
        {BOARD_FILTERS.map((filter) => (
          <Chip
            key={filter}
            {...CHIPS[filter]}
            count={countOf(filter)}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
