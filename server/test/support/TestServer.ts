import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import supertest from 'supertest';
import { FakePushSender } from '../../dev/FakePushSender.js';
import {
  type DeviceSeed,
  insertDevice,
  insertSection,
  insertSite,
  insertTags,
  insertUser,
  type TagSeed,
  type UserSeed,
} from '../../dev/insertPlant.js';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/postgres.js';
import { reservePort } from '../../dev/reservePort.js';
import type { Role } from '../../src/access/accessSchemas.js';
import { hashPassword } from '../../src/auth/passwords.js';
import type { MailMessage } from '../../src/mail/MailSender.js';
import { createLogger } from '../../src/runtime/logger.js';
import { readSettings } from '../../src/settings.js';
import { type RunningServer, type ServerOptions, startServer } from '../../src/startServer.js';
import type { DriverReading } from '../../src/telemetry/reading.js';
import { AdjustableClock } from './AdjustableClock.js';
import { createTestEnvironment } from './createTestEnvironment.js';
import { startDatabaseProxy, type TcpProxy } from './TcpProxy.js';
import { TestSocket } from './TestSocket.js';

const TEST_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(TEST_PASSWORD);

export interface TestServerOptions {
  environment?: Record<string, string>;
  /** Puts `databaseProxy` between the server and PostgreSQL. */
  hasDatabaseProxy?: boolean;
  leadingMiddleware?: RequestHandler[];
  overrides?: Partial<ServerOptions>;
}

/** The real server in this process, on its own database and a free port, with builders for test data. */
export class TestServer {
  readonly clock = new AdjustableClock();
  readonly sentMail: MailMessage[] = [];
  readonly pushSender = new FakePushSender();
  readonly logLines: string[] = [];
  database: TemporaryDatabase;
  databaseProxy: TcpProxy;
  environment: Record<string, string>;
  url: string;
  private running: RunningServer | undefined;

  constructor(private readonly options: TestServerOptions = {}) {}

  get services() {
    const services = this.running?.getServices();
    if (!services) throw new Error('The test server is stopped or on standby');
    return services;
  }

  /** An API client without a session. */
  get api() {
    return supertest.agent(this.url);
  }

  async start() {
    this.database = await createTemporaryDatabase(process.env.TEST_TEMPLATE_DATABASE);
    this.environment = {
      ...createTestEnvironment(this.database.url),
      PORT: String(await reservePort()),
      ...this.options.environment,
    };
    if (this.options.hasDatabaseProxy) {
      const { proxy, url } = await startDatabaseProxy(this.database.url);
      this.databaseProxy = proxy;
      this.environment.DATABASE_URL = url;
    }
    await this.resume();
    return this;
  }

  /** Stops the server cleanly and keeps its database. */
  async suspend() {
    await this.running?.stop();
    this.running = undefined;
  }

  /** Starts the server on the same database and port. */
  async resume() {
    this.running = await startServer({
      settings: readSettings(this.environment),
      logger: createLogger('info', { write: (line) => this.recordLogLine(line) }),
      clock: this.clock,
      mailSender: { sendMail: async (message) => void this.sentMail.push(message) },
      pushSender: this.pushSender,
      leadingMiddleware: this.options.leadingMiddleware,
      ...this.options.overrides,
    });
    this.url = this.running.url;
  }

  async restart() {
    await this.suspend();
    await this.resume();
  }

  async stop() {
    this.databaseProxy?.restoreLink();
    await this.suspend();
    await this.databaseProxy?.stop();
    await this.database.drop();
  }

  async createSite(site: { name?: string; timezone?: string } = {}) {
    const { database, catalog } = this.services;
    const siteId = await insertSite(database, {
      name: 'North Pump House',
      timezone: 'Europe/London',
      ...site,
    });
    await catalog.reloadSite(siteId);
    return expectDefined(catalog.getSite(siteId));
  }

  async createSection(site: { id: string }, name = 'Pump hall') {
    const { database, catalog } = this.services;
    const sortOrder = catalog.getSite(site.id)?.sections.length;
    const sectionId = await insertSection(database, { siteId: site.id, name, sortOrder });
    await catalog.reloadSite(site.id);
    return expectDefined(catalog.getSection(sectionId));
  }

  /** By default an HTTP gateway, to which the server opens no connection. */
  async createDevice(section: { id: string; siteId: string }, device: Partial<DeviceSeed> = {}) {
    const { database, catalog } = this.services;
    const defaults = { name: 'Pump PLC', protocol: 'proprietary', address: 'Pump hall gateway' } as const;
    const deviceId = await insertDevice(database, section.id, { ...defaults, ...device });
    await catalog.reloadSite(section.siteId);
    return expectDefined(catalog.getDevice(deviceId));
  }

  async createTags(device: { id: string; siteId: string }, tags: TagSeed[]) {
    const { database, catalog } = this.services;
    const tagIds = await insertTags(database, device.id, tags);
    await catalog.reloadSite(device.siteId, [device.id]);
    return tagIds.map((tagId) => expectDefined(catalog.getTag(tagId)));
  }

  async createTag(device: { id: string; siteId: string }, tag: Partial<TagSeed> = {}) {
    const [createdTag] = await this.createTags(device, [{ name: 'Outlet pressure', unit: 'bar', ...tag }]);
    return createdTag;
  }

  /** One site, section, device and tag. */
  async createPlant({
    device: deviceSeed,
    tag: tagSeed,
  }: { device?: Partial<DeviceSeed>; tag?: Partial<TagSeed> } = {}) {
    const site = await this.createSite();
    const section = await this.createSection(site);
    const device = await this.createDevice(section, deviceSeed);
    return { site, section, device, tag: await this.createTag(device, tagSeed) };
  }

  /** A signed-in user. `api` sends their token. */
  async createUser(seed: Partial<UserSeed> = {}) {
    const account = {
      email: `${randomUUID().slice(0, 8)}@example.com`,
      displayName: 'Test user',
      passwordHash,
      ...seed,
    };
    const id = await insertUser(this.services.database, account);
    const { accessToken, refreshToken } = await this.services.sessions.createSession(id);
    return {
      id,
      email: account.email,
      displayName: account.displayName,
      password: TEST_PASSWORD,
      accessToken,
      refreshToken,
      api: this.api.auth(accessToken, { type: 'bearer' }),
      connectSocket: () => TestSocket.connect(this.url, accessToken),
    };
  }

  /** A signed-in user with one role, on a whole site or on a section. */
  createUserWithRole(role: Role, scope: { id: string; siteId?: string }, seed: Partial<UserSeed> = {}) {
    const grant = { role, siteId: scope.siteId ?? scope.id, sectionId: scope.siteId ? scope.id : null };
    return this.createUser({ displayName: `Test ${role}`, grants: [grant], ...seed });
  }

  /** Delivers a reading as a driver would. */
  publishValue(tag: { id: string }, value: DriverReading['value'], fields: Partial<DriverReading> = {}) {
    this.services.telemetry.ingestReadings([{ tagId: tag.id, value, quality: 'good', ...fields }]);
  }

  private recordLogLine(line: string) {
    this.logLines.push(line);
    if (line.includes('"Request handler failed"') || line.includes('"Event listener threw"'))
      console.error(line);
  }
}

export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

function expectDefined<Value>(value: Value | undefined) {
  if (value === undefined) throw new Error('The catalog lacks the object that was just inserted');
  return value;
}
