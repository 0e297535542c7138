import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';
import type { Command } from '../../../components/actions/ActionCard';
import { AgeMark, EmailTrouble } from '../../../components/actions/ActionMarks';
import { MatchNotice, MissingTradeNotice, WaitingNotice } from '../../../components/actions/ActionNotices';
import { FailureNotice } from '../../../components/actions/ActionProgress';
import { Executed } from '../../../components/actions/Executed';
import { Stepper } from '../../../components/actions/Stepper';
import { HistorySection } from '../../../components/recommendations/History';
import {
  Rationale,
  RecommendationFacts,
  RecommendationHeader,
} from '../../../components/recommendations/RecommendationDetail';
import { ActionPill } from '../../../components/recommendations/StatusPill';
import { Button, Card, Divided, Divider, Row, Screen, Stack, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import { TOUCH_TARGET, useIsWide } from '../../../theme';
import { Reminder } from '../recommendations/Reminder';
import { WithdrawButton } from '../recommendations/WithdrawButton';
import { type ActionCommands, useActionCommands } from './useActionCommands';
import { type ActionWithHistory, useActionPage } from './useActionPage';

interface PartProps {
  action: ActionWithHistory;
  commands: ActionCommands;
}

function Detail({
  label,
  value,
  command,
}: {
  label: string;
  value: string;
  command?: Omit<Command, 'icon'>;
}): ReactElement {
  return (
    <Row wrap justify="space-between" style={{ minHeight: TOUCH_TARGET, rowGap: 0, marginVertical: -4 }}>
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <Text variant="strong" selectable>
          {value}
        </Text>
      </Stack>
      {command && (
        <Button key={command.label} small needsNetwork variant="link" label={command.label} onPress={command.run} />
      )}
    </Row>
  );
}

function Progress({ action, commands }: PartProps): ReactElement {
  const { owner, handledBy, failureReason, reference, clientPhone, folios, order, waiting } = action;
  const canRemind = useUser().role !== 'admin';
  const call = { label: 'Call', run: () => Linking.openURL(`tel:${clientPhone?.replace(/[^\d+]/g, '')}`) };
  return (
    <Card>
      <Stack>
        <Stepper action={action} />
        {failureReason !== null && <FailureNotice reason={failureReason} />}
        <MatchNotice action={action} />
        <MissingTradeNotice action={action} />
        <WaitingNotice action={action} onClear={() => commands.stopWaiting(action)} />
        {waiting && canRemind && <Reminder recommendation={action} />}
        <EmailTrouble action={action} onResend={() => commands.resend(action)} />
        <Divider />
        <Divided>
          <Detail
            label={handledBy ? 'Handled by' : 'Owner'}
            value={handledBy ?? owner?.name ?? 'Unclaimed'}
            command={handledBy ? undefined : commands.getOwnerCommand(action)}
          />
          <Detail
            label="Order reference"
            value={reference ?? 'None yet'}
            command={commands.getReferenceCommand(action)}
          />
          {!order && folios.length > 0 && <Detail label="Folio" value={folios.join(', ')} />}
          <Detail
            label="Client’s phone"
            value={clientPhone ?? 'None on record'}
            command={clientPhone ? call : undefined}
          />
        </Divided>
      </Stack>
    </Card>
  );
}

/** One main button, for the usual next step, and the rest in a menu. */
function Footer({ action, commands }: PartProps): ReactElement {
  const main = commands.getMainCommand(action);
  return (
    <Row align="stretch" justify="flex-end">
      <Button needsNetwork variant="secondary" label="More options" onPress={() => commands.openMenu(action)} />
      {main && (
        <Button
          key={main.label}
          needsNetwork
          label={main.label}
          onPress={main.run}
          style={{ flex: 1, maxWidth: 320 }}
        />
      )}
    </Row>
  );
}

export function ActionScreen({ id }: { id: string }): ReactElement {
  const nav = useNav();
  const commands = useActionCommands();
  const isWide = useIsWide();
  const isAdvisor = useUser().role === 'advisor';

  function page(action: ActionWithHistory): ReactNode {
    const openFund = (holdingId: string): void => nav.go('Fund', { id: holdingId, clientId: action.clientId });
    const facts = <RecommendationFacts forStaff recommendation={action} />;
    const progress = (
      <>
        <Progress action={action} commands={commands} />
        {isAdvisor && <WithdrawButton recommendation={action} />}
      </>
    );
    const executed = <Executed action={action} onOpenFund={isAdvisor ? openFund : undefined} />;
    const rationale = <Rationale recommendation={action} title="The advisor’s reasons" />;
    const history = <HistorySection forStaff recommendation={action} />;
    return (
      <>
        <RecommendationHeader recommendation={action}>
          <ActionPill status={action.actionStatus} />
          <AgeMark action={action} />
        </RecommendationHeader>
        {isWide ? (
          <Row gap="xl" align="flex-start">
            <Stack grow>
              {facts}
              {executed}
              {rationale}
            </Stack>
            <Stack grow>
              {progress}
              {history}
            </Stack>
          </Row>
        ) : (
          <>
            {facts}
            {progress}
            {executed}
            {rationale}
            {history}
          </>
        )}
      </>
    );
  }

  return (
    <>
      <Screen
        title="Action"
        width="wide"
        query={useActionPage(id)}
        footer={(action) => <Footer action={action} commands={commands} />}
      >
        {page}
      </Screen>
      {commands.sheet}
    </>
  );
}
