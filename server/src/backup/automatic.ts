import { execFile } from 'node:child_process';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { type BackupStatus, MINUTE_MS } from '@chores/core';
import type { FastifyBaseLogger } from 'fastify';
import { hasAccounts } from '../api/accounts/queries';
import type { Clock, ClockWatch } from '../clock';
import type { Config } from '../config';
import type { Database, Db } from '../db/database';
import { ROOT } from '../installation';
import { StartupError } from '../startupError';
import { DRAFT_SUFFIX, writeBackupOn } from './write';

const KEPT = 7;
const RETRY_MS = 10 * MINUTE_MS;
const TIME_LIMIT_MS = 6 * 60 * MINUTE_MS;

/** Nothing in the folder is deleted unless its name begins like this. */
const NAME = /^auto-(\d{4}-\d\d-\d\d)(-before-migration-\d+)?\.gz/;
const dateOf = (instant: string) => instant.slice(0, 10);
const dailyName = (date: string) => `auto-${date}.gz`;

/** This program, as its bundle or from its sources. */
const PROGRAM = import.meta.url.endsWith('.ts')
  ? ['--import', 'tsx', join(ROOT, 'server/src/cli/main.ts')]
  : [join(ROOT, 'dist/server/main.js')];

const makeFolder = (folder: string) => mkdir(folder, { recursive: true, mode: 0o700 });

/** Newest first. One dated after today was made under a wrong clock, and counts as the oldest. */
async function contentsOf(folder: string, today: string) {
  const names = await readdir(folder).catch(() => []);
  const all = names
    .sort()
    .reverse()
    .flatMap((name) => {
      const [whole, date] = NAME.exec(name) ?? [];
      return date ? [{ name, date, whole: whole === name }] : [];
    });
  all.sort((a, b) => Number(a.date > today) - Number(b.date > today));
  return {
    backups: all.filter(({ whole }) => whole),
    drafts: all.filter(({ name }) => name.endsWith(DRAFT_SUFFIX)),
  };
}

const remove = (folder: string, entries: { name: string }[]) =>
  Promise.all(entries.map(({ name }) => rm(join(folder, name), { recursive: true, force: true })));

export async function backUpBeforeMigration(db: Db, folder: string, next: number, now: string) {
  const file = join(folder, `auto-${dateOf(now)}-before-migration-${next}.gz`);
  try {
    await makeFolder(folder);
    await rm(file, { force: true });
    await writeBackupOn(db, file);
  } catch (cause) {
    const reason = (cause as Error).message.replace(/\.$/, '');
    throw new StartupError(
      `The database was not upgraded, because it must be backed up first. ${reason}. Make room, or set BACKUP_DIR to another folder.`,
      { cause },
    );
  }
}

export async function deleteOldBackups({ backupDir }: Config, now: string): Promise<void> {
  if (!backupDir) return;
  const { backups } = await contentsOf(backupDir, dateOf(now));
  await remove(backupDir, backups.slice(KEPT));
}

/** In a process of its own, a backup holds up no request and gives its memory back. */
async function runBackup({ dataDir, databaseUrl = '' }: Config, file: string, signal: AbortSignal) {
  await promisify(execFile)(process.execPath, [...PROGRAM, 'backup', file], {
    cwd: ROOT,
    env: { ...process.env, DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
    timeout: TIME_LIMIT_MS,
    signal,
  });
}

interface Needs {
  config: Config;
  database: Database;
  clock: Clock;
  clockWatch: ClockWatch;
  log: FastifyBaseLogger;
}

/**
 * One backup for each date in UTC. The folder is the only record, so a restart, a restore or a
 * wrong clock cannot put the next one off. A failure is kept in memory, which a full disk allows.
 */
export class DailyBackup {
  private savedOn: string | undefined;
  private failure: { kind: BackupStatus['failure']; on: string; uptimeMs: number } | undefined;

  constructor(private readonly needs: Needs) {}

  async makeIfDue(signal: AbortSignal): Promise<void> {
    const { config, clock, clockWatch, log } = this.needs;
    const today = dateOf(clock.now());
    const { failure } = this;
    if (!config.backupDir || this.savedOn === today) return;
    if (failure?.on === today && clockWatch.uptimeMs() - failure.uptimeMs < RETRY_MS) return;
    try {
      if (await this.make(config.backupDir, today, signal)) this.savedOn = today;
      this.failure = undefined;
    } catch (error) {
      if (signal.aborted) return;
      const { stderr, message } = error as Error & { stderr?: string };
      const reason = stderr?.trim() || message;
      const kind = /ENOSPC|EDQUOT|is full/.test(reason) ? 'disk_full' : 'other';
      this.failure = { kind, on: today, uptimeMs: clockWatch.uptimeMs() };
      log.error({ reason, folder: config.backupDir }, 'The daily backup failed');
    }
  }

  async status(): Promise<BackupStatus> {
    const { backupDir } = this.needs.config;
    if (!backupDir) return { automatic: false, lastOn: null, failure: null };
    const today = dateOf(this.needs.clock.now());
    const { backups } = await contentsOf(backupDir, today);
    const lastOn = backups.find(({ date }) => date <= today)?.date ?? null;
    return { automatic: true, lastOn, failure: this.failure?.kind ?? null };
  }

  /** False while there is nothing to save, so that an empty database pushes out no real backup. */
  private async make(folder: string, today: string, signal: AbortSignal): Promise<boolean> {
    const { config, database, clockWatch } = this.needs;
    const { backups, drafts } = await contentsOf(folder, today);
    if (backups.some(({ name }) => name === dailyName(today))) return true;
    if (!(await hasAccounts(database.db))) return false;
    // On PostgreSQL, one of today may be another server's work in progress.
    await remove(
      folder,
      drafts.filter(({ date }) => !config.databaseUrl || date !== today),
    );
    await makeFolder(folder);
    await runBackup(config, join(folder, dailyName(today)), signal);
    const now = clockWatch.steadyNow();
    if (now) await deleteOldBackups(config, now);
    return true;
  }
}
