import type { Redemption, TurningLongTerm } from '@shared/contracts/capital-gains';
import { formatDate, formatDayMonth } from '@shared/format';
import { REASON_SENTENCES } from '@shared/tax';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { radius, space, TONES, useColors } from '../../theme';
import { Button, Card, Icon, Money, Row, Stack, Text, ValueRow } from '../ui';

const RELEASES_SHOWN = 4;
const NOTED_ROW = { paddingVertical: 11 };

function UnitCount({ units }: { units: string }): ReactElement {
  return (
    <Text tabular weight="semibold">
      {useMoney().units(units)}
    </Text>
  );
}

function Note({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="muted" tabular>
      {children}
    </Text>
  );
}

export function OutcomeCard({ sale, showsAmount }: { sale: Redemption; showsAmount: boolean }): ReactElement {
  const isClassified = sale.reasons.length === 0;
  const termRow = (label: string, amount: string): ReactNode =>
    (isClassified || Number(amount) !== 0) && <ValueRow label={label} value={<Money signed amount={amount} />} />;
  return (
    <Card layout="rows">
      {showsAmount && <ValueRow label="Sold for" value={<Money amount={sale.amountInr} />} />}
      <ValueRow label="Units sold" value={<UnitCount units={sale.units} />} />
      {termRow('Short-term gain', sale.shortTermInr)}
      {termRow('Long-term gain', sale.longTermInr)}
      {!isClassified && (
        <Stack gap="xs" style={NOTED_ROW}>
          <Row wrap justify="space-between">
            <Text color="muted">Gain not classified</Text>
            <Money signed amount={sale.unclassifiedInr} />
          </Row>
          <Note>{sale.reasons.map((reason) => REASON_SENTENCES[reason]).join(' ')}</Note>
        </Stack>
      )}
      {sale.releases.length === 0 && <ValueRow label="Locked units" value={<Text weight="semibold">None</Text>} />}
      <ValueRow label="Units left" value={<UnitCount units={sale.unitsLeft} />} />
    </Card>
  );
}

export function LockedUnitsCard({ holding }: { holding: Redemption }): ReactElement {
  const money = useMoney();
  const [showsAll, setShowsAll] = useState(false);
  const { freeUnits, lockedUnits, releases } = holding;
  const shown = showsAll ? releases : releases.slice(0, RELEASES_SHOWN);
  return (
    <Card layout="rows">
      <ValueRow label="Free units" value={<UnitCount units={freeUnits} />} />
      <Stack gap="xs" style={NOTED_ROW}>
        <Row wrap justify="space-between">
          <Row gap="xs">
            <Text color="muted">Locked units</Text>
            <Icon icon={Lock} size={14} />
          </Row>
          <UnitCount units={lockedUnits} />
        </Row>
        {shown.map(({ date, units, isExact }) => (
          <Row key={`${date} ${isExact}`} justify="space-between" align="flex-start" gap="md">
            <Note>
              {isExact ? `Free from ${formatDate(date)}` : `Free by ${formatDate(date)}; purchase date unknown`}
            </Note>
            <Note>{money.units(units)}</Note>
          </Row>
        ))}
      </Stack>
      {shown.length < releases.length && (
        <Button variant="link" label={`Show all ${releases.length} dates`} onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

const describeAge = ({ months }: TurningLongTerm): string => (months === 12 ? 'a year' : `${months / 12} years`);

/** Says when waiting first turns some gain long term, and when it turns the most. A loss is no reason to wait. */
export function WaitingTip({ sale: { turningLongTerm, asOf } }: { sale: Redemption }): ReactElement | null {
  const money = useMoney();
  const { ink, tint } = TONES.accent;
  const backgroundColor = useColors()[tint];
  const gaining = turningLongTerm.filter(({ gainInr }) => Number(gainInr) > 0);
  const [first] = gaining;
  if (!first) return null;
  const most = gaining.reduce((best, next) => (Number(next.gainInr) > Number(best.gainInr) ? next : best));
  const dayOf = ({ date }: TurningLongTerm): string =>
    date.slice(0, 4) === asOf.slice(0, 4) ? formatDayMonth(date) : formatDate(date);
  return (
    <Row align="flex-start" gap="md" style={{ backgroundColor, padding: space.lg, borderRadius: radius.card }}>
      <View style={{ paddingTop: 1 }}>
        <Icon icon={CalendarClock} color={ink} />
      </View>
      <Stack grow gap="xs">
        <Text variant="strong">{`Wait until ${dayOf(first)} and ${money.rupees(first.gainInr)} more turns long-term`}</Text>
        <Text variant="label" weight="regular">
          {`By then, the units you bought on ${formatDate(first.boughtOn)} are over ${describeAge(first)} old.`}
          {most !== first && ` By ${dayOf(most)}, it is ${money.rupees(most.gainInr)}.`}
        </Text>
      </Stack>
    </Row>
  );
}
