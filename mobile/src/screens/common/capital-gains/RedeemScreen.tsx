import type { Redemption } from '@shared/contracts/capital-gains';
import { aboveZero, amount } from '@shared/contracts/fields';
import { toPaise } from '@shared/decimal';
import { formatDate, formatNav, groupDigits } from '@shared/format';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useId, useState } from 'react';
import { useRedemption } from '../../../api/capital-gains';
import { useContacts } from '../../../api/contacts';
import { skip } from '../../../api/core';
import { FundHeading } from '../../../components/capital-gains/FundHeading';
import { LockedUnitsCard, OutcomeCard, WaitingTip } from '../../../components/capital-gains/RedemptionCards';
import { FieldFrame } from '../../../components/forms';
import { DoubtNotice } from '../../../components/portfolio/DoubtNotice';
import { Footnote } from '../../../components/portfolio/Footnote';
import { Button, Card, Input, ListRow, QueryState, Row, Screen, Stack, Text } from '../../../components/ui';
import { useDebounced } from '../../../hooks/useDebounced';
import { type MoneyFormat, useMoney } from '../../../hooks/useMoney';
import { MASK } from '../../../lib/maskAmounts';
import { useNav } from '../../../routing';
import { fonts } from '../../../theme';
import { fundFrameOf } from '../portfolio/frame';
import { type PortfolioView, useView, type ViewParams } from '../portfolio/useView';

const LARGE_FIGURES = { fontFamily: fonts.bold, fontSize: 22 };
const typedAmount = aboveZero(amount);

export function RedeemScreen({ id, ...params }: ViewParams & { id: string }): ReactElement {
  const view = useView(params);
  const query = useRedemption({ params: { id }, query: view.scope });
  const nothingToSell = ({ heldUnits, nav }: Redemption): string | false =>
    Number(heldUnits) === 0 ? 'No units of this fund are held.' : nav === null && 'This fund has no NAV yet.';
  return (
    <Screen
      {...fundFrameOf(view)}
      title="If I redeem"
      width="readable"
      query={query}
      empty={(holding) => {
        const message = nothingToSell(holding);
        return message ? { icon: ChartLine, title: 'Nothing to estimate', message } : false;
      }}
    >
      {(holding) => <Estimate id={id} holding={holding} view={view} />}
    </Screen>
  );
}

/** The amount to ask about, which is none for all free units, or what is wrong with it. */
function readAmount(text: string, holding: Redemption, money: MoneyFormat): { amountInr?: string; error?: string } {
  if (text.trim() === '') return {};
  const { data, error } = typedAmount.safeParse(text);
  if (error) return { error: error.issues[0]?.message };
  const freeInr = holding.freeInr ?? '0';
  if (toPaise(data) <= toPaise(freeInr)) return data === freeInr ? {} : { amountInr: data };
  const free = money.rupees(freeInr);
  return { error: holding.releases.length > 0 ? `Only ${free} is free to redeem today.` : `You hold only ${free}.` };
}

/** `holding` is the estimate for all free units. */
function Estimate({ id, holding, view }: { id: string; holding: Redemption; view: PortfolioView }): ReactElement {
  const money = useMoney();
  const noteId = useId();
  const [text, setText] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const { amountInr, error } = readAmount(useDebounced(text), holding, money);
  const typed = useRedemption(amountInr ? { params: { id }, query: { ...view.scope, amountInr } } : skip, {
    keepPrevious: true,
  });
  const hasLockedUnits = holding.releases.length > 0;
  const hasFreeUnits = Number(holding.freeUnits) > 0;
  const allLabel = hasLockedUnits ? 'All free' : 'All units';
  const held = `You hold ${money.rupees(holding.heldInr!)} at the NAV of ${formatDate(holding.navDate!)}, ${formatNav(holding.nav!)}.`;

  const showOutcome = (sale: Redemption): ReactElement => (
    <Stack aria-live="polite">
      <OutcomeCard sale={sale} showsAmount={text.trim() === ''} />
      <WaitingTip sale={sale} />
    </Stack>
  );

  return (
    <>
      <FundHeading fund={holding} holderName={view.holder.nameOf(holding.holderId)} />
      {holding.valueInDoubt && <DoubtNotice name="this fund" />}
      {hasFreeUnits ? (
        <>
          <FieldFrame label="Amount" hint={held} error={error} noteId={noteId}>
            <Row>
              <Stack grow>
                <Input
                  aria-label="Amount"
                  aria-describedby={noteId}
                  inputMode="decimal"
                  maxLength={24}
                  placeholder={money.isHidden ? MASK : groupDigits(holding.freeInr!)}
                  invalid={error !== undefined}
                  value={money.isHidden && !isTyping && text !== '' ? MASK : text}
                  onChangeText={setText}
                  onFocus={() => setIsTyping(true)}
                  onBlur={() => setIsTyping(false)}
                  leading={
                    <Text variant="heading" color="muted" aria-hidden>
                      ₹
                    </Text>
                  }
                  style={LARGE_FIGURES}
                />
              </Stack>
              <Button
                variant="secondary"
                label={allLabel}
                onPress={() => setText(money.isHidden ? '' : groupDigits(holding.freeInr!))}
              />
            </Row>
          </FieldFrame>
          {amountInr ? <QueryState query={typed}>{showOutcome}</QueryState> : !error && showOutcome(holding)}
        </>
      ) : (
        <Text color="muted">{`${held} All of it is locked in, for three years from each purchase.`}</Text>
      )}
      {hasLockedUnits && <LockedUnitsCard holding={holding} />}
      <Footnote>{'This is an estimate, and nothing is sold.\nNo tax or exit load is computed.'}</Footnote>
      {!view.scope.clientId && <AskAdvisor />}
    </>
  );
}

function AskAdvisor(): ReactElement {
  const nav = useNav();
  const contacts = useContacts(undefined, { isShown: false }).data?.items;
  const advisor = contacts?.find(({ role, assigned }) => assigned && role === 'advisor');
  return (
    <Card layout="rows">
      <ListRow
        icon={MessageCircle}
        title="Ask your advisor"
        subtitle={advisor?.name}
        onPress={() => nav.go('Contacts')}
      />
    </Card>
  );
}
