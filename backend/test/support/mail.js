import { after } from 'node:test';
import { startMailbox } from './mailbox.js';
import { useServer } from './server.js';

/** One server for a whole test file, which sends to `server.mailbox`. */
export function useMailingServer(env) {
  const server = useServer(async () => {
    const mailbox = await startMailbox();
    server.mailbox = mailbox;
    return { SMTP_URL: mailbox.url, ...env };
  });
  after(() => server.mailbox.stop());
  return server;
}

export const codeIn = (mail) => mail.text.match(/\b\d{6}\b/)?.[0];

/** A mail's headers and text, decoded. */
export const wholeMail = ({ headerLines, subject, text }) =>
  [...headerLines.map(({ line }) => line), subject, text].join('\n');
