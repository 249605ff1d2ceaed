import { sql } from 'kysely';
import { writeAuditEntries } from '../../audit/writeAuditEntries.js';
import type { DriverContext } from '../driver.js';

interface AddressChange {
  readonly id: string;
  readonly address: string;
  readonly stableAddress: string;
}

/** Replaces namespace indexes in saved tags by their URIs. A tag whose address was edited meanwhile is skipped. */
export async function storeStableAddresses(
  { database, catalog }: Pick<DriverContext, 'database' | 'catalog'>,
  deviceId: string,
  changes: readonly AddressChange[],
): Promise<void> {
  const device = catalog.getDevice(deviceId);
  if (!device || changes.length === 0) return;

  await database.transaction().execute(async (transaction) => {
    const { rows } = await sql<AddressChange & { name: string }>`
      update tags set address = change."stableAddress"
      from jsonb_to_recordset(${JSON.stringify(changes)}) as change (id uuid, address text, "stableAddress" text)
      where tags.id = change.id and tags.address = change.address
      returning tags.id, tags.name, change.address, change."stableAddress"
    `.execute(transaction);
    await writeAuditEntries(
      transaction,
      rows.map(({ id, name, address, stableAddress }) => ({
        actor: null,
        scope: device,
        action: 'tag.updated',
        target: { id, name },
        before: { address },
        after: { address: stableAddress },
      })),
    );
  });
  await catalog.reloadSite(device.siteId, [deviceId]);
}
