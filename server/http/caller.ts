import type { Role } from '@shared/roles';

/** Who is making a request, as the database has them now. */
export interface Caller {
  id: string;
  role: Role;
  name: string;
  teamEmail: string | null;
  signInId: string;
}
