import { randomUUID } from 'node:crypto';
import {
  createUniqueEmail,
  createUniqueName,
  type SampleAccount,
  type SamplePlant,
  type SampleRequest,
} from './SamplePlant.js';

type SampleBuilder = (plant: SamplePlant, caller: SampleAccount) => SampleRequest | Promise<SampleRequest>;

const TIMEZONE = 'Europe/London';
const THRESHOLDS = [{ level: 'H', limit: 6, deadband: 0.2, severity: 'warning' }];
const SHELVING = { durationMinutes: 60, reason: 'Sensor under repair' };

function createHistoryQuery({ ids }: SamplePlant): Record<string, string> {
  const nowMs = Date.now();
  const range = { from: new Date(nowMs - 86_400_000).toISOString(), to: new Date(nowMs).toISOString() };
  return { ...range, interval: '15m', tagIds: ids.tagId };
}

const createGrants = ({ ids }: SamplePlant): object[] => [{ sectionId: ids.sectionId, role: 'engineer' }];
const createSection = async (plant: SamplePlant): Promise<Record<string, string>> => ({
  sectionId: (await plant.send('POST', `/sites/${plant.ids.siteId}/sections`, { name: createUniqueName() }))
    .id,
});
const createDevice = async (plant: SamplePlant): Promise<Record<string, string>> => ({
  deviceId: (await plant.createDevice()).id,
});
const createTag = async (plant: SamplePlant): Promise<Record<string, string>> => ({
  tagId: (await plant.createTag()).id,
});
const createUser = async (plant: SamplePlant): Promise<Record<string, string>> => ({
  userId: (await plant.createAccount()).id,
});

