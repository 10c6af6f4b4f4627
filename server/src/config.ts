import { join, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { StartupError } from './startupError';

const PORT_ERROR = 'must be a number from 0 to 65535';

const settings = z.object({
  PORT: z.coerce
    .number(PORT_ERROR)
    .int(PORT_ERROR)
    .min(0, PORT_ERROR)
    .max(65535, PORT_ERROR)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('parent-chore-tracker', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  BACKUP_DIR: z.string().optional(),
  REGISTRATION: z.enum(['open', 'invite'], 'must be open or invite').default('open'),
  BILLING: z.enum(['local', 'none'], 'must be local or none').optional(),
  TRUST_PROXY: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must start with https:// or http://', abort: true })
    .transform((text) => new URL(text))
    .refine(({ href, origin }) => href === `${origin}/`, 'must have no path, query or password')
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info', 'debug'],
      'must be silent, error, warn, info or debug',
    )
    .default('warn'),
});

export type Config = ReturnType<typeof readConfig>;

/** An empty variable counts as unset. */
export function readConfig(env: Record<string, string | undefined>) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
    throw new StartupError(problems.join(' '));
  }
  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = data;
  if (smtpUrl && !from) throw new StartupError('MAIL_FROM must be set along with SMTP_URL.');
  const backupDir =
    data.BACKUP_DIR ?? (data.DATABASE_URL ? undefined : join(data.DATA_DIR, 'backups'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    /** Without one, the server makes no backups by itself. */
    backupDir: backupDir && resolve(backupDir),
    registration: data.REGISTRATION,
    billing: data.BILLING ?? (data.DATABASE_URL ? 'none' : 'local'),
    /** The addresses or ranges of proxies whose forwarded headers count, separated by commas. */
    trustProxy: data.TRUST_PROXY,
    /** The origin at which phones reach the server, with no trailing slash. */
    publicUrl: data.PUBLIC_URL?.origin,
    mail: smtpUrl && from ? { smtpUrl, from } : undefined,
    logLevel: data.LOG_LEVEL,
  };
}
