import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

let decoyHash: Promise<string> | undefined;

/** Takes as long without a hash as with one, so the time does not reveal whether an account exists. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  return verify(passwordHash ?? (await decoyHash), password.normalize('NFKC'));
}
