import type { ReactElement } from 'react';
import { AgeMark, EmailMark, EmailTrouble } from '../../../components/actions/ActionMarks';
import { FailureNotice } from '../../../components/actions/ActionProgress';
import {
  RecommendationFacts,
  RecommendationHeader,
  Rationale,
} from '../../../components/recommendations/RecommendationDetail';
import type { Command } from '../../../components/actions/ActionCard';
import { Executed } from '../../../components/actions/Executed';
import { HistorySection } from '../../../components/recommendations/History';
import { ActionPill } from '../../../components/recommendations/StatusPill';
import { Stepper } from '../../../components/actions/Stepper';
import { Avatar, Button, Card, Divider, Row, Screen, Stack, Text } from '../../../components/ui';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import { useIsWide } from '../../../theme';
import { type ActionWithHistory, useActionPage } from './useActionPage';
import { type ActionCommands, useActionCommands } from './useActionCommands';

interface PartProps {
  action: ActionWithHistory;
  actionCommands: ActionCommands;
}

const smallButton = ({ label, icon, run }: Command): ReactElement => (
  <Button key={label} small needsNetwork variant="secondary" icon={icon} label={label} onPress={run} />
);

function Progress({ action, actionCommands }: PartProps): ReactElement {
  const { owner, failureReason } = action;
  const recording = actionCommands.getRecordCommand(action);
  return (
    <Card>
      <Stack>
        <Stepper action={action} />
        {failureReason !== null && <FailureNotice reason={failureReason} />}
        <EmailTrouble action={action} onResend={() => actionCommands.resend(action)} />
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
          {actionCommands.listOwnerAndNoteCommands(action).map(smallButton)}
          {recording && smallButton(recording)}
        </Row>
      </Stack>
    </Card>
  );
}

const SHARES_ROW = { flexGrow: 1, flexShrink: 1 };

/** The usual next move is the primary button, at the right. */
function Moves({ action, actionCommands }: PartProps): ReactElement {
  const buttons = actionCommands.listMoveCommands(action).map(({ label, run }, index) => {
    const variant = index === 0 && action.actionStatus !== 'done' ? 'primary' : 'secondary';
    return <Button key={label} needsNetwork variant={variant} label={label} onPress={run} style={SHARES_ROW} />;
  });
  return <Row align="stretch">{buttons.reverse()}</Row>;
}

export function ActionScreen({ id }: { id: string }): ReactElement {
  const nav = useNav();
  const actionCommands = useActionCommands();
  const isWide = useIsWide();
  const seesPortfolios = useUser().role === 'advisor';

  function page(action: ActionWithHistory): ReactElement {
    const openFund = (holdingId: string): void => nav.go('Fund', { id: holdingId, clientId: action.clientId });
    const facts = <RecommendationFacts forStaff recommendation={action} />;
    const progress = <Progress action={action} actionCommands={actionCommands} />;
    const executed = <Executed action={action} onOpenFund={seesPortfolios ? openFund : undefined} />;
    const rationale = <Rationale recommendation={action} title="The advisor’s reasons" />;
    const history = <HistorySection forStaff recommendation={action} />;
    return (
      <>
        <RecommendationHeader recommendation={action}>
          <ActionPill status={action.actionStatus} />
          <AgeMark action={action} />
          <EmailMark action={action} />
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
        footer={(action) => <Moves action={action} actionCommands={actionCommands} />}
      >
        {page}
      </Screen>
      {actionCommands.sheet}
    </>
  );
}
