import { networkInterfaces } from 'node:os';
import type { Config } from '../config';
import { APP_PATHS } from '../web/apps';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

const networkAddresses = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

function reach({ host }: Config, url: string): string[] {
  if (EVERY_ADDRESS.includes(host)) {
    const { port } = new URL(url);
    return networkAddresses().map((address) => `On your network: http://${address}:${port}`);
  }
  return ['127.0.0.1', '::1', 'localhost'].includes(host)
    ? ['Only this computer can reach it. Set HOST=0.0.0.0 to open it to your home network.']
    : [];
}

/** What a server prints once it is ready. */
export const banner = (config: Config, url: string) =>
  [
    '',
    'Parent Chore Tracker is running.',
    '',
    `  Parent app  ${url}${APP_PATHS.parent}`,
    `  Child app   ${url}${APP_PATHS.child}`,
    `  API         ${url}/openapi.json`,
    `  Data        ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}`,
    `  Backups     ${config.backupDir ?? 'None. Set BACKUP_DIR for one a day.'}`,
    '',
    ...reach(config, url),
    ...(config.billing === 'none'
      ? ['No family can subscribe once its trial ends. Set BILLING=local to let them, for free.']
      : []),
  ].join('\n');
