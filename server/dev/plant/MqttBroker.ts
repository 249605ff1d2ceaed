import { once } from 'node:events';
import net from 'node:net';
import { Aedes, type AedesOptions, type AedesPublishPacket } from 'aedes';
import { reservePort } from '../reservePort.js';

/** A loopback MQTT broker, which can restart on the same port. Simulated devices publish through it directly. */
export class MqttBroker {
  /** Called for each message that a network client publishes. */
  onClientMessage: (message: AedesPublishPacket) => void = () => undefined;
  /** Every topic filter that a client has subscribed to since the last start. */
  readonly subscribedTopics = new Set<string>();
  private running: { broker: Aedes; server: net.Server; sockets: Set<net.Socket> } | undefined;

  /** A `port` of 0 takes a free one. */
  constructor(
    public port = 0,
    private readonly options: AedesOptions = {},
  ) {}

  get address(): string {
    return `mqtt://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    const broker = await Aedes.createBroker(this.options);
    broker.on('publish', (message, client) => {
      if (client) this.onClientMessage(message);
    });
    this.subscribedTopics.clear();
    broker.on('subscribe', (subscriptions) => {
      for (const { topic } of subscriptions) this.subscribedTopics.add(topic);
    });
    const sockets = new Set<net.Socket>();
    const server = net.createServer({ noDelay: true }, (socket) => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      broker.handle(socket);
    });
    this.port ||= await reservePort();
    await once(server.listen(this.port, '127.0.0.1'), 'listening');
    this.running = { broker, server, sockets };
  }

  async stop(): Promise<void> {
    if (!this.running) return;
    const { broker, server, sockets } = this.running;
    this.running = undefined;
    for (const socket of sockets) socket.destroy();
    await new Promise((resolve) => server.close(resolve));
    await new Promise<void>((resolve) => broker.close(resolve));
  }

  /** Does nothing while the broker is stopped. */
  publishMessage(topic: string, payload: string | Buffer, { retain = false } = {}): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.running) return resolve();
      const packet = { cmd: 'publish', topic, payload, qos: 0, dup: false, retain } as const;
      this.running.broker.publish(packet, (error) => (error ? reject(error) : resolve()));
    });
  }
}
