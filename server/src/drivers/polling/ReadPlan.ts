import type { DriverTag } from '../driver.js';
import type { ReadBlock } from './PolledProtocol.js';

// One missing response may be a lost frame.
const SPLIT_IGNORED_COUNT = 2;
const EXCLUSION_IGNORED_COUNT = 3;
/** Each request for an ignored address holds the link for a whole timeout. */
const EXCLUDED_RETRY_INTERVAL_MS = 30_000;
/** Blocks that were split are joined again this often, in case the fault was temporary. */
const REPLAN_INTERVAL_MS = 300_000;

type BlockPlanner<Session> = (tags: readonly DriverTag[]) => ReadBlock<Session>[];

/**
 * The requests that read one list of tags, split as the device's responses require. An edit replaces the plan,
 * so that a response to an earlier list can be identified.
 */
export class ReadPlan<Session> {
  /** In polling order, each with the number of consecutive times that the device has ignored it. */
  private readonly ignoredCountsByBlock = new Map<ReadBlock<Session>, number>();
  /** Single tags that the device ignores, in retry order. */
  private readonly excludedBlocks = new Set<ReadBlock<Session>>();
  private nextRetryTimeMs = 0;

  constructor(
    readonly tags: readonly DriverTag[],
    private readonly planBlocks: BlockPlanner<Session>,
    private readonly createdAtMs: number,
  ) {
    for (const block of planBlocks(tags)) this.ignoredCountsByBlock.set(block, 0);
  }

  listBlocks(): ReadBlock<Session>[] {
    return [...this.ignoredCountsByBlock.keys()];
  }

  listExcludedTags(): DriverTag[] {
    return [...this.excludedBlocks].flatMap((block) => block.tags);
  }

  hasBlock(block: ReadBlock<Session>): boolean {
    return this.ignoredCountsByBlock.has(block) || this.excludedBlocks.has(block);
  }

  wasIgnored(block: ReadBlock<Session>): boolean {
    return this.excludedBlocks.has(block) || (this.ignoredCountsByBlock.get(block) ?? 0) > 0;
  }

  /** Never while an address is ignored, since isolating it again would cost a timeout per split. */
  isDueForReplan(nowMs: number): boolean {
    return this.excludedBlocks.size === 0 && nowMs - this.createdAtMs > REPLAN_INTERVAL_MS;
  }

  /**
   * A request for one tag of `block`, which tells a silent device from one that ignores the whole block. It takes
   * tags from the two ends in turn, since bad addresses tend to be adjacent.
   */
  createProbe({ tags }: ReadBlock<Session>, attemptIndex: number): ReadBlock<Session> | undefined {
    const distance = Math.floor(attemptIndex / 2) % tags.length;
    const tag = tags.at(attemptIndex % 2 === 0 ? distance : -1 - distance);
    return tag && tags.length > 1 ? this.planBlocks([tag])[0] : undefined;
  }

  /** The excluded block whose retry is due, if any. */
  takeRetry(nowMs: number): ReadBlock<Session> | undefined {
    const [block] = this.excludedBlocks;
    if (!block || nowMs < this.nextRetryTimeMs) return undefined;
    this.nextRetryTimeMs = nowMs + EXCLUDED_RETRY_INTERVAL_MS;
    this.excludedBlocks.delete(block);
    this.excludedBlocks.add(block);
    return block;
  }

  recordResponse(block: ReadBlock<Session>): void {
    if (!this.hasBlock(block)) return;
    this.excludedBlocks.delete(block);
    this.ignoredCountsByBlock.set(block, 0);
  }

  /** For a block without a response, although the device answered the request before it. */
  recordIgnoredRequest(block: ReadBlock<Session>): void {
    const previousCount = this.ignoredCountsByBlock.get(block);
    if (previousCount === undefined) return;
    const ignoredCount = previousCount + 1;
    this.ignoredCountsByBlock.set(block, ignoredCount);
    if (block.tags.length > 1 && ignoredCount >= SPLIT_IGNORED_COUNT) {
      for (const part of this.splitBlock(block)) this.ignoredCountsByBlock.set(part, previousCount);
    } else if (ignoredCount >= EXCLUSION_IGNORED_COUNT) {
      this.ignoredCountsByBlock.delete(block);
      this.excludedBlocks.add(block);
    }
  }

  /** A failed block ends its poll. Moved last, it cannot starve the others. */
  moveBlockLast(block: ReadBlock<Session>): void {
    const ignoredCount = this.ignoredCountsByBlock.get(block);
    if (ignoredCount === undefined) return;
    this.ignoredCountsByBlock.delete(block);
    this.ignoredCountsByBlock.set(block, ignoredCount);
  }

  /** Replaces `block` by the blocks of its two halves, and gives those. */
  splitBlock(block: ReadBlock<Session>): ReadBlock<Session>[] {
    if (!this.ignoredCountsByBlock.delete(block)) return [];
    const middleIndex = Math.floor(block.tags.length / 2);
    const halves = [block.tags.slice(0, middleIndex), block.tags.slice(middleIndex)];
    const parts = halves.flatMap((tags) => this.planBlocks(tags));
    for (const part of parts) this.ignoredCountsByBlock.set(part, 0);
    return parts;
  }
}
