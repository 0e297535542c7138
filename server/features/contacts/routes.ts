import { type Contact, contactRoutes } from '@shared/contracts/contacts';
import { ROLE_LABELS, TEAM_FIELDS, TEAM_ROLES } from '@shared/roles';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { getUserProfile, listStaff } from '../users/queries';

export const contactEndpoints = [
  endpoint(contactRoutes.list, async ({ db, caller }) => {
    const client = await getUserProfile(db, await resolveClient(db, caller));
    const teams = TEAM_ROLES.map((role): Contact => {
      const email = client[TEAM_FIELDS[role]]!;
      return { id: role, role, name: ROLE_LABELS[role], email, phone: null, assigned: true };
    });
    const people = (await listStaff(db, undefined)).flatMap(({ role, disabled, ...member }): Contact[] => {
      if (disabled || role === 'client') return [];
      const inTeam = teams.some((team) => team.role === role && team.email === member.teamEmail);
      return [{ ...member, role, assigned: inTeam || member.id === client.advisorId }];
    });
    return wholeList([...teams, ...people].sort((a, b) => Number(b.assigned) - Number(a.assigned)));
  }),
];
