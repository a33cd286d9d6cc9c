import nodemailer from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { SECOND } from '../utils/time.js';

const PATIENCE = 10 * SECOND;

/** The operator's mail server, or null when there is none. */
export function createMail({ SMTP_URL, MAIL_FROM, PUBLIC_URL }) {
  if (!SMTP_URL) return null;
  const from =
    MAIL_FROM ?? `Driver Messaging <no-reply@${new URL(PUBLIC_URL ?? SMTP_URL).hostname}>`;
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return {
    senderAddress: parseAddresses(from, { flatten: true })[0]?.address,
    // Given as an object, the address is never parsed as a list of recipients.
    send: ({ to, ...mail }) => transport.sendMail({ from, to: { name: '', address: to }, ...mail }),
  };
}
