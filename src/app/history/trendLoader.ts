import type { ApiClient } from '../../protocol/createApiClient';
import { listTrends, type Trend, type TrendRange } from '../../protocol/generated';

/** Long enough for the tiles of one screen to mount. */
const BATCH_DELAY_MS = 20;
/** The server's limit. */
const MAX_TAGS_PER_REQUEST = 50;

interface Batch {
  readonly apiClient: ApiClient;
  readonly range: TrendRange;
  readonly tagIds: string[];
  readonly trends: Promise<readonly Trend[]>;
}

const openBatches = new Set<Batch>();

function openBatch(apiClient: ApiClient, range: TrendRange): Batch {
  const tagIds: string[] = [];
  const trends = new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS)).then(async () => {
    openBatches.delete(batch);
    const { data } = await listTrends({ client: apiClient, query: { tagIds: tagIds.join(','), range } });
    return data.items;
  });
  const batch = { apiClient, range, tagIds, trends };
  openBatches.add(batch);
  return batch;
}

/** Calls made together share one request. Resolves with null for a tag that the user can no longer see. */
export async function loadTrend(
  apiClient: ApiClient,
  tagId: string,
  range: TrendRange,
): Promise<Trend | null> {
  const batch =
    [...openBatches].find(
      (candidate) =>
        candidate.apiClient === apiClient &&
        candidate.range === range &&
        candidate.tagIds.length < MAX_TAGS_PER_REQUEST,
    ) ?? openBatch(apiClient, range);
  batch.tagIds.push(tagId);
  return (await batch.trends).find((trend) => trend.tagId === tagId) ?? null;
}
