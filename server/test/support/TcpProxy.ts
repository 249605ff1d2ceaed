import { once } from 'node:events';
import net from 'node:net';

/** A loopback proxy that can disconnect from its target, to simulate an outage. */
export class TcpProxy {
  port = 0;
  /** Connections that their client ended with a reset. */
  resetCount = 0;
  private isDisconnected = false;
  private isStalled = false;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({ noDelay: true }, (socket) => this.forwardConnection(socket));

  constructor(private readonly target: net.NetConnectOpts) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.port = (this.server.address() as net.AddressInfo).port;
    return this;
  }

  disconnectLink() {
    this.isDisconnected = true;
    for (const socket of this.sockets) socket.destroy();
  }

  /** Keeps the sockets open and holds their bytes, which `restoreLink` then delivers late. */
  stallLink() {
    this.isStalled = true;
    for (const socket of this.sockets) socket.cork();
  }

  restoreLink() {
    if (this.isStalled) for (const socket of this.sockets) socket.uncork();
    this.isStalled = false;
    this.isDisconnected = false;
  }

  async stop() {
    this.disconnectLink();
    await new Promise((resolve) => this.server.close(resolve));
  }

  private forwardConnection(incoming: net.Socket) {
    if (this.isDisconnected) return void incoming.destroy();
    incoming.on(
      'error',
      (error: NodeJS.ErrnoException) => (this.resetCount += Number(error.code === 'ECONNRESET')),
    );
    const outgoing = net.connect(this.target).setNoDelay();
    for (const [source, destination] of [
      [incoming, outgoing],
      [outgoing, incoming],
    ]) {
      this.sockets.add(source);
      if (this.isStalled) source.cork();
      source.pipe(destination);
      source.on('error', () => destination.destroy());
      source.on('close', () => {
        this.sockets.delete(source);
        destination.end();
      });
    }
  }
}

/** Gives the proxy, and the URL of the same database through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const host = decodeURIComponent(url.hostname);
  const port = Number(url.port || 5432);
  const isUnixSocket = host.startsWith('/');
  // Ends on the target's own socket, so that its authentication rules still apply.
  const proxy = await new TcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  ).start();
  url.host = `127.0.0.1:${proxy.port}`;
  return { proxy, url: url.href };
}
