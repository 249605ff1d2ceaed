import type { Database } from '../database/database.js';
import type { CatalogTag } from '../plant/catalogTypes.js';
import type { DeviceSource } from '../plant/tagSource.js';

/** Where a pulse wrote true, as configured at that time. */
export interface PulseTarget {
  readonly tag: CatalogTag;
  readonly device: DeviceSource;
}

export async function selectPulseTargets(database: Database): Promise<PulseTarget[]> {
  const rows = await database
    .selectFrom('pulseResets')
    .select((row) => row.ref('target').$castTo<PulseTarget>().as('target'))
    .execute();
  return rows.map((row) => row.target);
}

export async function insertPulseTarget(transaction: Database, target: PulseTarget): Promise<void> {
  await transaction
    .insertInto('pulseResets')
    .values({ tagId: target.tag.id, target: JSON.stringify(target) })
    .onConflict((conflict) => conflict.column('tagId').doUpdateSet({ target: JSON.stringify(target) }))
    .execute();
}

export async function deletePulseTarget(transaction: Database, tagId: string): Promise<void> {
  await transaction.deleteFrom('pulseResets').where('tagId', '=', tagId).execute();
}
