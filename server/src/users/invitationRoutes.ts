import { randomUUID } from 'node:crypto';
import type { Request } from 'express';
import { z } from 'zod';
import type { Grant } from '../access/accessSchemas.js';
import { type Actor, canViewSite } from '../access/permissions.js';
import { writeAuditEntries } from '../audit/writeAuditEntries.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { createListSchema, emailSchema, idSchema } from '../http/commonSchemas.js';
import { defineRoute } from '../http/defineRoute.js';
import type { CatalogSite } from '../plant/catalogTypes.js';
import { siteParamsSchema } from '../plant/plantSchemas.js';
import type { Services } from '../services.js';
import { composeInvitationMail, INVITATION_LIFETIME_DAYS, requireMailSender } from './accountMail.js';
import { selectAccountByEmail, selectMemberGrants } from './accountQueries.js';
import { rejectSelfChange, requireAssignableGrants, requireManagedSite } from './authorizeManager.js';
import { generateCode, hashCode } from './emailedCodes.js';
import { createGrantAuditEntries } from './grantAudit.js';
import { canManageAllGrants, canManageGrant, compareGrants, deduplicateGrants } from './grantRules.js';
import { deleteInvitation, selectInvitations, type StoredInvitation } from './invitationQueries.js';
import { grantListSchema, type Invitation, invitationSchema } from './userSchemas.js';

const DAY_MS = 24 * 3_600_000;

const invitationParamsSchema = z.object({ invitationId: idSchema });

interface SendContext {
  services: Services;
  actor: Actor;
  request: Request;
  site: CatalogSite;
}

interface InvitationDraft {
  /** Set to replace the code of an existing invitation. */
  id?: string;
  email: string;
  grants: Grant[];
}

async function listManagedInvitations(
  services: Services,
  actor: Actor,
  siteId: string,
): Promise<Invitation[]> {
  const invitations = await selectInvitations(services.database, 'siteId', siteId);
  return invitations
    .filter(({ grants }) => canManageAllGrants(actor, siteId, grants))
    .map((invitation) => invitationSchema.parse(invitation));
}

async function requireInvitation(
  services: Services,
  actor: Actor,
  invitationId: string,
): Promise<{ invitation: StoredInvitation; site: CatalogSite }> {
  const [invitation] = await selectInvitations(services.database, 'id', invitationId);
  if (!invitation || !canViewSite(actor, invitation.siteId)) throw createNotFoundError('invitation');
  const site = requireManagedSite(services, actor, invitation.siteId);
  if (!canManageAllGrants(actor, site.id, invitation.grants)) throw createNotFoundError('invitation');
  return { invitation, site };
}

async function rejectDuplicate({ services, actor, site }: SendContext, email: string): Promise<void> {
  const createConflict = (code: string, reason: string): ApiError =>
    new ApiError(409, code, reason, { email: reason });
  const account = await selectAccountByEmail(services.database, email);
  const grants = account ? await selectMemberGrants(services.database, site.id, account.id) : [];
  if (grants.some((grant) => canManageGrant(actor, site.id, grant))) {
    throw createConflict('alreadyMember', 'This person already has access. Change their roles instead.');
  }
  const invitations = await listManagedInvitations(services, actor, site.id);
  if (invitations.some((invitation) => invitation.email === email)) {
    throw createConflict(
      'alreadyInvited',
      'This person has already been invited. Resend or revoke that invitation.',
    );
  }
}

async function mailNewCode({ services, actor, request, site }: SendContext, email: string): Promise<string> {
  const mailSender = requireMailSender(services);
  const code = generateCode();
  const serverAddress = `${request.protocol}://${request.host}`;
  try {
    await mailSender.sendMail(
      composeInvitationMail({
        email,
        code,
        serverAddress,
        siteName: site.name,
        inviterName: actor.displayName,
      }),
    );
  } catch (error) {
    services.logger.warn({ err: error }, 'Sending an invitation failed');
    throw new ApiError(
      503,
      'mailFailed',
      'The email couldn’t be sent. Check the address, or try again later.',
    );
  }
  return code;
}

/** The email goes first: if it fails nothing has changed, and no transaction waits for the SMTP server. */
async function sendInvitation(context: SendContext, draft: InvitationDraft): Promise<Invitation> {
  const { services, actor, site } = context;
  const { id = randomUUID(), email, grants } = draft;
  const code = await mailNewCode(context, email);
  const nowMs = services.clock.getTimeMs();
  const invitation = {
    id,
    siteId: site.id,
    email,
    sentAt: new Date(nowMs).toISOString(),
    expiresAt: new Date(nowMs + INVITATION_LIFETIME_DAYS * DAY_MS).toISOString(),
  };
  await services.database.transaction().execute(async (transaction) => {
    if (draft.id && !(await deleteInvitation(transaction, 'id', id))) throw createNotFoundError('invitation');
    await transaction
      .insertInto('invitations')
      .values({
        ...invitation,
        grants: JSON.stringify(grants),
        codeHash: hashCode(code),
        invitedBy: actor.userId,
      })
      .execute();
    const entry = { actor, action: 'invitation.sent', target: { id, name: email } } as const;
    await writeAuditEntries(transaction, createGrantAuditEntries(entry, site.id, compareGrants([], grants)));
  });
  return { ...invitation, grants, invitedByName: actor.displayName };
}

export const invitationRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites/:siteId/invitations',
    operationId: 'listInvitations',
    summary: 'List the invitations that have not been accepted',
    params: siteParamsSchema,
    result: createListSchema(invitationSchema),
    async handle({ actor, params: { siteId }, services }) {
      requireManagedSite(services, actor, siteId);
      return { items: await listManagedInvitations(services, actor, siteId), nextCursor: null };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/sites/:siteId/invitations',
    operationId: 'createInvitation',
    summary: 'Email a single-use code that grants roles on a site',
    params: siteParamsSchema,
    body: z.object({ email: emailSchema, grants: grantListSchema.min(1, 'Choose at least one role.') }),
    result: invitationSchema,
    successStatus: 201,
    async handle({ actor, params, body: { email, grants }, request, services }) {
      const site = requireManagedSite(services, actor, params.siteId);
      rejectSelfChange(actor, email === actor.email);
      requireAssignableGrants(actor, site, grants);
      const context = { services, actor, request, site };
      await rejectDuplicate(context, email);
      return sendInvitation(context, { email, grants: deduplicateGrants(grants) });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/invitations/:invitationId/resend',
    operationId: 'resendInvitation',
    summary: 'Email a new code, which replaces the previous one',
    params: invitationParamsSchema,
    result: invitationSchema,
    async handle({ actor, params, request, services }) {
      const { invitation, site } = await requireInvitation(services, actor, params.invitationId);
      rejectSelfChange(actor, invitation.email === actor.email);
      return sendInvitation({ services, actor, request, site }, invitation);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/invitations/:invitationId',
    operationId: 'revokeInvitation',
    summary: 'Revoke an invitation',
    params: invitationParamsSchema,
    async handle({ actor, params, services }) {
      const { invitation } = await requireInvitation(services, actor, params.invitationId);
      const { id, siteId, email, grants } = invitation;
      await services.database.transaction().execute(async (transaction) => {
        if (!(await deleteInvitation(transaction, 'id', id))) throw createNotFoundError('invitation');
        const entry = { actor, action: 'invitation.revoked', target: { id, name: email } } as const;
        await writeAuditEntries(
          transaction,
          createGrantAuditEntries(entry, siteId, compareGrants(grants, [])),
        );
      });
    },
  }),
];
