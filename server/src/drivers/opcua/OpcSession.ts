import {
  ActivateSessionRequest,
  type ClientSession,
  CreateSessionRequest,
  type EndpointDescription,
  OPCUAClient,
  type OPCUAClientOptions,
  UserTokenType,
} from 'node-opcua-client';
import type { Logger } from '../../runtime/logger.js';
import { DeviceError, type DriverDevice } from '../driver.js';
import { PendingRequests } from '../network/PendingRequests.js';
import { CONNECTION_CLOSED, NO_RESPONSE_CAUSE } from '../network/socketErrors.js';
import { APPLICATION_NAME, APPLICATION_URI, type ClientIdentity } from './clientIdentity.js';
import { assertPasswordIsEncrypted, selectChannelSecurity } from './endpointSecurity.js';
import { describeOpcError } from './opcErrors.js';
import { ResettableTransport } from './ResettableTransport.js';

/** A controller can take several seconds over the handshake's RSA operations. */
const CONNECT_TIMEOUT_MS = 15_000;
const REQUEST_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 1000;
/** Controllers allow few sessions, so an abandoned one should expire soon. */
const SESSION_TIMEOUT_MS = 30_000;

interface OpcSessionOptions {
  readonly device: DriverDevice;
  readonly endpointUrl: string;
  readonly identity: ClientIdentity;
  readonly logger: Logger;
}

/** One secure channel and session. It never reconnects, and never sends a request twice. */
export class OpcSession {
  private client: OPCUAClient | undefined;
  private transport: ResettableTransport | undefined;
  private session: ClientSession | undefined;
  private closeCause: string | undefined;
  private onConnectionLost: ((cause: string) => void) | undefined;
  private readonly pendingRequests = new PendingRequests(NO_RESPONSE_CAUSE, (cause) =>
    this.abortConnection(cause),
  );

  constructor(private readonly options: OpcSessionOptions) {}

  async openSession(onConnectionLost: (cause: string) => void): Promise<void> {
    try {
      this.session = await this.awaitResponse(this.createSession(), CONNECT_TIMEOUT_MS);
      this.onConnectionLost = onConnectionLost;
    } catch (error) {
      this.abortConnection(describeOpcError(error));
      throw error;
    }
  }

  /** Rejects with a DeviceError. A timeout ends the connection. */
  async sendRequest<Result>(
    send: (session: ClientSession) => Promise<Result>,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Result> {
    if (!this.session) throw new DeviceError(this.closeCause ?? CONNECTION_CLOSED);
    return this.awaitResponse(send(this.session), timeoutMs);
  }

  isOpen(): boolean {
    return this.session !== undefined;
  }

  async closeSession(): Promise<void> {
    this.onConnectionLost = undefined;
    await this.sendRequest((session) => session.close(true), CLOSE_TIMEOUT_MS).catch((error: unknown) =>
      this.options.logger.debug({ err: error }, 'CloseSession failed; the session will expire'),
    );
    this.abortConnection(CONNECTION_CLOSED);
  }

  abortConnection(cause: string): void {
    if (this.closeCause !== undefined) return;
    this.closeCause = cause;
    this.session = undefined;
    this.transport?.resetConnection();
    this.client
      ?.disconnect()
      .catch((error: unknown) => this.options.logger.debug({ err: error }, 'OPC UA disconnect failed'));
    this.pendingRequests.rejectRequests(cause);
    this.onConnectionLost?.(cause);
  }

  private async createSession(): Promise<ClientSession> {
    const { device } = this.options;
    const security = selectChannelSecurity(await this.discoverEndpoints(), device);
    const client = await this.connectClient(security);
    client.on('close', () => this.abortConnection(CONNECTION_CLOSED));
    client.on('timed_out_request', () => this.abortConnection(NO_RESPONSE_CAUSE));

    const { credentials } = device;
    // The library signs in by the list that it fetched last, which may differ from the one discovered above.
    if (credentials) assertPasswordIsEncrypted(await client.getEndpoints(), security);
    const session = await client.createSession(
      credentials && {
        type: UserTokenType.UserName,
        userName: credentials.username,
        password: credentials.password,
      },
    );

    // If the server drops the session, the library opens another and repeats the request, even with reconnection
    // off. Namespace indexes may have changed by then, so a repeated write could reach another node.
    client.on('send_request', (request) => {
      if (!(request instanceof ActivateSessionRequest || request instanceof CreateSessionRequest)) return;
      queueMicrotask(() => this.abortConnection('The OPC UA server ended the session.'));
    });
    return session;
  }

  private async discoverEndpoints(): Promise<EndpointDescription[]> {
    const client = await this.connectClient({});
    const endpoints = await client.getEndpoints();
    await client.disconnect();
    return endpoints;
  }

  private async connectClient(security: OPCUAClientOptions): Promise<OPCUAClient> {
    if (this.closeCause !== undefined) throw new DeviceError(this.closeCause);
    this.client = OPCUAClient.create({
      ...security,
      applicationName: APPLICATION_NAME,
      applicationUri: APPLICATION_URI,
      clientName: APPLICATION_NAME,
      // With a provider, the library writes no PKI directory.
      certificateKeyPairProvider: this.options.identity,
      connectionStrategy: { maxRetry: 0 },
      transportFactory: { create: (settings) => (this.transport = new ResettableTransport(settings)) },
      // A server names its endpoints by its own host name, and this client connects to the resolved address.
      endpointMustExist: false,
      // `disconnect` then detaches the session at once, without waiting for a server that may be silent.
      keepPendingSessionsOnDisconnect: true,
      requestedSessionTimeout: SESSION_TIMEOUT_MS,
    });
    await this.client.connect(this.options.endpointUrl);
    return this.client;
  }

  private async awaitResponse<Result>(response: Promise<Result>, timeoutMs: number): Promise<Result> {
    try {
      return await this.pendingRequests.awaitResponse(response, timeoutMs);
    } catch (error) {
      if (error instanceof DeviceError) throw error;
      this.options.logger.debug({ err: error }, 'OPC UA request failed');
      throw new DeviceError(describeOpcError(error));
    }
  }
}
