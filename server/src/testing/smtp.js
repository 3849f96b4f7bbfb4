import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps the mail it takes. */
export async function startSmtp(t) {
  const mails = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => done(null, mails.push(mail) && 'Kept'), done),
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => server.close());
  return { mails, url: `smtp://127.0.0.1:${listener.address().port}` };
}
