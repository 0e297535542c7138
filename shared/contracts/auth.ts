import { z } from 'zod';
import { ROLES } from '../roles';
import { done } from './responses';
import { email, optional } from './fields';
import { route } from './route';
import { newPassword, user } from './users';

export const signedIn = z.object({
  accessToken: z.string(),
  /** How long the access token lasts, in seconds. */
  expiresIn: z.number(),
  refreshToken: z.string(),
  user,
});
export type SignedIn = z.infer<typeof signedIn>;

const password = z.string({ error: 'Enter your password.' }).min(1, 'Enter your password.').max(200);
const withRefreshToken = z.object({ refreshToken: z.string().max(200) });
const code = z
  .string({ error: 'Enter the code.' })
  .trim()
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');

const passwordChange = z.object({ currentPassword: optional(password), code: optional(code), newPassword });
export type PasswordChange = z.infer<typeof passwordChange>;

export const authRoutes = {
  login: route({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    roles: 'public',
    body: z.object({ email, password }),
    response: signedIn,
  }),
  requestCode: route({
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Email a one-time code, if the address has an account',
    roles: 'public',
    body: z.object({ email }),
    response: done,
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in with a one-time code',
    roles: 'public',
    body: z.object({ email, code }),
    response: signedIn,
  }),
  refresh: route({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    roles: 'public',
    body: withRefreshToken,
    response: signedIn,
  }),
  logout: route({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the sign-in that a refresh token belongs to',
    roles: 'public',
    body: withRefreshToken,
    response: done,
  }),
  setPassword: route({
    method: 'POST',
    path: '/auth/password',
    summary: 'Set a password and end other sign-ins. It takes the current one or a code, unless a code was just used',
    roles: ROLES,
    body: passwordChange,
    response: user,
  }),
};
