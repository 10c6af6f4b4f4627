import {
  CODE_ALPHABETS,
  codeExpired,
  LIMITS,
  MINUTE_MS,
  type PasswordReset,
  plusMs,
  Refusal,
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
import { addGuess, forgetGuesses, refundGuess } from './guessQueries';
import { hashPassword } from './passwords';
import { lockAccount } from './queries';
import { collectResetNotes } from './resetNotes';
import { storeResetCode, takeResetCode } from './resetQueries';
import { replacePassword, signedIn } from './service';

/** In the life of one code. Past it, those in the inbox still work, whoever asked for them. */
const MOST_MAILS = 3;

const mailCountKey = (email: string) => digest(`reset mails ${email}`);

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
  const stored = await database.transaction(
    async (db) => (await lockAccount(db, email)) && storeResetCode(db, issued),
  );
  if (!stored) return;
  try {
    await sendMail(mail, { to: email, subject: 'Your password reset code', text: mailText(code) });
  } catch (error) {
    await takeResetCode(database.db, issued.codeHash, now);
    await refundGuess(database.db, [mailCountKey(email)]);
    throw error;
  }
}

/** Counts by address, with an account or without, so that the refusal tells nothing either. */
async function spendMail({ database: { db }, clock, reply }: Call, email: string): Promise<void> {
  const [now, keys] = [clock.now(), [mailCountKey(email)]];
  const [mails] = await addGuess(db, keys, now, plusMs(now, LIMITS.resetCodeMinutes * MINUTE_MS));
  if (!mails || mails.count <= MOST_MAILS) return;
  await refundGuess(db, keys);
  const minutes = Math.ceil((Date.parse(mails.resetAt) - Date.parse(now)) / MINUTE_MS);
  reply.header('retry-after', minutes * 60);
  throw new Refusal(429, {
    code: 'too_many_tries',
    message: `No new code was sent: ${MOST_MAILS} have been asked for already. Use one of those, or wait ${minutes} min.`,
  });
}

export async function requestResetCode(call: Call, email: string): Promise<void> {
  const { mail } = call.config;
  if (!mail) throw refused('no_mail', 'This server sends no mail. Ask whoever runs it for a code.');
  await spendTry(call, 'mail', email);
  await spendMail(call, email);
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
    await forgetGuesses(database.db, mailCountKey(email));
    hangUpSignedOut(call, await familyOfAccount(database.db, session.accountId));
    return session;
  });
}
