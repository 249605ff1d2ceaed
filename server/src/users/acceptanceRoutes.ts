import type { Request } from 'express';
import { z } from 'zod';
import type { Grant } from '../access/accessSchemas.js';
import { writeAuditEntries, writeAuditEntry } from '../audit/writeAuditEntries.js';
import { newPasswordSchema, sessionSchema } from '../auth/authSchemas.js';
import { hashPassword } from '../auth/passwords.js';
import { selectUser } from '../auth/userQueries.js';
import type { Database } from '../database/database.js';
import { ApiError, createForbiddenError, createValidationError } from '../http/ApiError.js';
import { idSchema, nameSchema } from '../http/commonSchemas.js';
import { defineRoute, defineSessionlessRoute } from '../http/defineRoute.js';
import type { Services } from '../services.js';
import {
  lockAccount,
  replaceMemberGrants,
  selectAccountByEmail,
  selectMemberGrants,
} from './accountQueries.js';
import { filterExistingGrants } from './authorizeManager.js';
import { hashCode } from './emailedCodes.js';
import { createGrantAuditEntries } from './grantAudit.js';
import { canManageAllGrants, compareGrants, deduplicateGrants } from './grantRules.js';
import { deleteInvitation, selectInvitations } from './invitationQueries.js';
import { codeSchema, invitationPreviewSchema } from './userSchemas.js';

interface ValidInvitation {
  codeHash: string;
  siteId: string;
  siteName: string;
  email: string;
  invitedByName: string;
  grants: Grant[];
}

function createInvalidCodeError(): ApiError {
  return createValidationError({ code: 'This code is wrong, used or expired. Ask for a new invitation.' });
}

async function findValidInvitation(
  { database, catalog, clock }: Services,
  codeHash: string,
): Promise<ValidInvitation | undefined> {
  const [invitation] = await selectInvitations(database, 'codeHash', codeHash);
  const site = invitation && catalog.getSite(invitation.siteId);
  if (!invitation || !site || Date.parse(invitation.expiresAt) <= clock.getTimeMs()) return undefined;
  const grants = filterExistingGrants(site, invitation.grants);
  // Otherwise a manager who is about to be removed could leave themselves a way back in.
  const inviter = await selectUser(database, invitation.invitedBy);
  if (grants.length === 0 || !canManageAllGrants(inviter, site.id, grants)) return undefined;
  return { ...invitation, codeHash, siteName: site.name, grants };
}

async function requireValidInvitation(
  services: Services,
  request: Request,
  code: string,
): Promise<ValidInvitation> {
  const invitation = await services.attemptThrottle.runAttempt({ clientAddress: request.ip }, () =>
    findValidInvitation(services, hashCode(code)),
  );
  if (!invitation) throw createInvalidCodeError();
  return invitation;
}

/** Uses up the invitation, and adds its grants to those that the user already has. */
async function redeemInvitation(
  transaction: Database,
  invitation: ValidInvitation,
  userId: string,
): Promise<void> {
  const { siteId } = invitation;
  const { displayName } = await lockAccount(transaction, userId);
  if (!(await deleteInvitation(transaction, 'codeHash', invitation.codeHash))) throw createInvalidCodeError();
  const previousGrants = await selectMemberGrants(transaction, siteId, userId);
  const grants = deduplicateGrants([...previousGrants, ...invitation.grants]);
  await replaceMemberGrants(transaction, { siteId, userId }, grants);
  const entry = {
    actor: { userId, displayName },
    action: 'invitation.accepted',
    target: { id: userId, name: displayName },
  } as const;
  await writeAuditEntries(
    transaction,
    createGrantAuditEntries(entry, siteId, compareGrants(previousGrants, grants)),
  );
}

async function insertAccount(
  transaction: Database,
  account: { email: string; displayName: string; passwordHash: string },
): Promise<string> {
  const { email, displayName } = account;
  const user = await transaction
    .insertInto('users')
    .values(account)
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user)
    throw new ApiError(
      409,
      'accountExists',
      'This email already has an account. Sign in to accept the invitation.',
    );
  await writeAuditEntry(transaction, {
    actor: { userId: user.id, displayName },
    scope: null,
    action: 'user.created',
    target: { id: user.id, name: displayName },
    after: { email },
  });
  return user.id;
}

export const acceptanceRoutes = [
  defineSessionlessRoute({
    method: 'post',
    path: '/auth/preview-invitation',
    operationId: 'previewInvitation',
    summary: 'Describe the invitation that a code belongs to, without using it up',
    authentication: 'none',
    body: z.object({ code: codeSchema }),
    result: invitationPreviewSchema,
    async handle({ body, request, services }) {
      const { email, siteName, invitedByName } = await requireValidInvitation(services, request, body.code);
      return {
        email,
        siteName,
        invitedByName,
        hasAccount: (await selectAccountByEmail(services.database, email)) !== undefined,
      };
    },
  }),
  defineSessionlessRoute({
    method: 'post',
    path: '/auth/accept-invitation',
    operationId: 'acceptInvitation',
    summary: 'Create an account from an invitation, and start a session',
    authentication: 'none',
    body: z.object({ code: codeSchema, displayName: nameSchema, password: newPasswordSchema }),
    result: sessionSchema,
    async handle({ body: { code, displayName, password }, request, services }) {
      const invitation = await requireValidInvitation(services, request, code);
      const passwordHash = await hashPassword(password);
      const userId = await services.database.transaction().execute(async (transaction) => {
        const id = await insertAccount(transaction, { email: invitation.email, displayName, passwordHash });
        await redeemInvitation(transaction, invitation, id);
        return id;
      });
      services.events.emit('accessChanged', { userId });
      return services.sessions.createSession(userId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/accept-invitation',
    operationId: 'acceptInvitationAsCurrentUser',
    summary: 'Accept an invitation that was sent to the signed-in user’s email',
    body: z.object({ code: codeSchema }),
    result: z.object({ siteId: idSchema }),
    async handle({ actor, body, request, services }) {
      const invitation = await requireValidInvitation(services, request, body.code);
      if (invitation.email !== actor.email) {
        throw createForbiddenError(
          'This invitation was sent to another email address. Sign out to accept it.',
        );
      }
      await services.database
        .transaction()
        .execute((transaction) => redeemInvitation(transaction, invitation, actor.userId));
      services.events.emit('accessChanged', { userId: actor.userId });
      return { siteId: invitation.siteId };
    },
  }),
];
