import { defineSecret, defineString } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';

/** Every function that sends mail lists this secret. */
export const SMTP_URL = defineSecret('SMTP_URL');

const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'The sender of sign-in mails, such as: Cragling <hello@example.com>',
});

/** The library's own time-outs are longer than a function may run. */
const PATIENCE_MS = 15_000;

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

export async function sendMail(to: string, mail: Mail): Promise<void> {
  const transport = createTransport({
    url: SMTP_URL.value(),
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  await transport.sendMail({ ...mail, from: MAIL_FROM.value(), to });
}
