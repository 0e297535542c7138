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
