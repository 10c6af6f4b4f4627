import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on the loopback interface, which needs a login and keeps what it is sent. */
export async function startMailServer() {
  const mails: { to: string[]; source: string; code: string | undefined }[] = [];
  const state = { refusing: false, refused: 0 };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onMailFrom(_from, _session, done) {
      if (state.refusing) state.refused += 1;
      done(state.refusing ? new Error('Not now') : null);
    },
    async onData(stream, { envelope }, done) {
      const source = await text(stream);
      const to = envelope.rcptTo.map(({ address }) => address);
      mails.push({ to, source, code: /Your code is (\S+)/.exec(source)?.[1] });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  return Object.assign(state, {
    env: {
      SMTP_URL: `smtp://chores:p%40ss@127.0.0.1:${port}`,
      MAIL_FROM: 'Chores <chores@example.com>',
    },
    mailsTo: (email: string) => mails.filter(({ to }) => to.includes(email)),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
