import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.js';
import type { MailSender } from './MailSender.js';

/** Below the app's request timeout, so that a failed invitation shows its cause. */
const SMTP_TIMEOUT_MS = 8000;

/** Undefined if the settings name no SMTP server. */
export function createSmtpSender({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): MailSender | undefined {
  if (!SMTP_URL) return undefined;
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
