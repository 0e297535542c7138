import { MOST_HOLDERS } from '@shared/contracts/holders';
import type { Newcomer } from '@shared/contracts/moving-in';
import { formatCount } from '@shared/format';
import { type ReactElement, useState } from 'react';
import { PickerSheet } from '../forms';
import { Button, Card, Row, Stack, Text } from '../ui';
import { FirstFew } from '../uploads/FirstFew';
import { findLikeliestHead, type SharedEmail } from './plan';

const FIRST_SHOWN = 6;

interface SharedEmailCardProps {
  group: SharedEmail;
  renderPerson: (person: Newcomer, role: string) => ReactElement;
  /** With no head, they are separate again. */
  onJoin: (head: Newcomer | undefined) => void;
}

function describeGroup({ people, members, head, isLikelyFamily }: SharedEmail): string {
  if (members.length === 1) return `${members[0]?.name} gets the account. The others wait.`;
  if (head)
    return `One account, with ${formatCount(members.length, 'holder')}. ${head.name} signs in, and sees everyone’s funds.`;
  const guess = isLikelyFamily
    ? 'They look like one family.'
    : 'It may be a distributor’s address, and they may be strangers.';
  return `${formatCount(people.length, 'person has', 'people have')} this email. ${guess} Until you join them or give each their own email, they wait.`;
}

export function SharedEmailCard({ group, renderPerson, onJoin }: SharedEmailCardProps): ReactElement {
  const { email, people, members, head } = group;
  const [isChoosingHead, setIsChoosingHead] = useState(false);
  const roleOf = (person: Newcomer): string =>
    !head || !members.includes(person) ? '' : person === head ? 'Signs in' : 'Family';
  return (
    <Card>
      <Stack role="group" aria-label={email} gap="xs">
        <Text variant="subheading">{email}</Text>
        <Text color="muted">{describeGroup(group)}</Text>
        <FirstFew items={people} first={FIRST_SHOWN}>
          {(shown) => shown.map((person) => renderPerson(person, roleOf(person)))}
        </FirstFew>
        {members.length > 1 && members.length <= MOST_HOLDERS && (
          <Row wrap style={{ rowGap: 0 }}>
            <Button
              small
              variant="secondary"
              label={head ? 'Keep them apart' : 'Join as one family'}
              onPress={() => onJoin(head ? undefined : findLikeliestHead(members))}
            />
            {head && (
              <Button small variant="link" label="Change who signs in" onPress={() => setIsChoosingHead(true)} />
            )}
          </Row>
        )}
      </Stack>
      {isChoosingHead && (
        <PickerSheet
          title="Who signs in?"
          value={head?.key}
          options={members.map((member) => ({ value: member.key, label: member.name, member }))}
          onPick={({ member }) => onJoin(member)}
          onClose={() => setIsChoosingHead(false)}
        />
      )}
    </Card>
  );
}
