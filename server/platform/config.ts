import { isIP } from 'node:net';
import { z } from 'zod';
import { email } from '@shared/contracts/fields';
import { newPassword } from '@shared/contracts/users';
import { OperatorError } from './operator-error';

function wholeNumber(least: number, most: number): z.ZodType<number> {
  const error = `Give a whole number from ${least} to ${most}.`;
  return z.coerce.number({ error }).int({ error, abort: true }).min(least, error).max(most, error);
}

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `Give an address such as ${example}.` });

function isSubnet(text: string): boolean {
  const [, ip = '', bits = 1] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  return isIP(ip) !== 0 && Number(bits) <= (isIP(ip) === 4 ? 32 : 128);
}

const proxies = z
  .string()
  .transform((list) => (list === 'none' ? [] : list.split(',').map((entry) => entry.trim())))
  .refine((entries) => entries.every(isSubnet), 'Give addresses or ranges, such as 10.0.0.5,10.1.0.0/16, or none.');

/** Each description is a line of `pfd --help`. */
export const settings = z.object({
  PORT: wholeNumber(0, 65_535).default(3000).describe('port to listen on (3000)'),
  HOST: z.string().default('127.0.0.1').describe('address to listen on (127.0.0.1)'),
  PUBLIC_URL: address(/^https?$/, 'https://portal.firm.example')
    .optional()
    .describe('address that users open, for links in email'),
  TRUST_PROXY: proxies
    .prefault('127.0.0.1,::1')
    .describe('proxies whose X-Forwarded-For counts, or none (127.0.0.1,::1)'),
  DATA_DIR: z.string().default('data').describe('folder for the embedded database and for kept backups (data)'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database')
    .optional()
    .describe('a PostgreSQL server, in place of the embedded database'),
  ADMIN_EMAIL: email.optional().describe("the first admin's address, used while there is no account"),
  ADMIN_PASSWORD: newPassword.optional().describe("the first admin's password"),
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587')
    .optional()
    .describe("the firm's mail server"),
  MAIL_FROM: z
    .string()
    .regex(/\S@\S/, 'Give an address such as Client Portal <portal@firm.example>.')
    .default('Client Portal <portal@localhost>')
    .describe('sender of all email (Client Portal <portal@localhost>)'),
  MAIL_RETRY_BASE_MS: wholeNumber(1, 86_400_000)
    .default(30_000)
    .describe("delay before an email's first retry (30000)"),
  NEWS_DELAY_MS: wholeNumber(0, 86_400_000)
    .default(600_000)
    .describe("how long a client's news is gathered into one email (600000)"),
  FEED_PASSWORD: z.string().optional().describe('opens a ZIP for pfd import'),
  BACKUP_PASSPHRASE: z.string().optional().describe('encrypts what pfd backup writes, and opens it for pfd restore'),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], { error: 'Give silent, error, warn or info.' })
    .default('info')
    .describe('silent, error, warn or info (info)'),
});

export type Config = z.infer<typeof settings>;
export type Environment = Record<string, string | undefined>;

export function readConfig(environment: Environment): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settings.safeParse(given);
  if (result.success) return result.data;
  throw new OperatorError(result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
}
