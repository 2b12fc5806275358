import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// The defaults would let a silent server hold a job for ten minutes.
const timeouts = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...timeouts }, { from });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}

/** The SMTP server's final word that it takes no mail for the address. Trying again wouldn't help. */
export const isUnknownRecipient = (error: Error & { command?: string; responseCode?: number }) =>
  error.command === 'RCPT TO' && error.responseCode === 550;
