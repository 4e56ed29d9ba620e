import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const listeners = [];

afterAll(() =>
  Promise.all(listeners.map((listener) => new Promise((closed) => listener.close(closed)))),
);

/** A real SMTP listener on loopback. While `refusal` is set, it turns mail down in those words. */
export async function openMailbox(options = {}) {
  const mailbox = { messages: [], logins: [], refusal: null };
  const listener = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    ...options,
    onAuth({ username, password }, { secure }, done) {
      mailbox.logins.push({ password, secure });
      done(null, { user: username });
    },
    async onData(stream, { envelope }, done) {
      const message = {
        to: envelope.rcptTo.map(({ address }) => address),
        text: await text(stream),
      };
      if (mailbox.refusal) return done(new Error(mailbox.refusal));
      mailbox.messages.push(message);
      done();
    },
  });
  // A sender that distrusts the certificate hangs up, which the listener reports as an error.
  listener.on('error', () => {});
  listeners.push(listener);
  await new Promise((listening) => listener.listen(0, '127.0.0.1', listening));

  mailbox.settings = {
    SMTP_URL: `smtp://127.0.0.1:${listener.server.address().port}`,
    MAIL_FROM: 'shop@example.com',
  };
  return mailbox;
}
