import { randomUUID } from 'node:crypto';
import type { Grant, OrganizationRole } from '../src/access/accessSchemas.js';
import type { Level, Severity } from '../src/alarms/thresholdSchemas.js';
import type { Database } from '../src/database/database.js';
import type { DeviceOptions, Protocol, TagOptions } from '../src/drivers/driverOptions.js';
import type { TagKind } from '../src/plant/plantSchemas.js';
import { splitIntoChunks } from '../src/runtime/collections.js';
import type { DataType } from '../src/telemetry/readingSchemas.js';

// Inserts configuration directly, for the demo data, the tests and the benchmarks. Each function gives the new id.

/** Keeps a statement under PostgreSQL's 65,535 parameters. */
const INSERT_CHUNK_SIZE = 2000;

export interface TagSeed {
  name: string;
  unit?: string;
  dataType?: DataType;
  kind?: TagKind;
  writable?: boolean;
  minWrite?: number;
  maxWrite?: number;
  address?: string;
  options?: TagOptions;
  thresholds?: {
    level: Level;
    limit: number;
    deadband?: number;
    severity?: Severity;
    delaySeconds?: number;
  }[];
}

export interface DeviceSeed {
  name: string;
  protocol: Protocol;
  address: string;
  options?: DeviceOptions;
  encryptedCredentials?: Buffer;
  sortOrder?: number;
}

export interface UserSeed {
  email: string;
  displayName: string;
  passwordHash: string;
  organizationRole?: OrganizationRole;
  grants?: (Grant & { siteId: string })[];
}

export async function insertSite(
  database: Database,
  site: { name: string; timezone: string },
): Promise<string> {
  const { id } = await database.insertInto('sites').values(site).returning('id').executeTakeFirstOrThrow();
  return id;
}

export async function insertSection(
  database: Database,
  section: { siteId: string; name: string; sortOrder?: number },
): Promise<string> {
  const { id } = await database
    .insertInto('sections')
    .values(section)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertDevice(
  database: Database,
  sectionId: string,
  device: DeviceSeed,
): Promise<string> {
  const { id } = await database
    .insertInto('devices')
    .values({ ...device, sectionId, options: JSON.stringify(device.options ?? {}) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Gives the ids in the order of `seeds`. */
export async function insertTags(
  database: Database,
  deviceId: string,
  seeds: readonly TagSeed[],
): Promise<string[]> {
  const tags = seeds.map(({ thresholds = [], options = {}, ...fields }) => {
    const id = randomUUID();
    return {
      row: {
        id,
        deviceId,
        dataType: 'number',
        kind: 'measure',
        ...fields,
        options: JSON.stringify(options),
      } as const,
      thresholdRows: thresholds.map(
        (threshold) => ({ tagId: id, deadband: 0, severity: 'warning', ...threshold }) as const,
      ),
    };
  });
  for (const chunk of splitIntoChunks(tags, INSERT_CHUNK_SIZE)) {
    await database
      .insertInto('tags')
      .values(chunk.map(({ row }) => row))
      .execute();
    const thresholdRows = chunk.flatMap((tag) => tag.thresholdRows);
    if (thresholdRows.length > 0) await database.insertInto('thresholds').values(thresholdRows).execute();
  }
  return tags.map(({ row }) => row.id);
}

export async function insertUser(database: Database, { grants = [], ...user }: UserSeed): Promise<string> {
  const { id } = await database.insertInto('users').values(user).returning('id').executeTakeFirstOrThrow();
  for (const grant of grants) {
    await database
      .insertInto('roleGrants')
      .values({ ...grant, userId: id })
      .execute();
  }
  return id;
}
