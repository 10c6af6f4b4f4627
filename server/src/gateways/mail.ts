import type { Config } from '../config';

export type MailSettings = NonNullable<Config['mail']>;

/** Sends one plain-text mail through the operator's SMTP server. */
export async function sendMail(
  { smtpUrl, from }: MailSettings,
  { to, ...mail }: { to: string; subject: string; text: string },
): Promise<void> {
  // Loaded on first use, because many servers never send a mail.
  const { createTransport } = await import('nodemailer');
  // As an object, the address is never parsed as a list or a name.
  await createTransport(smtpUrl).sendMail({ ...mail, from, to: { name: '', address: to } });
}
