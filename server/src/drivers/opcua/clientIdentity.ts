import type { webcrypto } from 'node:crypto';
import { hostname } from 'node:os';
import { crypto_utils as opcCrypto, type OPCUAClientOptions } from 'node-opcua-client';
import { decryptText, encryptText } from '../../runtime/encryption.js';
import { DeviceError, type DriverContext } from '../driver.js';

export const APPLICATION_NAME = 'Gaugehouse';
export const APPLICATION_URI = 'urn:gaugehouse:server';
const KEY_BIT_COUNT = 2048;
const VALIDITY_DAYS = 20 * 365;
/** A controller whose clock is behind would refuse a certificate that starts now. */
const BACKDATING_MS = 365 * 24 * 3_600_000;

export type ClientIdentity = NonNullable<OPCUAClientOptions['certificateKeyPairProvider']>;
type Dependencies = Pick<DriverContext, 'database' | 'secretKey' | 'clock'>;

interface StoredIdentity {
  certificatePem: string;
  encryptedPrivateKey: Buffer;
}

async function generateIdentity({ secretKey, clock }: Dependencies): Promise<StoredIdentity> {
  const privateKey = (await opcCrypto.generatePrivateKey(KEY_BIT_COUNT)) as webcrypto.CryptoKey;
  const { cert } = await opcCrypto.createSelfSignedCertificate({
    privateKey,
    subject: `/CN=${APPLICATION_NAME}/O=${APPLICATION_NAME}`,
    applicationUri: APPLICATION_URI,
    dns: [hostname()],
    notBefore: new Date(clock.getTimeMs() - BACKDATING_MS),
    validity: VALIDITY_DAYS,
    purpose: opcCrypto.CertificatePurpose.ForApplication,
  });
  const { privPem } = await opcCrypto.privateKeyToPEM(privateKey);
  return { certificatePem: cert, encryptedPrivateKey: encryptText(privPem, secretKey) };
}

async function selectOrInsertIdentity(dependencies: Dependencies): Promise<StoredIdentity> {
  const { database } = dependencies;
  const query = database.selectFrom('opcClientIdentity').selectAll();
  const stored = await query.executeTakeFirst();
  if (stored) return stored;
  await database
    .insertInto('opcClientIdentity')
    .values(await generateIdentity(dependencies))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return query.executeTakeFirstOrThrow();
}

function decryptPrivateKey(encryptedPrivateKey: Buffer, secretKey: Buffer): string {
  try {
    return decryptText(encryptedPrivateKey, secretKey);
  } catch {
    throw new DeviceError(
      'The server’s OPC UA certificate can’t be used, because the server’s key has changed.',
    );
  }
}

/** The certificate that this installation presents to every OPC UA server. The first call creates it. */
export async function loadClientIdentity(dependencies: Dependencies): Promise<ClientIdentity> {
  const { certificatePem, encryptedPrivateKey } = await selectOrInsertIdentity(dependencies);
  const certificate = opcCrypto.convertPEMtoDER(certificatePem);
  const privateKey = opcCrypto.makePrivateKeyFromPem(
    decryptPrivateKey(encryptedPrivateKey, dependencies.secretKey),
  );
  return {
    getCertificate: () => certificate,
    getCertificateChain: () => [certificate],
    getPrivateKey: () => privateKey,
  };
}
