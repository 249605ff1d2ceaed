import { z } from 'zod';
import { writeAuditEntry } from '../audit/writeAuditEntries.js';
import { newPasswordSchema, passwordSchema, sessionSchema } from '../auth/authSchemas.js';
import { checkPassword } from '../auth/checkPassword.js';
import { hashPassword } from '../auth/passwords.js';
import type { Database } from '../database/database.js';
import { createValidationError } from '../http/ApiError.js';
import { emailSchema } from '../http/commonSchemas.js';
import { defineRoute, defineSessionlessRoute } from '../http/defineRoute.js';
import type { MailSender } from '../mail/MailSender.js';
import type { Services } from '../services.js';
import {
  composePasswordResetMail,
  PASSWORD_RESET_LIFETIME_MINUTES,
  requireMailSender,
} from './accountMail.js';
import { selectAccountByEmail } from './accountQueries.js';
import { generateCode, hashCode } from './emailedCodes.js';
import { codeSchema } from './userSchemas.js';

async function storePassword(transaction: Database, userId: string, password: string): Promise<void> {
  const { displayName } = await transaction
    .updateTable('users')
    .set({ passwordHash: await hashPassword(password) })
    .where('id', '=', userId)
    .returning('displayName')
    .executeTakeFirstOrThrow();
  await transaction.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await writeAuditEntry(transaction, {
    actor: { userId, displayName },
    scope: null,
    action: 'user.passwordChanged',
    target: { id: userId, name: displayName },
  });
}

async function sendResetCode(
  { database, clock }: Services,
  mailSender: MailSender,
  email: string,
): Promise<void> {
  const account = await selectAccountByEmail(database, email);
  if (!account) return;
  const code = generateCode();
  const columns = {
    codeHash: hashCode(code),
    expiresAt: new Date(clock.getTimeMs() + PASSWORD_RESET_LIFETIME_MINUTES * 60_000),
  };
  await database
    .insertInto('passwordResets')
    .values({ userId: account.id, ...columns })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
  await mailSender.sendMail(composePasswordResetMail(email, code));
}

/** Gives the user's id, or undefined when `code` is wrong, used or expired. */
function redeemResetCode(
  { database, clock }: Services,
  code: string,
  password: string,
): Promise<string | undefined> {
  return database.transaction().execute(async (transaction) => {
    const reset = await transaction
      .deleteFrom('passwordResets')
      .where('codeHash', '=', hashCode(code))
      .where('expiresAt', '>', new Date(clock.getTimeMs()))
      .returning('userId')
      .executeTakeFirst();
    if (reset) await storePassword(transaction, reset.userId, password);
    return reset?.userId;
  });
}

export const passwordRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/change-password',
    operationId: 'changePassword',
    summary: 'Change the signed-in user’s password, and end their other sessions',
    body: z.object({ currentPassword: passwordSchema, password: newPasswordSchema }),
    async handle({ actor, body, request, services }) {
      const attempt = { email: actor.email, password: body.currentPassword, clientAddress: request.ip };
      if (!(await checkPassword(services, attempt)))
        throw createValidationError({ currentPassword: 'That password is wrong.' });
      await services.database
        .transaction()
        .execute((transaction) => storePassword(transaction, actor.userId, body.password));
      await services.sessions.endUserSessions(actor.userId, actor.sessionId);
    },
  }),
  defineSessionlessRoute({
    method: 'post',
    path: '/auth/request-password-reset',
    operationId: 'requestPasswordReset',
    summary: 'Email a reset code. The answer is the same whether or not the account exists',
    authentication: 'none',
    body: z.object({ email: emailSchema }),
    async handle({ body: { email }, request, services }) {
      const mailSender = requireMailSender(services);
      // Every request counts, under a key of its own so that it cannot block the account's sign-in.
      const source = { account: `password reset ${email}`, clientAddress: request.ip };
      await services.attemptThrottle.runAttempt(source, () => Promise.resolve(undefined));
      // Not awaited, so that the response time does not reveal whether the account exists.
      sendResetCode(services, mailSender, email).catch((error: unknown) => {
        services.logger.warn({ err: error }, 'Sending a password reset code failed');
      });
    },
  }),
  defineSessionlessRoute({
    method: 'post',
    path: '/auth/reset-password',
    operationId: 'resetPassword',
    summary: 'Set a new password with an emailed code, end every session, and start a new one',
    authentication: 'none',
    body: z.object({ code: codeSchema, password: newPasswordSchema }),
    result: sessionSchema,
    async handle({ body, request, services }) {
      const userId = await services.attemptThrottle.runAttempt({ clientAddress: request.ip }, () =>
        redeemResetCode(services, body.code, body.password),
      );
      if (!userId)
        throw createValidationError({ code: 'This code is wrong, used or expired. Ask for a new one.' });
      await services.sessions.endUserSessions(userId);
      return services.sessions.createSession(userId);
    },
  }),
];
