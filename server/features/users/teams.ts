import { count } from 'drizzle-orm';
import type { Team } from '@shared/contracts/users';
import { TEAM_FIELDS, TEAM_ROLES } from '@shared/roles';
import type { Db } from '../../platform/db';
import { listStaff } from './queries';
import { clientProfiles } from './tables';

/** A team exists only as an address that members or clients have. */
export async function listTeams(db: Db): Promise<Team[]> {
  const teams: Team[] = [];
  for (const role of TEAM_ROLES) {
    const members = (await listStaff(db, role)).filter(({ disabled }) => !disabled).map(({ teamEmail }) => teamEmail!);
    const address = clientProfiles[TEAM_FIELDS[role]];
    const assigned = await db.select({ email: address, clients: count() }).from(clientProfiles).groupBy(address);
    for (const email of new Set([...members, ...assigned.map((team) => team.email)].sort())) {
      teams.push({
        role,
        email,
        members: members.filter((teamEmail) => teamEmail === email).length,
        clients: assigned.find((team) => team.email === email)?.clients ?? 0,
      });
    }
  }
  return teams;
}
