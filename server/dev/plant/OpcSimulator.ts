import { X509Certificate } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  crypto_utils as opcCrypto,
  DataType,
  InMemoryCertificateKeyPairProvider,
  InMemoryCertificateStore,
  LogLevel,
  type OPCUACertificateManager,
  OPCUAServer,
  type OPCUAServerOptions,
  RegisterServerMethod,
  type ServerSession,
  setLogLevel,
  type StatusCode,
  StatusCodes,
  type UAVariable,
  Variant,
  VariantArrayType,
  type VariantOptions,
} from 'node-opcua';
import { reservePort } from '../reservePort.js';

// On Node 20 the library warns, as it loads, about an RSA padding that only obsolete policies use.
setLogLevel(LogLevel.Error);

export const SIMULATOR_NAMESPACE = 'urn:gaugehouse:simulator';
const APPLICATION_URI = 'urn:gaugehouse:simulator:server';

export interface SimulatedVariable {
  /** Also its string node id. */
  readonly name: string;
  readonly dataType: keyof typeof DataType;
  value: unknown;
  readonly namespaceUri?: string;
  readonly isReadOnly?: boolean;
}

interface OpcWrite {
  readonly namespaceUri: string;
  readonly name: string;
  readonly dataType: string;
  readonly value: unknown;
}

/** A loopback OPC UA server with discovery off. It keeps its certificate across restarts. */
export class OpcSimulator {
  readonly writes: OpcWrite[] = [];
  /** The certificate of each session so far, as a fingerprint. */
  readonly clientFingerprints: string[] = [];
  /** In the order of their indexes, from the next start. */
  namespaceUris = [SIMULATOR_NAMESPACE];
  /** Decides whether a client's write changes the value, and the status that the client receives. */
  handleWrite: (write: OpcWrite) => { isApplied: boolean; status: StatusCode } = () => ({
    isApplied: true,
    status: StatusCodes.Good,
  });
  /** Called with each request's type, such as `WriteRequest`, before the server handles it. */
  beforeRequest: (requestType: string) => void = () => undefined;
  private identity = new InMemoryCertificateKeyPairProvider();
  private readonly sessions = new Set<ServerSession>();
  private identityDirectory: string | undefined;
  private server: OPCUAServer | undefined;
  private readonly nodesByVariable = new Map<SimulatedVariable, UAVariable>();

  /** A `port` of 0 takes a free one. */
  constructor(
    private readonly variables: readonly SimulatedVariable[],
    public port = 0,
    private readonly serverOptions: OPCUAServerOptions = {},
  ) {}

  get address(): string {
    return `opc.tcp://127.0.0.1:${this.port}`;
  }

  get fingerprint(): string {
    return new X509Certificate(this.identity.getCertificate()).fingerprint256;
  }

  async start(): Promise<void> {
    this.port ||= await reservePort();
    const server = new OPCUAServer({
      host: '127.0.0.1',
      hostname: '127.0.0.1',
      port: this.port,
      registerServerMethod: RegisterServerMethod.HIDDEN,
      serverInfo: { applicationUri: APPLICATION_URI },
      ...(await this.writeIdentityFiles()),
      // The options are declared as the disk-based manager, and use only the interface that both share.
      serverCertificateManager: new InMemoryCertificateStore() as unknown as OPCUACertificateManager,
      userCertificateManager: new InMemoryCertificateStore() as unknown as OPCUACertificateManager,
      ...this.serverOptions,
    });
    server.on('request', (request) => this.beforeRequest(request.schema.name));
    server.on('session_closed', (session) => this.sessions.delete(session));
    server.on('session_activated', (session) => {
      this.sessions.add(session);
      const certificate = session.channel?.clientCertificate;
      if (certificate) this.clientFingerprints.push(new X509Certificate(certificate).fingerprint256);
    });
    await server.initialize();
    for (const namespaceUri of this.namespaceUris) this.addNamespace(server, namespaceUri);
    await server.start();
    this.server = server;
  }

  async stop(): Promise<void> {
    const { server } = this;
    this.server = undefined;
    this.nodesByVariable.clear();
    await server?.shutdown(0);
    if (this.identityDirectory) await rm(this.identityDirectory, { recursive: true, force: true });
  }

  setValue(name: string, value: unknown, status: StatusCode = StatusCodes.Good): void {
    for (const variable of this.variables.filter((candidate) => candidate.name === name)) {
      variable.value = value;
      this.nodesByVariable.get(variable)?.setValueFromSource(createVariant(variable), status);
    }
  }

  /** Takes effect at the next start. */
  replaceCertificate(): void {
    this.identity = new InMemoryCertificateKeyPairProvider();
  }

  /** Leaves the secure channels open, as a server does when a session expires. */
  closeSessions(): void {
    for (const session of this.sessions)
      this.server?.engine.closeSession(session.authenticationToken, true, 'Forcing');
  }

  /** The library's server reads its certificate and key only from files. */
  private async writeIdentityFiles(): Promise<{ certificateFile: string; privateKeyFile: string }> {
    const { identity } = this;
    await identity.ensureCertificateExists({
      applicationUri: APPLICATION_URI,
      subject: '/CN=Simulated PLC',
      dns: ['localhost'],
    });
    this.identityDirectory = await mkdtemp(join(tmpdir(), 'gaugehouse-opc-'));
    const certificateFile = join(this.identityDirectory, 'certificate.pem');
    const privateKeyFile = join(this.identityDirectory, 'key.pem');
    await writeFile(certificateFile, opcCrypto.toPem(identity.getCertificate(), 'CERTIFICATE'));
    await writeFile(privateKeyFile, opcCrypto.coercePrivateKeyPem(identity.getPrivateKey()));
    return { certificateFile, privateKeyFile };
  }

  private addNamespace(server: OPCUAServer, namespaceUri: string): void {
    const { addressSpace } = server.engine;
    if (!addressSpace) throw new Error('The OPC UA server has no address space');
    const namespace = addressSpace.registerNamespace(namespaceUri);
    const parent = namespace.addObject({
      organizedBy: addressSpace.rootFolder.objects,
      browseName: 'PLC',
      nodeId: 's=PLC',
    });

    for (const variable of this.variables) {
      if ((variable.namespaceUri ?? SIMULATOR_NAMESPACE) !== namespaceUri) continue;
      const { name, dataType, isReadOnly } = variable;
      const accessLevel = isReadOnly ? 'CurrentRead' : 'CurrentRead | CurrentWrite';
      const node = namespace.addVariable({
        componentOf: parent,
        browseName: name,
        nodeId: `s=${name}`,
        dataType,
        accessLevel,
        userAccessLevel: accessLevel,
      });
      node.setValueFromSource(createVariant(variable));
      if (!isReadOnly) this.interceptWrites(node, variable, namespaceUri);
      this.nodesByVariable.set(variable, node);
    }
  }

  private interceptWrites(node: UAVariable, variable: SimulatedVariable, namespaceUri: string): void {
    const recordWrite = (variant: Variant): StatusCode => {
      const value: unknown = variant.value;
      const write = { namespaceUri, name: variable.name, dataType: DataType[variant.dataType], value };
      this.writes.push(write);
      const { isApplied, status } = this.handleWrite(write);
      if (isApplied) variable.value = value;
      return status;
    };
    node.bindVariable({ get: () => new Variant(createVariant(variable)), set: recordWrite }, true);
  }
}

function createVariant({ dataType, value }: SimulatedVariable): VariantOptions {
  return { dataType: DataType[dataType], arrayType: VariantArrayType.Scalar, value };
}
