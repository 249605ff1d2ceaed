import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { findMailCode } from '../findMailCode.js';

/** The fields that the samples read from responses. */
interface ResponseFields {
  id: string;
  key: string;
  version: number;
  position: number;
  accessToken: string;
  refreshToken: string;
  user: ResponseFields;
  items: ResponseFields[];
  widgets: ResponseFields[];
}

export interface SampleAccount {
  id: string;
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
}

export interface SampleRequest {
  /** Values for the route's `{name}` path parameters. Those of `SamplePlant.ids` apply by default. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object | string;
}

interface SampleHost {
  url: string;
  /** Of an administrator who is also an engineer on the whole site. */
  ownerToken: string;
  siteId: string;
  sectionId: string;
  /** Of a Modbus simulator. */
  modbusAddress: string;
  getLastMailText(email: string): string | Promise<string>;
}

export function createUniqueName(): string {
  return `Sample ${randomUUID().slice(0, 8)}`;
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Builds, through the API alone, the objects on which every route can be called validly. */
export class SamplePlant {
  readonly ids: { siteId: string; sectionId: string; deviceId: string; tagId: string };
  gatewayKey = '';
  modbusDeviceId = '';

  private constructor(readonly host: SampleHost) {
    this.ids = { siteId: host.siteId, sectionId: host.sectionId, deviceId: '', tagId: '' };
  }

  static async create(host: SampleHost): Promise<SamplePlant> {
    const plant = new SamplePlant(host);
    plant.ids.deviceId = (await plant.createDevice()).id;
    plant.gatewayKey = (await plant.send('POST', `/devices/${plant.ids.deviceId}/gateway-key`)).key;
    plant.modbusDeviceId = (await plant.createDevice({ protocol: 'modbus', address: host.modbusAddress })).id;
    plant.ids.tagId = (await plant.createAlarm()).tagId;
    await plant.createWidget();
    return plant;
  }

  async send(
    method: string,
    path: string,
    body?: object,
    token = this.host.ownerToken,
  ): Promise<ResponseFields> {
    const response = await fetch(this.host.url + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    return JSON.parse(text || '{}');
  }

  async getVersion(path: string): Promise<number> {
    return (await this.send('GET', path)).version;
  }

  createDevice(
    fields: object = { protocol: 'proprietary', address: createUniqueName() },
  ): Promise<ResponseFields> {
    return this.send('POST', `/sections/${this.ids.sectionId}/devices`, {
      name: createUniqueName(),
      ...fields,
    });
  }

  /** A setpoint on the gateway, with the live value 7. */
  async createTag(): Promise<{ id: string; address: string }> {
    const address = createUniqueName();
    const fields = { dataType: 'number', kind: 'setpoint', writable: true, minWrite: 0, maxWrite: 80 };
    const { id } = await this.send('POST', `/devices/${this.ids.deviceId}/tags`, {
      name: address,
      address,
      ...fields,
    });
    await this.sendReading(address);
    return { id, address };
  }

  async createAlarm(): Promise<{ alarmId: string; tagId: string }> {
    const tag = await this.createTag();
    const thresholds = [{ level: 'H', limit: 6, deadband: 0.2, severity: 'warning' }];
    await this.send('PUT', `/tags/${tag.id}/thresholds`, { thresholds });
    await this.sendReading(tag.address);
    for (;;) {
      const [alarm] = (await this.send('GET', `/alarms?tagId=${tag.id}`)).items;
      if (alarm) return { alarmId: alarm.id, tagId: tag.id };
      await sleep(10);
    }
  }

  createWidget(): Promise<ResponseFields> {
    const widget = { type: 'kpi', title: createUniqueName(), tagIds: [this.ids.tagId] };
    return this.send('POST', `/sites/${this.ids.siteId}/widgets`, widget);
  }

  async createCommandBody(): Promise<{ id: string }> {
    const fields = { requested: 40, previous: 7, tagId: (await this.createTag()).id };
    const command = { id: randomUUID(), ...fields, expiresAt: new Date(Date.now() + 10_000).toISOString() };
    return command;
  }

  async createInvitation(
    email = createUniqueEmail(),
    siteId = this.ids.siteId,
  ): Promise<{ invitationId: string; code: string }> {
    const sectionId = siteId === this.ids.siteId ? this.ids.sectionId : null;
    const { id } = await this.send('POST', `/sites/${siteId}/invitations`, {
      email,
      grants: [{ sectionId, role: 'operator' }],
    });
    return { invitationId: id, code: await this.readMailedCode(email) };
  }

  /** An operator of the section. */
  async createAccount(): Promise<SampleAccount> {
    const account = { email: createUniqueEmail(), password: randomUUID() };
    const { code } = await this.createInvitation(account.email);
    const session = await this.send('POST', '/auth/accept-invitation', {
      code,
      displayName: createUniqueName(),
      ...account,
    });
    return {
      ...account,
      id: session.user.id,
      accessToken: session.accessToken,
      refreshToken: session.refreshToken,
    };
  }

  private sendReading(address: string): Promise<unknown> {
    return this.send(
      'POST',
      '/gateway/readings',
      { batchId: randomUUID(), readings: [{ address, value: 7 }] },
      this.gatewayKey,
    );
  }

  async readMailedCode(email: string, kind: 'Invitation' | 'Reset' = 'Invitation'): Promise<string> {
    for (;;) {
      const code = findMailCode(await this.host.getLastMailText(email), kind);
      if (code) return code;
      await sleep(10);
    }
  }
}
