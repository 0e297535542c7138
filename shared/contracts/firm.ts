import { z } from 'zod';
import { MEGABYTE, optional, text } from './fields';
import { route } from './route';

export const MAX_LOGO_BYTES = 5 * MEGABYTE;

const logo = z.object({
  dataUrl: z.string().describe('A small PNG on white'),
  width: z.number(),
  height: z.number(),
});
export type Logo = z.infer<typeof logo>;

const firm = z.object({
  name: z.string().nullable(),
  registrationNumber: z.string().nullable(),
  logo: logo.nullable(),
});
export type Firm = z.infer<typeof firm>;

export const UNNAMED_FIRM: Firm = { name: null, registrationNumber: null, logo: null };

const line = (longest: number): z.ZodString => text(1, longest).regex(/^\P{Cc}*$/u, 'Keep this to one line.');

export const firmFields = z.object({ name: optional(line(80)), registrationNumber: optional(line(40)) });

const roles = ['admin'] as const;

export const firmRoutes = {
  get: route({
    method: 'GET',
    path: '/firm',
    summary: "The firm's name, registration number and logo, which the sign-in screen shows",
    roles: 'public',
    response: firm,
  }),
  update: route({
    method: 'PATCH',
    path: '/firm',
    summary: "Set the firm's name or registration number",
    roles,
    body: firmFields,
    response: firm,
  }),
  setLogo: route({
    method: 'POST',
    path: '/firm/logo',
    summary: "Replace the firm's logo with a PNG or JPEG",
    roles,
    upload: { maxBytes: MAX_LOGO_BYTES },
    response: firm,
  }),
  removeLogo: route({
    method: 'DELETE',
    path: '/firm/logo',
    summary: "Remove the firm's logo",
    roles,
    response: firm,
  }),
};
