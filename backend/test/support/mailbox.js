import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. While `down` is true it turns every connection away. */
export async function startMailbox() {
  const mailbox = { mails: [], down: false };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) =>
      done(mailbox.down ? Object.assign(new Error('Try later'), { responseCode: 421 }) : null),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mailbox.mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    to: (address) => mailbox.mails.filter((mail) => mail.recipients.includes(address)),
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
