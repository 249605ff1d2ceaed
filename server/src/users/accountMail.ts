import { ApiError } from '../http/ApiError.js';
import type { MailMessage, MailSender } from '../mail/MailSender.js';
import type { Services } from '../services.js';

export const INVITATION_LIFETIME_DAYS = 7;
export const PASSWORD_RESET_LIFETIME_MINUTES = 60;

interface InvitationMail {
  email: string;
  code: string;
  siteName: string;
  inviterName: string;
  serverAddress: string;
}

export function requireMailSender({ mailSender }: Pick<Services, 'mailSender'>): MailSender {
  if (mailSender) return mailSender;
  throw new ApiError(
    503,
    'mailNotConfigured',
    'This server can’t send email. Ask its administrator to set SMTP_URL and MAIL_FROM.',
  );
}

export function composeInvitationMail({
  email,
  code,
  siteName,
  inviterName,
  serverAddress,
}: InvitationMail): MailMessage {
  const linkQuery = new URLSearchParams({ code, server: serverAddress });
  return {
    to: email,
    subject: `Join ${siteName} on Gaugehouse`,
    text: [
      `${inviterName} has invited you to ${siteName} on Gaugehouse.`,
      'Open the Gaugehouse app, choose “I have an invitation code” and enter:',
      `Server address: ${serverAddress}\nInvitation code: ${code}`,
      `Or open this link on your phone:\ngaugehouse://accept-invitation?${linkQuery.toString()}`,
      `The code works once, for ${INVITATION_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
  };
}

/** It names no server address: the request is anonymous, so its Host header cannot be trusted. */
export function composePasswordResetMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Reset your Gaugehouse password',
    text: [
      'Enter this code in the Gaugehouse app to choose a new password.',
      `Reset code: ${code}`,
      `Or open this link on your phone:\ngaugehouse://reset-password?code=${code}`,
      `The code works once, for ${PASSWORD_RESET_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email: your password hasn’t changed.`,
    ].join('\n\n'),
  };
}
