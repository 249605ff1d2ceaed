import { isDeepStrictEqual } from 'node:util';
import { SerialQueue } from '../../runtime/SerialQueue.js';
import type { DriverReading } from '../../telemetry/reading.js';
import type { DeviceConnection, DriverTag } from '../driver.js';

/** Keeps one connection's tag list current, with one `streamReadings` call at a time. */
export class TagStream {
  private readonly queue = new SerialQueue();
  private requestedTags: readonly DriverTag[] | undefined;
  private streamedTags: readonly DriverTag[] = [];
  /** Tags that the driver still decodes with their previous settings. */
  private outdatedTagIds = new Set<string>();

  constructor(private readonly connection: DeviceConnection) {}

  async setTags(tags: readonly DriverTag[]): Promise<void> {
    if (isDeepStrictEqual(tags, this.requestedTags)) return;
    this.requestedTags = tags;
    const tagsById = new Map(tags.map((tag) => [tag.id, tag]));
    const outdatedTags = this.streamedTags.filter((tag) => !isDeepStrictEqual(tag, tagsById.get(tag.id)));
    this.outdatedTagIds = new Set(outdatedTags.map(({ id }) => id));

    await this.queue.runTask(async () => {
      if (tags !== this.requestedTags) return;
      this.streamedTags = tags;
      this.outdatedTagIds.clear();
      await this.connection.streamReadings(tags);
    });
  }

  dropOutdatedReadings(readings: readonly DriverReading[]): readonly DriverReading[] {
    if (this.outdatedTagIds.size === 0) return readings;
    return readings.filter(({ tagId }) => !this.outdatedTagIds.has(tagId));
  }
}
