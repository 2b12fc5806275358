import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl, { from });
  return { send: async (mail) => void (await transport.sendMail(mail)) };
}

/** Mail and pages are written in the app's two languages. */
export const mailLanguage = (businessLanguage: string) => (businessLanguage === 'az' ? 'az' : 'en');
