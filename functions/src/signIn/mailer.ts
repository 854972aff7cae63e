import { createTransport } from 'nodemailer';

// Shorter than the clients' timeout, so that they can report a mail failure as such.
const SMTP_TIMEOUT_MS = 8_000;

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with an error that is safe to log: it names neither `recipient` nor `content`. */
  sendEmail(recipient: string, content: EmailContent): Promise<void>;
}

export function createSmtpMailer({ url, sender }: { url: string; sender: string }): Mailer {
  return {
    async sendEmail(recipient, content) {
      try {
        await createTransport({
          url,
          dnsTimeout: SMTP_TIMEOUT_MS,
          connectionTimeout: SMTP_TIMEOUT_MS,
          greetingTimeout: SMTP_TIMEOUT_MS,
          socketTimeout: SMTP_TIMEOUT_MS,
        }).sendMail({ ...content, from: sender, to: { name: '', address: recipient } });
      } catch (error) {
        // The original error is dropped, because SMTP replies quote the recipient.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`SMTP delivery failed with code ${code}, responseCode ${responseCode}`);
      }
    },
  };
}
