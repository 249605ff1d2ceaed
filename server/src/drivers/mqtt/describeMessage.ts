import type { DriverTag } from '../driver.js';
import type { TestRead } from '../inspectionSchemas.js';
import { convertToTestRead } from '../values/decodeValue.js';
import { listMessageFields } from './json/listMessageFields.js';
import { tryParseJson, TopicDecoder } from './json/TopicDecoder.js';
import { PAYLOAD_TOO_LARGE } from './limits.js';

const MAX_SHOWN_TEXT_LENGTH = 4000;

export interface ReceivedMessage {
  /** Undefined if the payload is over the size limit. */
  readonly text: string | undefined;
  readonly isRetained: boolean;
}

export function describeMessage(tag: DriverTag, { text, isRetained }: ReceivedMessage): TestRead {
  if (text === undefined) return { value: null, cause: PAYLOAD_TOO_LARGE };
  const fields = listMessageFields(tryParseJson(text));
  const lastMessage = { text: text.slice(0, MAX_SHOWN_TEXT_LENGTH), isRetained, fields };
  if (!tag.options.valuePath && fields.length > 0) {
    return { value: null, cause: 'Choose the field that holds the value.', lastMessage };
  }
  const reading = new TopicDecoder([tag]).decodeMessage(text).at(-1);
  if (!reading) return { value: null, cause: 'This message doesn’t have the field.', lastMessage };
  return { ...convertToTestRead(reading), lastMessage };
}
