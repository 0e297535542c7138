import { type UserProfile, type NewUser, newUser } from '@shared/contracts/users';
import { isTeamRole, type Role, ROLE_LABELS, STAFF_ROLES } from '@shared/roles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useCreateUser, useMailStatus, useUpdateUser } from '../../../api/users';
import { useArticleTags } from '../../../api/articles';
import { TeamField } from '../../../components/users/TeamField';
import { ChipsField, type Edit, FormScreen, TagsField, TextField, useContractForm } from '../../../components/forms';
import { Notice, toast } from '../../../components/ui';
import { AssignmentFields, soleOf, useAssignmentChoices } from './AssignmentFields';
import { DisableButton } from './DisableButton';
import { InvitationNotice } from './InvitationNotice';
import { lastMemberWarning } from './lastMember';

const ROLE_OPTIONS = STAFF_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

interface UserFormProps {
  title: string;
  role: Role;
  user?: UserProfile;
}

export function UserForm({ title, role: startingRole, user }: UserFormProps): ReactElement {
  const create = useCreateUser();
  const update = useUpdateUser();
  const tagsInUse = useArticleTags().data?.items;
  const canEmail = useMailStatus().data?.hasServer ?? true;
  const choices = useAssignmentChoices();
  const { teams, teamsOf } = choices;

  const form = useContractForm(newUser, {
    role: startingRole,
    name: user?.name ?? '',
    email: user?.email ?? '',
    phone: user?.phone ?? '',
    password: '',
    ...(startingRole === 'client'
      ? {
          ...choices.valuesFor(user),
          interests: user?.interests ?? [],
        }
      : { teamEmail: user?.teamEmail ?? '' }),
  });
  const [role, teamEmail] = useWatch({ control: form.control, name: ['role', 'teamEmail'] });
  const warning = lastMemberWarning(user, teams);
  const isLeavingTeam = role !== user?.role || teamEmail !== user.teamEmail;

  function changeRole(next: Role): void {
    if (next === role) return;
    const suggested = next === user?.role ? user.teamEmail : isTeamRole(next) && soleOf(teamsOf(next))?.email;
    form.setValue('teamEmail', suggested || '', { shouldDirty: true });
  }

  async function save(body: NewUser, edit: Edit<NewUser>): Promise<void> {
    const saved = await (user ? update({ params: { id: user.id }, ...edit }) : create({ body }));
    const isInvited = canEmail && saved.invitationStatus === 'queued' && edit.body.email !== undefined;
    toast(isInvited ? `Saved. An invitation is on its way to ${saved.email}` : 'Account saved');
  }

  return (
    <FormScreen title={title} form={form} record={user} submitLabel={user ? 'Save' : 'Create account'} onSubmit={save}>
      {user && canEmail && <InvitationNotice user={user} />}
      {role !== 'client' && (
        <ChipsField form={form} name="role" label="Role" options={ROLE_OPTIONS} onPick={changeRole} />
      )}
      <TextField form={form} name="name" label="Name" autoComplete="off" autoCapitalize="words" />
      <TextField form={form} name="email" label="Email" kind="email" autoComplete="off" />
      <TextField form={form} name="phone" label="Phone (optional)" kind="phone" autoComplete="off" />
      {isTeamRole(role) && <TeamField form={form} name="teamEmail" label="Team email" teams={teamsOf(role)} />}
      {warning !== undefined && isLeavingTeam && (
        <Notice role="status" icon={TriangleAlert}>
          {warning}
        </Notice>
      )}
      {role === 'client' && (
        <>
          <AssignmentFields form={form} choices={choices} advisorName={user?.advisorName} />
          <TagsField form={form} name="interests" label="Interests (optional)" suggestions={tagsInUse} />
        </>
      )}
      <TextField
        form={form}
        name="password"
        kind="password"
        autoComplete="new-password"
        label={user ? 'New password (optional)' : 'First password (optional)'}
        hint={
          user
            ? 'A new password or email signs them out everywhere.'
            : canEmail
              ? 'Leave it blank to email an invitation instead.'
              : 'No mail server is set, so they can sign in only with a password that you give them.'
        }
      />
      {user && <DisableButton user={user} warning={warning} />}
    </FormScreen>
  );
}
