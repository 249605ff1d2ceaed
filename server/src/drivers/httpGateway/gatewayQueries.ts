import type { Database } from '../../database/database.js';

export interface StoredGatewayKey {
  readonly deviceId: string;
  readonly keyHash: string;
  readonly issuedAt: Date;
}

export function selectGatewayKeys(database: Database): Promise<StoredGatewayKey[]> {
  return database.selectFrom('gatewayKeys').selectAll().execute();
}

export async function upsertGatewayKey(database: Database, key: StoredGatewayKey): Promise<void> {
  await database
    .insertInto('gatewayKeys')
    .values(key)
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(key))
    .execute();
}

export async function deleteGatewayKey(database: Database, deviceId: string): Promise<void> {
  await database.deleteFrom('gatewayKeys').where('deviceId', '=', deviceId).execute();
}

/** False if the id is stored already. Waits for a concurrent transaction that inserts the same id. */
export async function insertBatchId(
  database: Database,
  batch: { deviceId: string; batchId: string; receivedAt: Date },
): Promise<boolean> {
  const result = await database
    .insertInto('gatewayBatches')
    .values(batch)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function deleteBatchIdsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('gatewayBatches').where('receivedAt', '<', cutoff).execute();
}
