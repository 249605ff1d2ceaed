import { isJsonObject } from '../../runtime/collections.js';
import { convertToWord } from './json/fieldValues.js';
import { tryParseJson } from './json/TopicDecoder.js';

const ONLINE_WORDS = ['online', 'connected', 'up', 'ready', 'on', 'true', '1'];
const OFFLINE_WORDS = ['offline', 'disconnected', 'down', 'lost', 'off', 'false', '0'];
const STATE_MEMBER_NAMES = ['state', 'status', 'online', 'connected'];

/** True for online and false for offline. Undefined if the message says neither. */
export function parseAvailability(text: string): boolean | undefined {
  const document = tryParseJson(text) ?? text;
  const fields = isJsonObject(document) ? STATE_MEMBER_NAMES.map((name) => document[name]) : [document];
  for (const word of fields.map((field) => convertToWord(field) ?? '')) {
    if (ONLINE_WORDS.includes(word)) return true;
    if (OFFLINE_WORDS.includes(word)) return false;
  }
  return undefined;
}
