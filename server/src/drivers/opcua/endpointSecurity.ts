import { X509Certificate } from 'node:crypto';
import {
  type EndpointDescription,
  MessageSecurityMode,
  crypto_utils as opcCrypto,
  SecurityPolicy,
  UserTokenType,
} from 'node-opcua-client';
import { DeviceError, type DriverDevice } from '../driver.js';
import { normalizeFingerprint } from './fingerprint.js';

/** In order of preference. The policies built on SHA-1 are left out. */
const SECURE_POLICIES: readonly string[] = [
  SecurityPolicy.Basic256Sha256,
  SecurityPolicy.Aes256_Sha256_RsaPss,
  SecurityPolicy.Aes128_Sha256_RsaOaep,
];
const PASSWORD_ENCRYPTING_POLICIES = [
  ...SECURE_POLICIES,
  SecurityPolicy.Basic256,
  SecurityPolicy.Basic128Rsa15,
];

const MODE_NAMES = { SignAndEncrypt: 'signed and encrypted', Sign: 'signed', None: 'unsecured' };

interface ChannelSecurity {
  readonly securityMode: MessageSecurityMode;
  readonly securityPolicy: string;
  /** The certificate that the engineer trusts. The channel and the password are encrypted to it. */
  readonly serverCertificate: Buffer | undefined;
}

function requireTrustedCertificate(chain: Buffer | null, trustedFingerprint: string | undefined): Buffer {
  const [certificate] = chain?.length ? opcCrypto.split_der(chain) : [];
  if (!certificate) throw new DeviceError('The OPC UA server has no certificate, so it can’t be trusted.');
  const fingerprint = new X509Certificate(certificate).fingerprint256;
  if (!trustedFingerprint) {
    throw new DeviceError(
      'The OPC UA server’s certificate isn’t trusted yet. Check its fingerprint.',
      fingerprint,
    );
  }
  if (normalizeFingerprint(trustedFingerprint) !== normalizeFingerprint(fingerprint)) {
    throw new DeviceError(
      'The OPC UA server’s certificate has changed. Check its new fingerprint.',
      fingerprint,
    );
  }
  return certificate;
}

/** Throws a DeviceError if the server lacks the device's security mode, or its certificate is not trusted. */
export function selectChannelSecurity(
  endpoints: readonly EndpointDescription[],
  device: DriverDevice,
): ChannelSecurity {
  const { securityMode: modeName = 'SignAndEncrypt', trustedFingerprint } = device.options;
  const securityMode = MessageSecurityMode[modeName];
  for (const securityPolicy of modeName === 'None' ? [SecurityPolicy.None] : SECURE_POLICIES) {
    const endpoint = endpoints.find(
      (candidate) =>
        candidate.securityMode === securityMode && candidate.securityPolicyUri === securityPolicy,
    );
    if (!endpoint) continue;
    const needsTrust = modeName !== 'None' || device.credentials !== undefined;
    const serverCertificate = needsTrust
      ? requireTrustedCertificate(endpoint.serverCertificate, trustedFingerprint)
      : undefined;
    return { securityMode, securityPolicy, serverCertificate };
  }
  throw new DeviceError(
    `The OPC UA server doesn’t offer a supported ${MODE_NAMES[modeName]} connection. Change its security settings, or this device’s.`,
  );
}

/** Every matching endpoint and token policy must encrypt, since the library chooses among them. */
export function assertPasswordIsEncrypted(
  endpoints: readonly EndpointDescription[],
  security: ChannelSecurity,
): void {
  if (security.securityMode === MessageSecurityMode.SignAndEncrypt) return;
  const isEncrypted = endpoints
    .filter(({ securityMode }) => securityMode === security.securityMode)
    .flatMap((endpoint) => endpoint.userIdentityTokens ?? [])
    .filter(({ tokenType }) => tokenType === UserTokenType.UserName)
    .every((token) =>
      PASSWORD_ENCRYPTING_POLICIES.includes(token.securityPolicyUri || security.securityPolicy),
    );
  if (!isEncrypted) {
    throw new DeviceError(
      'The OPC UA server asks for the password unencrypted. Use an encrypted connection.',
    );
  }
}
