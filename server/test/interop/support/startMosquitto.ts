import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { reservePort } from '../../../dev/reservePort.js';
import { createCertificate } from './createCertificate.js';
import { PeerProcess } from './PeerProcess.js';

/** Debian installs it outside an ordinary user's PATH. */
const DEBIAN_PROGRAM = '/usr/sbin/mosquitto';

export const MOSQUITTO_CREDENTIALS = { username: 'plant', password: 'secret' };

/** mosquitto on loopback. `port` is plain and anonymous; `tlsPort` needs the credentials and is for `localhost`. */
export async function startMosquitto() {
  const certificate = await createCertificate('DNS:localhost');
  const port = await reservePort();
  const tlsPort = await reservePort();
  const passwordFile = path.join(certificate.directory, 'passwords');
  const configurationFile = path.join(certificate.directory, 'mosquitto.conf');
  await promisify(execFile)('mosquitto_passwd', [
    '-b',
    '-c',
    passwordFile,
    ...Object.values(MOSQUITTO_CREDENTIALS),
  ]);
  const lines = [
    `user ${userInfo().username}`,
    'per_listener_settings true',
    // By default mosquitto drops the part of a burst that exceeds 1,000 queued messages.
    'max_queued_messages 0',
    `listener ${tlsPort} 127.0.0.1`,
    `certfile ${certificate.certificateFile}`,
    `keyfile ${certificate.keyFile}`,
    `password_file ${passwordFile}`,
    `listener ${port} 127.0.0.1`,
    'allow_anonymous true',
  ];
  await writeFile(configurationFile, `${lines.join('\n')}\n`);

  const program = existsSync(DEBIAN_PROGRAM) ? DEBIAN_PROGRAM : 'mosquitto';
  const startProcess = () => PeerProcess.start(program, ['-c', configurationFile], port);
  let peer = await startProcess();
  onTestFinished(() => peer.stop());
  return {
    port,
    tlsPort,
    caCertificate: certificate.pem,
    start: async () => (peer = await startProcess()),
    stop: () => peer.stop(),
  };
}
