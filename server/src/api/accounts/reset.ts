import {
  CODE_ALPHABETS,
  codeExpired,
  LIMITS,
  MINUTE_MS,
  type PasswordReset,
  plusMs,
  refused,
  RESET_CODE_LENGTH,
} from '@chores/core';
import { type MailSettings, sendMail } from '../../gateways/mail';
import type { Call } from '../../middleware/router';
import { liftLockouts, spendTry, throttled } from '../../middleware/throttle';
import { digest, newCode } from '../../secrets';
import type { Services } from '../../services';
import { familyOfAccount } from '../family/routes';
import { hangUpSignedOut } from './devices';
import { hashPassword } from './passwords';
import { lockAccount } from './queries';
import { collectResetNotes } from './resetNotes';
import { countResetCodes, storeResetCode, takeResetCode } from './resetQueries';
import { replacePassword, signedIn } from './service';

/** Past this, nothing more is mailed. The codes in the inbox still work, whoever asked for them. */
const MOST_OPEN_CODES = 3;

const hashOf = (email: string, code: string) => digest(`${email} ${code}`);

export function newResetCode(email: string, now: string) {
  const code = newCode(CODE_ALPHABETS.caregiver, RESET_CODE_LENGTH);
  const expiresAt = plusMs(now, LIMITS.resetCodeMinutes * MINUTE_MS);
  return {
    code: code.replace(/.{4}(?=.)/g, '$&-'),
    issued: { email, codeHash: hashOf(email, code), expiresAt },
  };
}

const mailText = (code: string) => `Your code is ${code}

Enter it in Parent Chore Tracker to choose a new password.
It works once, for ${LIMITS.resetCodeMinutes} minutes.

If you did not ask for it, ignore this mail. Your password stays as it is.
`;

async function mailResetCode({ database, clock }: Services, mail: MailSettings, email: string) {
  const now = clock.now();
  const { code, issued } = newResetCode(email, now);
  const stored = await database.transaction(async (db) => {
    const account = await lockAccount(db, email);
    if (!account) return false;
    const open = await countResetCodes(db, account.id, now);
    return open < MOST_OPEN_CODES && storeResetCode(db, issued);
  });
  if (!stored) return;
  try {
    await sendMail(mail, { to: email, subject: 'Your password reset code', text: mailText(code) });
  } catch (error) {
    await takeResetCode(database.db, issued.codeHash, now);
    throw error;
  }
}

export async function requestResetCode(call: Call, email: string): Promise<void> {
  const { mail } = call.config;
  if (!mail) throw refused('no_mail', 'This server sends no mail. Ask whoever runs it for a code.');
  await spendTry(call, 'mail', email);
  // Not awaited, so that neither the answer nor its timing tells whether there is an account.
  mailResetCode(call, mail, email).catch((err: unknown) =>
    call.log.error({ err }, 'A reset code could not be mailed. Check SMTP_URL and MAIL_FROM'),
  );
}

export function resetPassword(call: Call, { email, code, password, deviceName }: PasswordReset) {
  const { database, clock } = call;
  return throttled(call, 'code', email, async () => {
    await collectResetNotes(call);
    const passwordHash = await hashPassword(password);
    const session = await database.transaction(async (db) => {
      await lockAccount(db, email);
      const accountId = await takeResetCode(db, hashOf(email, code), clock.now());
      if (!accountId) throw codeExpired();
      await replacePassword(db, accountId, passwordHash);
      return signedIn(db, accountId, deviceName, clock.now());
    });
    await liftLockouts(database.db, email);
    hangUpSignedOut(call, await familyOfAccount(database.db, session.accountId));
    return session;
  });
}
