import type { RegistrarBalance } from '@shared/contracts/balances';
import { today } from '@shared/dates';
import { formatDate, formatDayMonth } from '@shared/format';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { Icon, Row, Text } from '../ui';

/** Tells a client whether a fund's units are the registrar's. It draws nothing until a file has given a balance. */
export function RegistrarLine({ balance }: { balance: RegistrarBalance | null | undefined }): ReactElement | null {
  if (!balance) return null;
  const { date, agrees } = balance;
  const day = date.slice(0, 4) === today().slice(0, 4) ? formatDayMonth(date) : formatDate(date);
  return (
    <Row gap="sm">
      <Icon icon={agrees ? CheckCheck : Scale} size={16} color={agrees ? 'gain' : 'accent'} />
      <Text variant="caption" color="muted">
        {agrees
          ? `Matches the registrar’s records of ${day}`
          : `We are checking this fund against the registrar’s records of ${day}`}
      </Text>
    </Row>
  );
}
