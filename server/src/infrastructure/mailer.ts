import { ApiError } from '@fairsies/contract';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

export interface Mailer {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer reads the transport's options from the URL's query.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(url.href);

  return {
    async sendMail({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // The SMTP server's reply can quote the recipient, so only its codes are kept.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new ApiError(
          'MAIL_UNAVAILABLE',
          "We couldn't send the e-mail. Check the address, or try again in a minute.",
          {
            cause: new Error(
              `SMTP delivery failed with code ${code}, responseCode ${responseCode}`,
            ),
          },
        );
      }
    },
  };
}
