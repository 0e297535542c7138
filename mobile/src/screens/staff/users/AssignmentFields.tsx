import type { Team, UserProfile } from '@shared/contracts/users';
import type { TeamRole } from '@shared/roles';
import type { ReactElement } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useStaff, useTeams } from '../../../api/users';
import { type Form, type Option, PickerField } from '../../../components/forms';
import { TeamField } from '../../../components/users/TeamField';

type Assignment = Record<'advisorId' | 'executionTeamEmail' | 'schedulingTeamEmail', string>;

/** The only item of a list, so that a single option is preselected. */
export const soleOf = <T,>(choices: readonly T[]): T | undefined => (choices.length === 1 ? choices[0] : undefined);

export interface AssignmentChoices {
  /** Undefined until they have loaded. */
  advisors: Option[] | undefined;
  teams: Team[];
  teamsOf: (role: TeamRole) => Team[];
  /** A form's starting values: the client's own, or else the only choice that there is. */
  valuesFor: (client?: UserProfile) => Assignment;
}

export function useAssignmentChoices(): AssignmentChoices {
  const advisors = useStaff()
    .data?.items.filter(({ role, disabled }) => role === 'advisor' && !disabled)
    .map(({ id, name, email }) => ({ value: id, label: name, detail: email }));
  const teams = useTeams().data?.items ?? [];
  const teamsOf = (role: TeamRole): Team[] => teams.filter((team) => team.role === role);
  const valuesFor = (client?: UserProfile): Assignment => ({
    advisorId: client?.advisorId ?? soleOf(advisors ?? [])?.value ?? '',
    executionTeamEmail: client?.executionTeamEmail ?? soleOf(teamsOf('execution'))?.email ?? '',
    schedulingTeamEmail: client?.schedulingTeamEmail ?? soleOf(teamsOf('scheduling'))?.email ?? '',
  });
  return { advisors, teams, teamsOf, valuesFor };
}

interface AssignmentFieldsProps<Values extends Partial<Record<keyof Assignment, unknown>>, Parsed> {
  form: Form<Values, Parsed>;
  choices: AssignmentChoices;
  /** The present advisor, who may be no choice any more. */
  advisorName?: string | null;
}

/** Who looks after a client: their advisor and their two teams. */
export function AssignmentFields<Values extends Partial<Record<keyof Assignment, unknown>>, Parsed>(
  props: AssignmentFieldsProps<Values, Parsed>,
): ReactElement {
  const { form, choices, advisorName } = props;
  const { advisors, teamsOf } = choices;
  const field = (name: keyof Assignment) => ({ form, name: name as FieldPath<Values> });
  return (
    <>
      <PickerField
        {...field('advisorId')}
        label="Advisor"
        options={advisors ?? []}
        valueLabel={advisorName}
        isLoading={!advisors}
        hint={advisors?.length === 0 ? 'Add an advisor in the Directory first.' : undefined}
      />
      <TeamField {...field('executionTeamEmail')} label="Execution team email" teams={teamsOf('execution')} />
      <TeamField {...field('schedulingTeamEmail')} label="Scheduling team email" teams={teamsOf('scheduling')} />
    </>
  );
}
