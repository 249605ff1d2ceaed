type ServerAddressResult =
  { readonly isValid: true; readonly address: string } | { readonly isValid: false; readonly reason: string };

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const INVALID_ADDRESS: ServerAddressResult = {
  isValid: false,
  reason: 'Enter an address such as plant.example.com',
};

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Normalises `text` to an origin and optional path, with no trailing slash. The default scheme is `https:`. */
export function parseServerAddress(text: string, allowsCleartext: boolean): ServerAddressResult {
  const trimmedText = text.trim();
  if (/\s/.test(trimmedText)) return INVALID_ADDRESS;
  const url = parseUrl(SCHEME_PATTERN.test(trimmedText) ? trimmedText : `https://${trimmedText}`);
  if (!url || url.username || url.password || url.search || url.hash) return INVALID_ADDRESS;
  if (url.protocol !== 'https:' && url.protocol !== 'http:') return INVALID_ADDRESS;
  if (url.protocol === 'http:' && !allowsCleartext) {
    return { isValid: false, reason: 'The address must start with https://' };
  }
  return { isValid: true, address: url.origin + url.pathname.replace(/\/+$/, '') };
}

export function isEncryptedAddress(address: string): boolean {
  return address.startsWith('https://');
}

export function formatServerAddress(address: string): string {
  return address.replace(/^https:\/\//, '');
}

export function buildSocketUrl(address: string, accessToken: string): string {
  return `${address.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(accessToken)}`;
}
