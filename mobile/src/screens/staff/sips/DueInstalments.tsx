import type { DueInstalment, Sip } from '@shared/contracts/sips';
import { formatCount, formatDate, formatNav } from '@shared/format';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettleInstalment } from '../../../api/sips';
import { Button, Card, confirm, DateTile, ListRow, Money, Row, Section, toast } from '../../../components/ui';
import { useMoney } from '../../../hooks/useMoney';
import { useNav } from '../../../routing';
import { space } from '../../../theme';

/** How many instalments are shown. Later ones appear as these are settled. */
const MOST_SHOWN = 4;

export function DueInstalments({ clientId, sips }: { clientId: string; sips: readonly Sip[] }): ReactElement | null {
  const all = sips.flatMap((sip) => sip.due.map((due) => ({ sip, due })));
  if (all.length === 0) return null;
  const shown = all.sort((a, b) => a.due.date.localeCompare(b.due.date)).slice(0, MOST_SHOWN);
  const count = formatCount(all.length, 'SIP instalment');
  return (
    <Section title="Due and unrecorded" detail={all.length > MOST_SHOWN ? `Oldest ${MOST_SHOWN} of ${count}` : count}>
      <Card layout="rows">
        {shown.map(({ sip, due }) => (
          <DueRow key={`${sip.id} ${due.date}`} clientId={clientId} sip={sip} due={due} />
        ))}
      </Card>
    </Section>
  );
}

function DueRow({ clientId, sip, due }: { clientId: string; sip: Sip; due: DueInstalment }): ReactElement {
  const { date, amountInr, allotment } = due;
  const nav = useNav();
  const money = useMoney();
  const settle = useSettleInstalment();
  const name = sip.holderName ? `${sip.fundName} (${sip.holderName})` : sip.fundName;
  const params = { id: sip.id };

  async function record(): Promise<void> {
    await settle({ params, body: { date } });
    toast('Instalment recorded');
  }

  async function markUnpaid(): Promise<void> {
    const message = `The instalment of ${formatDate(date)} in ${name} will no longer be listed as due.`;
    if (await confirm({ title: 'Was it never paid?', message, action: 'Mark as not paid' }))
      await settle({ params, body: { date, skipped: true } });
  }

  const enter = (): void =>
    nav.go('NewLedgerEvent', { clientId, holdingId: sip.holdingId, sipId: sip.id, dueDate: date });

  return (
    <View role="group" aria-label={`${name}, due ${formatDate(date)}`}>
      <ListRow
        leading={<DateTile date={date} />}
        longTitle
        title={name}
        subtitle={
          allotment
            ? `${money.units(allotment.units)} units at ${formatNav(allotment.nav)} on ${formatDate(allotment.date)}`
            : `No NAV for ${formatDate(date)} yet`
        }
        value={<Money amount={amountInr} />}
      />
      <Row wrap style={BUTTONS}>
        {allotment && <Button small needsNetwork icon={Check} label="Record" onPress={record} />}
        <Button small needsNetwork variant="secondary" label="Enter figures" onPress={enter} />
        <Button small needsNetwork variant="secondary" label="Not paid" onPress={markUnpaid} />
      </Row>
    </View>
  );
}

const BUTTONS = { rowGap: 0, marginTop: -space.sm, marginBottom: space.sm };
