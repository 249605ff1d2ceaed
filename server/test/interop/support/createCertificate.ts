import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

/** A self-signed certificate from OpenSSL, in a directory that is deleted when the test ends. */
export async function createCertificate(subjectAltName: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'gaugehouse-interop-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const certificateFile = path.join(directory, 'certificate.pem');
  const keyFile = path.join(directory, 'key.pem');
  await promisify(execFile)('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '2', '-subj', '/CN=Interop peer'],
    ...['-addext', `subjectAltName=${subjectAltName}`, '-out', certificateFile, '-keyout', keyFile],
  ]);
  return { directory, certificateFile, keyFile, pem: await readFile(certificateFile, 'utf8') };
}
