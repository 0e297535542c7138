import type { Team } from '@shared/contracts/users';
import { formatCount } from '@shared/format';
import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { type Form, TextField } from '../forms';
import { Chip, Row, Stack } from '../ui';

interface TeamFieldProps<Values extends FieldValues, Parsed> {
  form: Form<Values, Parsed>;
  name: NoInfer<FieldPath<Values>>;
  label: string;
  teams: readonly Team[];
}

function hintFor(address: string, team: Team | undefined): string {
  if (!address) return 'Members see the clients whose team has this address.';
  if (!team) return 'No team has this address yet, so it starts a new one. Check the spelling.';
  return team.members > 0 ? `This team has ${formatCount(team.members, 'member')}.` : 'This team has no members yet.';
}

/** A team's address, with the existing teams to tap: a mistyped one would leave a client's work unseen. */
export function TeamField<Values extends FieldValues, Parsed>({
  teams,
  ...field
}: TeamFieldProps<Values, Parsed>): ReactElement {
  const { form, name, label } = field;
  const address = String(useWatch({ control: form.control, name }) ?? '')
    .trim()
    .toLowerCase();
  const others = teams.filter(({ email }) => email !== address);
  return (
    <Stack gap="none">
      <TextField
        {...field}
        kind="email"
        autoComplete="off"
        hint={hintFor(
          address,
          teams.find(({ email }) => email === address),
        )}
      />
      <Row wrap style={{ rowGap: 0 }}>
        {others.map(({ email }) => (
          <Chip
            key={email}
            label={email}
            aria-label={`Use ${email} as ${label.toLowerCase()}`}
            onPress={() => form.setValue(name, email as never, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </Row>
    </Stack>
  );
}
