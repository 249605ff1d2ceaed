import type {
  Alarm,
  Command,
  Device,
  LiveReading,
  Permissions,
  Section,
  Site,
  Tag,
  User,
  Widget,
} from '../../src/protocol/generated';

// The defaults describe one plant: site-1 > section-1 > device-1 > tag-1, seen by the engineer user-1.

export const OPERATOR_PERMISSIONS: Permissions = {
  canOperate: true,
  canConfigure: false,
  canReport: false,
  canManageUsers: false,
};
export const ENGINEER_PERMISSIONS: Permissions = {
  ...OPERATOR_PERMISSIONS,
  canConfigure: true,
  canReport: true,
};
export const MANAGER_PERMISSIONS: Permissions = {
  canOperate: false,
  canConfigure: false,
  canReport: true,
  canManageUsers: true,
};

function formatNow(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'engineer@example.com',
    displayName: 'Elena Novak',
    organizationRole: null,
    quietStart: null,
    quietEnd: null,
    canCreateSite: true,
    grants: [],
    ...overrides,
  };
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: 'site-1',
    name: 'North Pump House',
    timezone: 'UTC',
    createdAt: formatNow(),
    version: 1,
    grants: [{ userId: 'user-1', siteId: 'site-1', sectionId: null, role: 'engineer' }],
    permissions: ENGINEER_PERMISSIONS,
    anySectionPermissions: overrides.permissions ?? ENGINEER_PERMISSIONS,
    deviceCount: 1,
    onlineDeviceCount: 1,
    alarmCounts: { critical: 0, warning: 0, info: 0, unacknowledged: 0 },
    ...overrides,
  };
}

export function buildSection(overrides: Partial<Section> = {}): Section {
  return {
    id: 'section-1',
    siteId: 'site-1',
    name: 'Pump hall',
    sortOrder: 0,
    version: 1,
    permissions: ENGINEER_PERMISSIONS,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: 'device-1',
    siteId: 'site-1',
    sectionId: 'section-1',
    name: 'Pump PLC',
    protocol: 'modbus',
    driver: 'modbus',
    address: '192.0.2.10',
    options: {},
    hasCredentials: false,
    isEncrypted: false,
    tagCount: 1,
    version: 1,
    permissions: ENGINEER_PERMISSIONS,
    online: true,
    lastSeen: formatNow(),
    offlineSince: null,
    offlineCause: null,
    untrustedFingerprint: null,
    ...overrides,
  };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: 'tag-1',
    siteId: 'site-1',
    sectionId: 'section-1',
    deviceId: 'device-1',
    name: 'Outlet pressure',
    unit: 'bar',
    dataType: 'number',
    kind: 'measure',
    writable: false,
    minWrite: null,
    maxWrite: null,
    address: '40001',
    options: {},
    staleTimeoutSeconds: 60,
    thresholds: [],
    version: 1,
    permissions: ENGINEER_PERMISSIONS,
    latestReading: null,
    ...overrides,
  };
}

export function buildReading(overrides: Partial<LiveReading> = {}): LiveReading {
  return {
    tagId: 'tag-1',
    ts: formatNow(),
    receivedAt: formatNow(),
    value: 4.8,
    quality: 'good',
    ...overrides,
  };
}

export function buildWidget(overrides: Partial<Widget> = {}): Widget {
  return {
    id: 'widget-1',
    siteId: 'site-1',
    type: 'kpi',
    title: 'Outlet pressure',
    tagIds: ['tag-1'],
    stages: null,
    position: 0,
    version: 1,
    ...overrides,
  };
}

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  const { severity = 'warning', state, ackAt, shelvedUntil } = overrides;
  const countedAs = [
    ...(state === 'cleared' ? [] : [severity]),
    ...(ackAt ? [] : ['unacknowledged' as const]),
  ];
  return {
    id: 'alarm-1',
    siteId: 'site-1',
    sectionId: 'section-1',
    sectionName: 'Pump hall',
    deviceId: 'device-1',
    tagId: 'tag-1',
    sourceName: 'Outlet pressure',
    unit: 'bar',
    kind: 'limit',
    level: 'H',
    severity,
    value: 6.3,
    limit: 6,
    summary: 'High · 6.3 bar, limit 6',
    state: 'active',
    isOpen: state !== 'cleared' || !ackAt,
    countedAs: shelvedUntil ? [] : countedAs,
    earlierCount: 0,
    raisedAt: formatNow(),
    ackBy: null,
    ackByName: null,
    ackAt: null,
    ackNote: null,
    clearedAt: null,
    clearReason: null,
    shelvedUntil: null,
    shelvedByName: null,
    shelveReason: null,
    ...overrides,
  };
}

export function buildCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: 'command-1',
    siteId: 'site-1',
    sectionId: 'section-1',
    tagId: 'tag-1',
    userId: 'user-1',
    userName: 'Elena Novak',
    requested: 40,
    previous: 35,
    state: 'pending',
    reason: null,
    createdAt: formatNow(),
    timeoutAt: formatNow(15_000),
    acknowledgedAt: null,
    finishedAt: null,
    confirmedLateAt: null,
    ...overrides,
  };
}