/** A valid request for each operation that needs more than the plant's own ids. What it alters is created first. */
export const SAMPLE_REQUESTS: Record<string, SampleBuilder> = {
  signIn: (_plant, { email, password }) => ({ body: { email, password } }),
  refreshSession: async (plant) => ({ body: { refreshToken: (await plant.createAccount()).refreshToken } }),
  verifyPassword: (_plant, { password }) => ({ body: { password } }),
  changePassword: (_plant, { password }) => ({ body: { currentPassword: password, password } }),
  requestPasswordReset: async (plant) => ({ body: { email: (await plant.createAccount()).email } }),
  async resetPassword(plant) {
    const { email, password } = await plant.createAccount();
    await plant.send('POST', '/auth/request-password-reset', { email });
    return { body: { code: await plant.readMailedCode(email, 'Reset'), password } };
  },

  createSite: () => ({ body: { name: createUniqueName(), timezone: TIMEZONE } }),
  updateSite: async (plant) => ({
    body: {
      name: createUniqueName(),
      timezone: TIMEZONE,
      version: await plant.getVersion(`/sites/${plant.ids.siteId}`),
    },
  }),
  async getTreeChanges(plant, { accessToken }) {
    // A version holds for one user's permissions. A caller who is refused the tree has none.
    const tree = await plant
      .send('GET', `/sites/${plant.ids.siteId}/tree`, undefined, accessToken)
      .catch(() => undefined);
    await plant.createTag();
    return { query: { since: String(tree?.version) } };
  },
  createSection: () => ({ body: { name: createUniqueName() } }),
  async updateSection(plant) {
    const { items } = await plant.send('GET', `/sites/${plant.ids.siteId}/sections`);
    return {
      body: {
        name: createUniqueName(),
        version: items.find(({ id }) => id === plant.ids.sectionId)?.version,
      },
    };
  },
  deleteSection: async (plant) => ({ params: await createSection(plant) }),
  moveSection: () => ({ body: { index: 0 } }),
  createDevice: () => ({
    body: { name: createUniqueName(), protocol: 'proprietary', address: createUniqueName() },
  }),
  updateDevice: async (plant) => ({
    params: await createDevice(plant),
    body: { name: createUniqueName(), protocol: 'proprietary', address: createUniqueName(), version: 1 },
  }),
  deleteDevice: async (plant) => ({ params: await createDevice(plant) }),
  moveDevice: () => ({ body: { index: 0 } }),
  createTag: () => ({ body: { name: createUniqueName(), dataType: 'number' } }),
  updateTag: async (plant) => ({
    params: await createTag(plant),
    body: { name: createUniqueName(), dataType: 'number', version: 1 },
  }),
  deleteTag: async (plant) => ({ params: await createTag(plant) }),
  moveTag: () => ({ body: { index: 0 } }),
  testConnection: ({ host }) => ({ body: { protocol: 'modbus', address: host.modbusAddress } }),
  testRead: (plant) => ({
    params: { deviceId: plant.modbusDeviceId },
    body: { address: '40001', dataType: 'number' },
  }),
  importTags: (plant) => ({
    params: { deviceId: plant.modbusDeviceId },
    body: `name,address,type\n${createUniqueName()},40001,uint16\n`,
  }),

  createWidget: ({ ids }) => ({ body: { type: 'kpi', title: createUniqueName(), tagIds: [ids.tagId] } }),
  async buildDashboard(plant) {
    const { widgets } = await plant.send('GET', `/sites/${plant.ids.siteId}/dashboard`);
    for (const { id } of widgets) await plant.send('DELETE', `/widgets/${id}`);
    return {};
  },
  updateWidget: async (plant) => ({
    params: { widgetId: (await plant.createWidget()).id },
    body: { type: 'kpi', title: createUniqueName(), tagIds: [plant.ids.tagId], version: 1 },
  }),
  deleteWidget: async (plant) => ({ params: { widgetId: (await plant.createWidget()).id } }),
  async moveWidget(plant) {
    const { id, position } = await plant.createWidget();
    return { params: { widgetId: id }, body: { fromIndex: position, toIndex: 0 } };
  },

  listReadings: (plant) => ({ query: createHistoryQuery(plant) }),
  getReport: (plant) => ({ query: createHistoryQuery(plant) }),
  exportReadings: (plant) => ({ query: createHistoryQuery(plant) }),
  listTrends: ({ ids }) => ({ query: { tagIds: ids.tagId, range: '24h' } }),
  previewThresholds: () => ({ body: { thresholds: THRESHOLDS } }),

  issueDeviceKey: async (plant) => ({ params: await createDevice(plant) }),
  revokeDeviceKey: async (plant) => ({ params: await createDevice(plant) }),
  sendGatewayReadings: async (plant) => ({
    body: { batchId: randomUUID(), readings: [{ address: (await plant.createTag()).address, value: 1 }] },
  }),
  pollGatewayCommands: () => ({ query: { waitSeconds: '0' } }),
  async reportGatewayCommand(plant) {
    const { id } = await plant.send('POST', '/commands', await plant.createCommandBody());
    await plant.send('GET', '/gateway/commands?waitSeconds=5', undefined, plant.gatewayKey);
    return { params: { commandId: id }, body: { state: 'applied' } };
  },
  sendCommand: async (plant) => ({ body: await plant.createCommandBody() }),
  getCommand: async (plant) => ({
    params: { commandId: (await plant.send('POST', '/commands', await plant.createCommandBody())).id },
  }),

  updateUserGrants: async (plant) => ({
    params: await createUser(plant),
    body: { grants: createGrants(plant) },
  }),
  removeSiteUser: async (plant) => ({ params: await createUser(plant) }),
  updateOrganizationRole: async (plant) => ({
    params: await createUser(plant),
    body: { organizationRole: 'engineer' },
  }),
  deleteAccount: async (plant) => ({ params: await createUser(plant) }),
  createInvitation: (plant) => ({ body: { email: createUniqueEmail(), grants: createGrants(plant) } }),
  resendInvitation: async (plant) => ({ params: await plant.createInvitation() }),
  revokeInvitation: async (plant) => ({ params: await plant.createInvitation() }),
  previewInvitation: async (plant) => ({ body: await plant.createInvitation() }),
  acceptInvitation: async (plant) => ({
    body: { ...(await plant.createInvitation()), displayName: createUniqueName(), password: randomUUID() },
  }),
  async acceptInvitationAsCurrentUser(plant, { email }) {
    const site = await plant.send('POST', '/sites', { name: createUniqueName(), timezone: TIMEZONE });
    return { body: await plant.createInvitation(email, site.id) };
  },

  acknowledgeAlarm: async (plant) => ({
    params: await plant.createAlarm(),
    body: { note: 'Checked on site' },
  }),
  acknowledgeAlarms: async (plant) => ({ body: { alarmIds: [(await plant.createAlarm()).alarmId] } }),
  shelveAlarm: async (plant) => ({ params: await plant.createAlarm(), body: SHELVING }),
  async unshelveAlarm(plant) {
    const params = await plant.createAlarm();
    await plant.send('POST', `/alarms/${params.alarmId}/shelve`, SHELVING);
    return { params };
  },
  exportAlarms: ({ ids }) => ({ query: { siteId: ids.siteId } }),
  setThresholds: () => ({ body: { thresholds: THRESHOLDS } }),
  setCommunicationRule: async (plant) => ({
    body: {
      isEnabled: true,
      severity: 'warning',
      delaySeconds: 0,
      version: await plant.getVersion(`/devices/${plant.ids.deviceId}/communication-rule`),
    },
  }),
  setAlarmSettings: async (plant) => ({
    body: {
      repeatMinutes: 5,
      escalationMinutes: 15,
      version: await plant.getVersion(`/sites/${plant.ids.siteId}/alarm-settings`),
    },
  }),

  registerPhone: () => ({ body: { token: randomUUID(), platform: 'android' } }),
  filterNotifiedAlarms: () => ({ body: { alarmIds: [randomUUID()] } }),
  setQuietHours: () => ({ body: { quietHours: null } }),
  setNotifyPref: () => ({ body: { enabled: true, above: 9, below: null } }),
};
