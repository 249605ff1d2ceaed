type AppLink =
  | { readonly kind: 'invitation'; readonly code: string; readonly serverAddress?: string }
  | { readonly kind: 'passwordReset'; readonly code: string };

const LINK_PATTERN = /^gaugehouse:\/\/(accept-invitation|reset-password)\/?\?(.*)$/;

/** Recognises the links in the server's emails. Returns null for any other URL. */
export function parseAppLink(url: string): AppLink | null {
  const [, path, queryText] = LINK_PATTERN.exec(url) ?? [];
  const query = new URLSearchParams(queryText ?? '');
  const code = query.get('code');
  if (!code) return null;
  return path === 'reset-password'
    ? { kind: 'passwordReset', code }
    : { kind: 'invitation', code, serverAddress: query.get('server') ?? undefined };
}
