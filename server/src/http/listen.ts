import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Settings } from '../settings.js';

/** Large enough for every phone to reconnect at once. */
const CONNECTION_BACKLOG = 2048;
const IN_FLIGHT_REQUEST_GRACE_MS = 2000;

export async function createHttpServer(
  settings: Settings,
  listener: http.RequestListener,
): Promise<http.Server> {
  const { TLS_CERT_FILE, TLS_KEY_FILE } = settings;
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return http.createServer(listener);
  return https.createServer(
    { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) },
    listener,
  );
}

/** Returns the server's URL. */
export async function startListening(server: http.Server, host: string, port: number): Promise<string> {
  await once(server.listen({ host, port, backlog: CONNECTION_BACKLOG }), 'listening');
  const scheme = server instanceof https.Server ? 'https' : 'http';
  return `${scheme}://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`;
}

/** Resolves once every connection has closed. Requests in flight get a short time to finish. */
export async function stopListening(server: http.Server): Promise<void> {
  const timer = setTimeout(() => server.closeAllConnections(), IN_FLIGHT_REQUEST_GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearTimeout(timer);
}
