import {
  acceptInvitation,
  acceptInvitationAsCurrentUser,
  previewInvitation,
  requestPasswordReset,
  resetPassword,
  signIn,
  type InvitationPreview,
} from '../../protocol/generated';
import type { Services } from '../createServices';

export interface FoundInvitation extends InvitationPreview {
  readonly code: string;
}

/** `serverAddress` is ignored during a session, which belongs to one server. */
export async function findInvitation(
  { session }: Services,
  { serverAddress, code }: { serverAddress: string; code: string },
): Promise<FoundInvitation> {
  if (!session.store.getState().user) await session.setServerAddress(serverAddress);
  const { data } = await previewInvitation({ client: session.publicApiClient, body: { code } });
  return { ...data, code };
}

export async function joinAsNewUser(
  { session }: Services,
  body: { code: string; displayName: string; password: string },
): Promise<void> {
  const { data } = await acceptInvitation({ client: session.publicApiClient, body });
  await session.startSession(data);
}

/** The session starts last, because starting it closes the screen that would show a refusal. */
export async function signInAndJoin(
  { session }: Services,
  { email, code }: FoundInvitation,
  password: string,
): Promise<void> {
  const client = session.publicApiClient;
  const { data } = await signIn({ client, body: { email, password } });
  await acceptInvitationAsCurrentUser({
    client,
    headers: { Authorization: `Bearer ${data.accessToken}` },
    body: { code },
  });
  await session.startSession(data);
}

/** Resolves to the id of the site that the user has joined. */
export async function joinAsCurrentUser({ apiClient }: Services, code: string): Promise<string> {
  const { data } = await acceptInvitationAsCurrentUser({ client: apiClient, body: { code } });
  return data.siteId;
}

export async function sendResetCode(
  { session }: Services,
  { serverAddress, email }: { serverAddress: string; email: string },
): Promise<void> {
  await session.setServerAddress(serverAddress);
  await requestPasswordReset({ client: session.publicApiClient, body: { email } });
}

export async function redeemResetCode(
  { session }: Services,
  { serverAddress, ...body }: { serverAddress: string; code: string; password: string },
): Promise<void> {
  await session.setServerAddress(serverAddress);
  const { data } = await resetPassword({ client: session.publicApiClient, body });
  await session.startSession(data);
}
