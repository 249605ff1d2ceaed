import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MailDev } from 'maildev';

const LOOPBACK = '127.0.0.1';

export interface MailCatcher {
  /** The server settings that send mail to it. */
  readonly environment: { SMTP_URL: string; MAIL_FROM: string };
  /** Empty until a message for `email` has arrived. */
  readonly getLastMailText: (email: string) => string;
  readonly stop: () => Promise<void>;
}

/** A loopback SMTP server that delivers nothing. An `smtpPort` of 0 takes a free one; `inboxPort` adds a web inbox. */
export async function startMailCatcher(smtpPort = 0, inboxPort?: number): Promise<MailCatcher> {
  const mailDirectory = await mkdtemp(path.join(tmpdir(), 'gaugehouse-mail-'));
  const inbox = inboxPort === undefined ? { disableWeb: true } : { webIp: LOOPBACK, web: inboxPort };
  const catcher = new MailDev({ ip: LOOPBACK, smtp: smtpPort, silent: true, mailDirectory, ...inbox });
  const { smtp } = await catcher.start();

  const lastTextByRecipient = new Map<string, string>();
  smtp.on('new', (mail: { to: { address: string }[]; text?: string }) => {
    for (const { address } of mail.to) lastTextByRecipient.set(address, mail.text ?? '');
  });
  return {
    environment: {
      SMTP_URL: `smtp://${LOOPBACK}:${smtp.getPort()}?ignoreTLS=true`,
      MAIL_FROM: 'gaugehouse@example.com',
    },
    getLastMailText: (email) => lastTextByRecipient.get(email) ?? '',
    async stop() {
      await catcher.stop();
      await rm(mailDirectory, { recursive: true, force: true });
    },
  };
}
