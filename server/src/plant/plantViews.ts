import {
  getRolePermissions,
  type Actor,
  type Principal,
  resolvePermissions,
  resolveRoles,
} from '../access/permissions.js';
import { countAlarms } from '../alarms/countAlarms.js';
import { driverRegistry } from '../drivers/registry.js';
import type { Services } from '../services.js';
import { describeReading } from '../telemetry/reading.js';
import type { CatalogDevice, CatalogSection, CatalogSite, CatalogTag } from './catalogTypes.js';
import type { Device, Section, Site, Tag } from './plantSchemas.js';

// The API's view of each catalog object, for one user who may see it.

export function describeSite(services: Services, principal: Actor, site: CatalogSite): Site {
  const sections = services.authorizer.listSections(principal, site);
  const sectionIds = new Set(sections.map(({ id }) => id));
  const devices = sections.flatMap((section) => section.devices);
  const allRoles = [null, ...sectionIds].flatMap((sectionId) =>
    resolveRoles(principal, { siteId: site.id, sectionId }),
  );
  return {
    id: site.id,
    name: site.name,
    timezone: site.timezone,
    createdAt: site.createdAt.toISOString(),
    version: site.version,
    grants: principal.grants
      .filter(
        ({ siteId, sectionId }) => siteId === site.id && (sectionId === null || sectionIds.has(sectionId)),
      )
      .map((grant) => ({ ...grant, userId: principal.userId })),
    permissions: resolvePermissions(principal, { siteId: site.id, sectionId: null }),
    anySectionPermissions: getRolePermissions(allRoles),
    deviceCount: devices.length,
    onlineDeviceCount: devices.filter(({ id }) => services.deviceStatuses.getStatus(id).state === 'online')
      .length,
    alarmCounts: countAlarms(
      services.alarms.listOpenAlarms(site.id).filter(({ sectionId }) => sectionIds.has(sectionId)),
    ),
  };
}

export function describeSection(principal: Principal, section: CatalogSection): Section {
  const { id, siteId, name, sortOrder, version } = section;
  return {
    id,
    siteId,
    name,
    sortOrder,
    version,
    permissions: resolvePermissions(principal, { siteId, sectionId: id }),
  };
}

export function describeDevice(services: Services, principal: Principal, device: CatalogDevice): Device {
  return {
    id: device.id,
    siteId: device.siteId,
    sectionId: device.sectionId,
    name: device.name,
    protocol: device.protocol,
    driver: device.driver,
    address: device.address,
    options: device.options,
    hasCredentials: device.encryptedCredentials !== null,
    isEncrypted: driverRegistry[device.driver].isEncrypted(device, services.settings),
    tagCount: device.tags.length,
    version: device.version,
    permissions: resolvePermissions(principal, device),
    ...services.deviceStatuses.describeStatus(device),
  };
}

export function describeTag(services: Services, principal: Principal, tag: CatalogTag): Tag {
  const reading = services.telemetry.getLatestReading(tag);
  return {
    id: tag.id,
    siteId: tag.siteId,
    sectionId: tag.sectionId,
    deviceId: tag.deviceId,
    name: tag.name,
    unit: tag.unit,
    dataType: tag.dataType,
    kind: tag.kind,
    writable: tag.writable,
    minWrite: tag.minWrite,
    maxWrite: tag.maxWrite,
    address: tag.address,
    options: tag.options,
    staleTimeoutSeconds: tag.staleTimeoutMs / 1000,
    thresholds: [...tag.thresholds],
    alarmRule: tag.alarmRule,
    version: tag.version,
    permissions: resolvePermissions(principal, tag),
    latestReading: reading ? describeReading(reading, services.clock.getTimeMs()) : null,
  };
}
