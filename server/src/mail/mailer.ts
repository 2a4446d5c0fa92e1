import { createTransport } from 'nodemailer';
import type { Config } from '../config/config.ts';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { sendMail: (mail: Mail) => Promise<void> };

const printingMailer: Mailer = {
  async sendMail({ subject, text }) {
    console.log(`Mail (printed because SMTP_URL is unset): ${subject}\n\n${text}\n`);
  },
};

export function createMailer({ SMTP_URL, MAIL_FROM }: Config): Mailer {
  if (SMTP_URL === undefined) return printingMailer;

  const transport = createTransport(SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: MAIL_FROM }).catch((error: { code?: string }) => {
        // The SMTP server's reply can quote the recipient's address, which must not be logged.
        throw new Error(`Delivery through SMTP_URL failed with code ${error.code}`);
      });
    },
  };
}
