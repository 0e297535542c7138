import { useUser } from '../store/hooks';

/** Adds to an empty queue's message whose work a team member sees, since a mistyped team address keeps it empty. */
export function useTeamScope(message: string): string {
  const { teamEmail } = useUser();
  return teamEmail ? `${message} You see the clients whose team is ${teamEmail}.` : message;
}
