import type { Command } from './command';
import { COMMANDS } from './commands';

export const PROGRAM = 'parent-chore-tracker';

export const usageOf = (name: string, { args }: Command) =>
  [name, ...args.map((arg) => `<${arg}>`)].join(' ');

const SETTINGS = {
  PORT: 'The port to listen on (3000)',
  HOST: 'The address to listen on (127.0.0.1; 0.0.0.0 for your home network)',
  DATA_DIR: "The embedded database's folder (in your user's data folder)",
  DATABASE_URL: 'A postgres:// address, to use PostgreSQL instead',
  BACKUP_DIR: 'Where daily backups go (backups in DATA_DIR; none with DATABASE_URL)',
  REGISTRATION: 'open, or invite to need an invitation after the first account (open)',
  TRUST_PROXY: "Your HTTPS proxy's addresses, separated by commas",
  PUBLIC_URL: 'The address at which phones reach the server, for links',
  SMTP_URL: 'An smtp:// or smtps:// address, to mail password reset codes',
  MAIL_FROM: 'The sender of that mail; needed with SMTP_URL',
  BILLING: 'local or none (local; none with DATABASE_URL)',
  LOG_LEVEL: 'silent, error, warn, info or debug (warn)',
};

const table = (rows: string[][]) =>
  rows.map(([term = '', meaning]) => `  ${term.padEnd(20)}${meaning}`).join('\n');

export const help = () => `Usage: ${PROGRAM} [command]

Commands:
${table(Object.entries(COMMANDS).map(([name, one]) => [usageOf(name, one), one.summary]))}

Options:
${table([
  ['-h, --help', 'Show this help'],
  ['-v, --version', 'Show the version'],
])}

Settings, as environment variables:
${table(Object.entries(SETTINGS))}`;
