import { z } from 'zod';
import { ApiError, createValidationError } from '../http/ApiError.js';
import { emailSchema } from '../http/commonSchemas.js';
import { defineRoute, defineSessionlessRoute, getBearerToken } from '../http/defineRoute.js';
import { passwordSchema, sessionSchema, userSchema } from './authSchemas.js';
import { checkPassword } from './checkPassword.js';
import { selectUser } from './userQueries.js';

export const authRoutes = [
  defineSessionlessRoute({
    method: 'post',
    path: '/auth/sign-in',
    operationId: 'signIn',
    summary: 'Start a session',
    authentication: 'none',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    result: sessionSchema,
    async handle({ body, request, services }) {
      const userId = await checkPassword(services, { ...body, clientAddress: request.ip });
      if (!userId) throw new ApiError(401, 'wrongCredentials', 'The email or password is wrong.');
      return services.sessions.createSession(userId);
    },
  }),
  defineSessionlessRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange the refresh token for new tokens',
    authentication: 'none',
    body: z.object({ refreshToken: z.string() }),
    result: sessionSchema,
    handle: ({ body, services }) => services.sessions.refreshSession(body.refreshToken),
  }),
  defineSessionlessRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End the session of `refreshToken`, or else of the bearer token, with its sockets and its phone',
    authentication: 'none',
    body: z.object({
      refreshToken: z.string().optional().describe('Accepted after expiry too. An unknown token gives 204'),
    }),
    async handle({ body, request, services: { sessions } }) {
      if (body.refreshToken !== undefined) return sessions.endSessionByRefreshToken(body.refreshToken);
      const { sessionId } = await sessions.requireActor(getBearerToken(request));
      return sessions.endSession(sessionId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify-password',
    operationId: 'verifyPassword',
    summary: 'Check the signed-in user’s password, before a PIN is set or reset',
    body: z.object({ password: passwordSchema }),
    async handle({ actor, body, request, services }) {
      const attempt = { email: actor.email, password: body.password, clientAddress: request.ip };
      if (!(await checkPassword(services, attempt)))
        throw createValidationError({ password: 'That password is wrong.' });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user and their grants',
    result: userSchema,
    handle: ({ actor, services }) => selectUser(services.database, actor.userId),
  }),
];
