import type { Database } from '../../src/database/database.js';
import { DEFAULT_STALE_TIMEOUT_SECONDS } from '../../src/drivers/driverOptions.js';
import { fillHistory, type HistorySeries } from '../fillHistory.js';
import { advanceStation, INITIAL_STATE, type Signal, type StationState } from '../plant/stationPhysics.js';

const READING_INTERVAL_MS = 30_000;

/** Runs the station's physics for one signal. */
function createSignalReader(signal: Signal): HistorySeries['getValue'] {
  let state: StationState = INITIAL_STATE;
  return (timeMs) => {
    state = advanceStation(state, timeMs, READING_INTERVAL_MS / 1000);
    const value = state[signal];
    return typeof value === 'number' ? Math.round(value * 100) / 100 : value;
  };
}

export async function insertDemoHistory(
  database: Database,
  tagIds: ReadonlyMap<Signal, string>,
): Promise<void> {
  const seriesList: HistorySeries[] = [];
  for (const [signal, tagId] of tagIds) {
    const { key } = await database
      .selectFrom('tags')
      .select('key')
      .where('id', '=', tagId)
      .executeTakeFirstOrThrow();
    seriesList.push({
      tag: { key, staleTimeoutMs: DEFAULT_STALE_TIMEOUT_SECONDS * 1000 },
      getValue: createSignalReader(signal),
    });
  }
  await fillHistory(database, seriesList, { toMs: Date.now(), readingIntervalMs: READING_INTERVAL_MS });
}
