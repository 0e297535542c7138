import type { Team, UserProfile } from '@shared/contracts/users';
import { formatCount } from '@shared/format';

/** What follows if this person leaves their team, where they are its last member and it has clients. */
export function lastMemberWarning(user: UserProfile | undefined, teams: readonly Team[]): string | undefined {
  const team = teams.find(({ role, email }) => role === user?.role && email === user.teamEmail);
  if (!user || user.disabled || team?.members !== 1 || team.clients === 0) return undefined;
  const work = team.role === 'execution' ? 'actions and requests' : 'meeting requests';
  return `${user.name} is the last member of ${team.email}, which serves ${formatCount(team.clients, 'client')}. Nobody on that team will see their ${work} until someone else joins it.`;
}
