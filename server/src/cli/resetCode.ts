import { email as emailAddress, LIMITS } from '@chores/core';
import { newResetCode } from '../api/accounts/reset';
import { leaveResetNote } from '../api/accounts/resetNotes';
import { storeResetCode } from '../api/accounts/resetQueries';
import { systemClock } from '../clock';
import { StartupError } from '../startupError';
import type { Command } from './command';
import { assertDatabaseExists, withDatabase } from './withDatabase';

export const resetCode: Command = {
  args: ['email'],
  summary: 'Issue a code for somebody who forgot their password',
  async run(config, typed) {
    const { data: email } = emailAddress.safeParse(typed);
    if (!email) throw new StartupError(`"${typed}" is not an e-mail address.`);
    assertDatabaseExists(config);

    const { code, issued } = newResetCode(email, systemClock.now());
    if (!config.databaseUrl) leaveResetNote(config.dataDir, issued);
    else if (!(await withDatabase(config, ({ db }) => storeResetCode(db, issued)))) {
      throw new StartupError(`There is no account for ${email}.`);
    }
    console.log(
      [
        code,
        `It works once, for ${LIMITS.resetCodeMinutes} minutes, for the account of ${email}.`,
        'They enter it under “Forgot password?” on the sign-in screen.',
      ].join('\n'),
    );
  },
};
