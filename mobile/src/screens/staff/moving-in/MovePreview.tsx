import { clientAssignment, type Newcomer } from '@shared/contracts/moving-in';
import { formatCount } from '@shared/format';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Fields, SubmitButton, useContractForm, useLeaveGuard, useSubmit } from '../../../components/forms';
import { NewcomerRow } from '../../../components/moving-in/NewcomerRow';
import { NewcomerSheet } from '../../../components/moving-in/NewcomerSheet';
import { findLikeliestHead } from '../../../components/moving-in/plan';
import { SharedEmailCard } from '../../../components/moving-in/SharedEmailCard';
import { Button, Card, Divided, Screen, Section, Text, toast } from '../../../components/ui';
import { FirstFew } from '../../../components/uploads/FirstFew';
import { WorkProgress } from '../../../components/uploads/WorkProgress';
import { useNav } from '../../../routing';
import { AssignmentFields, useAssignmentChoices } from '../users/AssignmentFields';
import { useMove } from './useMove';

const FIRST_SHOWN = 10;

interface MovePreviewProps {
  newcomers: readonly Newcomer[];
  /** Someone whom the admin has asked for, whatever the doubt. */
  wantedKey: string | undefined;
  /** Says where they come from. */
  source: ReactNode;
}

/** The accounts that would be created, and what stands in the way of the rest. */
export function MovePreview({ newcomers, wantedKey, source }: MovePreviewProps): ReactElement {
  const nav = useNav();
  const move = useMove(newcomers, wantedKey ? { [wantedKey]: true } : {});
  const { shared, unready, singles, accounts } = move.plan;
  const choices = useAssignmentChoices();
  const form = useContractForm(clientAssignment, choices.valuesFor());
  const [editing, setEditing] = useState<Newcomer>();
  const leave = useLeaveGuard(move.hasWork);
  const submission = useSubmit(form, async (assignment) => {
    const moved = await move.create(assignment);
    toast(`${formatCount(accounts.length, 'client')} created. Nobody has been invited yet`);
    if (moved === move.left) leave(nav.back);
  });

  const likely = shared.filter(({ isLikelyFamily, head, members }) => isLikelyFamily && !head && members.length > 1);
  const joinLikely = (): void =>
    move.join(Object.fromEntries(likely.map(({ email, members }) => [email, findLikeliestHead(members)?.key])));

  const renderPerson = (person: Newcomer, role?: string): ReactElement => (
    <NewcomerRow
      key={person.key}
      newcomer={person}
      role={role}
      advisorName={choices.advisors?.find(({ value }) => value === person.advisorId)?.label}
      tick={unready.includes(person) ? undefined : { isOn: move.isTicked(person), toggle: () => move.toggle(person) }}
      onEdit={() => setEditing(person)}
    />
  );
  const renderPeople = (title: string, people: Newcomer[]): ReactNode =>
    people.length > 0 && (
      <Section title={`${title} · ${formatCount(people.length, 'person', 'people')}`}>
        <Card layout="rows">
          <FirstFew items={people} first={FIRST_SHOWN}>
            {(shown) => <Divided>{shown.map((person) => renderPerson(person))}</Divided>}
          </FirstFew>
        </Card>
      </Section>
    );

  return (
    <Screen
      title="Create clients"
      footer={
        accounts.length > 0 && (
          <>
            {move.progress && <WorkProgress label="Clients created" {...move.progress} />}
            <SubmitButton submission={submission} label={`Create ${formatCount(accounts.length, 'client')}`} />
          </>
        )
      }
    >
      {source}
      {move.left > 0 && (
        <Section title="Who looks after them">
          <Card>
            <Fields submission={submission}>
              <AssignmentFields form={form} choices={choices} />
            </Fields>
          </Card>
        </Section>
      )}
      {shared.length > 0 && (
        <Section
          title={`Shared · ${formatCount(shared.length, 'email')}`}
          detail={
            likely.length > 1 && (
              <Button small variant="link" label={`Join ${likely.length} likely families`} onPress={joinLikely} />
            )
          }
        >
          <FirstFew items={shared} first={FIRST_SHOWN}>
            {(shown) =>
              shown.map((group) => (
                <SharedEmailCard
                  key={group.email}
                  group={group}
                  renderPerson={renderPerson}
                  onJoin={(head) => move.join({ [group.email]: head?.key })}
                />
              ))
            }
          </FirstFew>
        </Section>
      )}
      {renderPeople('To correct', unready)}
      {renderPeople('An account each', singles)}
      {accounts.length > 0 && (
        <Text variant="caption" color="muted">
          Nobody is emailed. Their invitations wait until you send them.
        </Text>
      )}
      {editing && (
        <NewcomerSheet
          newcomer={editing}
          advisors={choices.advisors ?? []}
          onSave={move.edit}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
