import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: number;
}

/** An SMTP server that keeps what it is sent, newest first. */
export function createMailbox() {
  const mails: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          mails.unshift({ to: address, subject, text, html: html || '', receivedAt: Date.now() });
        }
        done();
      }, done);
    },
  });
  return { mails, smtp };
}
