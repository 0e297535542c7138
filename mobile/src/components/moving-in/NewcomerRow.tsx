import type { Newcomer } from '@shared/contracts/moving-in';
import { formatCount } from '@shared/format';
import type { ReactElement } from 'react';
import { space } from '../../theme';
import { Button, Checkbox, Row, Stack, Text } from '../ui';

interface NewcomerRowProps {
  newcomer: Newcomer;
  /** In place of their email, as their place in a family. */
  role?: string;
  advisorName: string | undefined;
  /** Left out for someone who cannot have an account yet. */
  tick?: { isOn: boolean; toggle: () => void };
  onEdit: () => void;
}

export function NewcomerRow({ newcomer, role, advisorName, tick, onEdit }: NewcomerRowProps): ReactElement {
  const { name, email, phone, folioIds, problem, doubt } = newcomer;
  const facts = [
    role ?? email,
    phone,
    folioIds.length > 0 && formatCount(folioIds.length, 'folio'),
    advisorName && `Advised by ${advisorName}`,
  ];
  const warning = problem ?? (email ? doubt : 'An account needs an email.');
  return (
    <Row
      role="group"
      aria-label={name}
      gap="xs"
      style={{ paddingVertical: space.sm, marginLeft: tick ? -space.md : 0 }}
    >
      {tick && <Checkbox label={`Include ${name}`} checked={tick.isOn} onPress={tick.toggle} />}
      <Stack grow gap="none">
        <Text variant="strong">{name || 'No name'}</Text>
        <Text variant="caption" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {warning && (
          <Text variant="caption" color={problem ? 'loss' : 'accent'}>
            {warning}
          </Text>
        )}
      </Stack>
      <Button small variant="link" label="Edit" aria-label={`Edit ${name}`} onPress={onEdit} />
    </Row>
  );
}
