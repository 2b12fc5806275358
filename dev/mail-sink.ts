import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../apps/api/src/mail/mailer';

/** A local SMTP server that hands each mail to `receive` and delivers none. */
export async function startMailSink(receive: (mail: Mail) => unknown, port = 0) {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      simpleParser(stream)
        .then(({ subject = '', text = '' }) => receive({ to, subject, text }))
        .then(() => done(), done);
    },
  });
  const listener = sink.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => sink.close(resolve)),
  };
}
