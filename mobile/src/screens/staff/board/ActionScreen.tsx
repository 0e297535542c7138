import type { ReactElement } from 'react';
import { AgeMark, EmailMark, EmailTrouble } from '../../../components/advice/ActionMarks';
import { FailureNotice } from '../../../components/advice/ActionProgress';
import { AdviceFacts, AdviceHeading, Rationale } from '../../../components/advice/AdviceDetail';
import type { Command } from '../../../components/advice/BoardCard';
import { Executed } from '../../../components/advice/Executed';
import { HistorySection } from '../../../components/advice/History';
import { ActionPill } from '../../../components/advice/StatusPill';
import { Stepper } from '../../../components/advice/Stepper';
import { Avatar, Button, Card, Divider, Row, Screen, Stack, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import { useIsWide } from '../../../theme';
import { type ActionWithHistory, useActionPage } from './useActionPage';
import { type Desk, useDesk } from './useDesk';

interface PartProps {
  action: ActionWithHistory;
  desk: Desk;
}

const smallButton = ({ label, icon, run }: Command): ReactElement => (
  <Button key={label} small needsNetwork variant="secondary" icon={icon} label={label} onPress={run} />
);

function Progress({ action, desk }: PartProps): ReactElement {
  const { owner, failureReason } = action;
  const recording = desk.recordingOf(action);
  return (
    <Card>
      <Stack>
        <Stepper action={action} />
        {failureReason !== null && <FailureNotice reason={failureReason} />}
        <EmailTrouble action={action} onResend={() => desk.resend(action)} />
        <Divider />
        <Row gap="md">
          <Avatar name={owner?.name ?? '?'} tone={owner ? 'info' : 'neutral'} />
          <Stack grow gap="none">
            <Text variant="caption" color="muted">
              Owner
            </Text>
            <Text variant="strong">{owner?.name ?? 'Unclaimed'}</Text>
          </Stack>
        </Row>
        <Row wrap style={{ rowGap: 0 }}>
          {desk.choresOf(action).map(smallButton)}
          {recording && smallButton(recording)}
        </Row>
      </Stack>
    </Card>
  );
}

const SHARES_ROW = { flexGrow: 1, flexShrink: 1 };

/** The usual next move is the amber one, at the right. */
function Moves({ action, desk }: PartProps): ReactElement {
  const buttons = desk.movesOf(action).map(({ label, run }, index) => {
    const variant = index === 0 && action.actionStatus !== 'done' ? 'primary' : 'secondary';
    return <Button key={label} needsNetwork variant={variant} label={label} onPress={run} style={SHARES_ROW} />;
  });
  return <Row align="stretch">{buttons.reverse()}</Row>;
}

export function ActionScreen({ id }: { id: string }): ReactElement {
  const nav = useNav();
  const desk = useDesk();
  const isWide = useIsWide();
  const seesPortfolios = useUser().role === 'advisor';

  function page(action: ActionWithHistory): ReactElement {
    const openFund = (holdingId: string): void => nav.go('Fund', { id: holdingId, clientId: action.clientId });
    const facts = <AdviceFacts forStaff advice={action} />;
    const progress = <Progress action={action} desk={desk} />;
    const executed = <Executed action={action} onOpenFund={seesPortfolios ? openFund : undefined} />;
    const rationale = <Rationale advice={action} title="The advisor’s reasons" />;
    const history = <HistorySection forStaff advice={action} />;
    return (
      <>
        <AdviceHeading advice={action}>
          <ActionPill status={action.actionStatus} />
          <AgeMark action={action} />
          <EmailMark action={action} />
        </AdviceHeading>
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
        footer={(action) => <Moves action={action} desk={desk} />}
      >
        {page}
      </Screen>
      {desk.sheet}
    </>
  );
}
