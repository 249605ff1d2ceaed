import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the range from which Linux, macOS and Windows assign a port to `listen(0)` and to outgoing connections. */
const PORT_RANGE = { min: 20_000, max: 32_768 };

/** The UDP socket is the lock: it excludes other callers, in any process, and leaves the TCP port free. */
async function tryLockPort(port: number): Promise<boolean> {
  const lockSocket = createSocket('udp4').unref();
  try {
    await once(lockSocket.bind(port, '127.0.0.1'), 'listening');
    const probeServer = createServer().listen(port, '127.0.0.1');
    await once(probeServer, 'listening');
    await once(probeServer.close(), 'close');
    return true;
  } catch (error) {
    lockSocket.close();
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return false;
    throw error;
  }
}

/**
 * A free loopback TCP port that no parallel test is given until this process exits.
 * For a listener that starts slowly or restarts, whose port `listen(0)` could meanwhile assign to another.
 */
export async function reservePort(): Promise<number> {
  const port = randomInt(PORT_RANGE.min, PORT_RANGE.max);
  return (await tryLockPort(port)) ? port : reservePort();
}
