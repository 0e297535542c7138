export const STAFF_ROLES = ['advisor', 'execution', 'scheduling', 'admin'] as const;
export const ROLES = ['client', ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  client: 'Client',
  advisor: 'Advisor',
  execution: 'Execution team',
  scheduling: 'Scheduling team',
  admin: 'Admin',
};

export const TEAM_ROLES = ['execution', 'scheduling'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];
export const isTeamRole = (role: Role): role is TeamRole => role === 'execution' || role === 'scheduling';

/** Where a client's profile keeps each team's address. */
export const TEAM_FIELDS = { execution: 'executionTeamEmail', scheduling: 'schedulingTeamEmail' } as const;
