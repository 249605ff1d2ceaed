import type { DriverReading } from '../../../telemetry/reading.js';
import type { DriverTag } from '../../driver.js';
import { createBadReading } from '../../values/decodeValue.js';
import { MAX_PAYLOAD_BYTES } from '../limits.js';
import { FieldDecoder } from './FieldDecoder.js';
import { searchDocument } from './jsonPath.js';
import { PathTree } from './PathTree.js';

// Both limits keep one message from delaying the other devices.
/** The payload's length times the number of paths that search it. */
const MAX_SEARCHED_LENGTH = MAX_PAYLOAD_BYTES;
const MAX_MESSAGE_READING_COUNT = 100_000;

function createBadReadings(decoders: readonly FieldDecoder[], cause: string): DriverReading[] {
  return decoders.map(({ tagId }) => createBadReading(tagId, cause));
}

/** Undefined if `text` is not JSON. */
export function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function searchForReadings(decoder: FieldDecoder, document: unknown): DriverReading[] {
  try {
    const fields = decoder.valuePath ? searchDocument(decoder.valuePath, document) : [];
    if (fields.length > 1) return createBadReadings([decoder], 'The path matches more than one field.');
    return fields.map((field) => decoder.decodeField(field, document));
  } catch {
    return createBadReadings([decoder], 'The message is nested too deeply to search. Use an exact path.');
  }
}

/** Decodes the messages of one topic for all of its tags, and parses each message once. */
export class TopicDecoder {
  private readonly plainDecoders: FieldDecoder[];
  private readonly jsonDecoders: FieldDecoder[];
  private readonly searchingDecoders: FieldDecoder[];
  private readonly searchCount: number;
  private readonly pathTree = new PathTree<FieldDecoder>();

  constructor(private readonly tags: readonly DriverTag[]) {
    const decoders = tags.map((tag) => new FieldDecoder(tag));
    this.plainDecoders = decoders.filter(({ valuePath }) => !valuePath);
    this.jsonDecoders = decoders.filter(({ valuePath }) => valuePath);
    this.searchingDecoders = this.jsonDecoders.filter(({ searchCount }) => searchCount > 0);
    this.searchCount = this.searchingDecoders.reduce((sum, { searchCount }) => sum + searchCount, 0);
    for (const decoder of this.jsonDecoders) {
      if (decoder.searchCount === 0) this.pathTree.addPath(decoder.valuePath?.steps ?? [], decoder);
    }
  }

  /** Compares by identity: the supervisor keeps the object of a tag that was not edited. */
  hasTags(tags: readonly DriverTag[]): boolean {
    return tags.length === this.tags.length && tags.every((tag, index) => tag === this.tags[index]);
  }

  /** A missing field gives no reading, and neither does the empty message that clears a retained one. */
  decodeMessage(text: string): DriverReading[] {
    if (text === '') return [];
    const readings = this.plainDecoders.map((decoder) => decoder.decodeField(text));
    if (this.jsonDecoders.length === 0) return readings;

    const document = tryParseJson(text);
    if (document === undefined) {
      return readings.concat(createBadReadings(this.jsonDecoders, 'The message isn’t JSON.'));
    }
    this.pathTree.visitMatches(document, document, (decoder, field, entry) => {
      if (readings.length < MAX_MESSAGE_READING_COUNT)
        readings.push(decoder.decodeField(field, document, entry));
    });
    return this.searchCount === 0 ? readings : readings.concat(this.searchMessage(document, text.length));
  }

  markTagsBad(cause: string): DriverReading[] {
    return createBadReadings([...this.plainDecoders, ...this.jsonDecoders], cause);
  }

  private searchMessage(document: unknown, textLength: number): DriverReading[] {
    if (this.searchCount * textLength > MAX_SEARCHED_LENGTH) {
      return createBadReadings(
        this.searchingDecoders,
        'The message is too large to search. Use an exact path.',
      );
    }
    return this.searchingDecoders.flatMap((decoder) => searchForReadings(decoder, document));
  }
}
