import type { Endpoint } from '../driver.js';
import { parseHostAndPort } from '../network/hostAndPort.js';

const BROKER_ADDRESS = /^(?<scheme>mqtts?):\/\/(?<authority>[^/]+)\/?$/i;
const PLAIN_PORT = 1883;
const TLS_PORT = 8883;
const MAX_TOPIC_LENGTH = 512;
/** Brokers close the connection of a client that subscribes to a deeper topic. */
const MAX_TOPIC_LEVEL_COUNT = 64;

export interface BrokerAddress extends Endpoint {
  readonly isTls: boolean;
}

export function parseBrokerAddress(address: string): BrokerAddress | undefined {
  const { scheme, authority } = BROKER_ADDRESS.exec(address)?.groups ?? {};
  if (scheme === undefined || authority === undefined) return undefined;
  const isTls = scheme.toLowerCase() === 'mqtts';
  const endpoint = parseHostAndPort(authority, isTls ? TLS_PORT : PLAIN_PORT);
  return endpoint && { ...endpoint, isTls };
}

/** Refuses every topic for which a broker would drop the connection, and with it the device's other tags. */
export function findTopicProblem(topic: string): string | undefined {
  if (topic === '') return 'Enter a topic, such as plant/pump1/pressure.';
  if (/[+#]/.test(topic)) return 'Enter one exact topic, without the wildcards + and #.';
  if (/[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}]/u.test(topic))
    return 'Remove control characters from the topic.';
  if (/^\$share(\/|$)/.test(topic))
    return 'A shared subscription would miss messages. Enter the plain topic.';
  if (topic.length > MAX_TOPIC_LENGTH) return `Use at most ${MAX_TOPIC_LENGTH} characters.`;
  if (topic.split('/').length > MAX_TOPIC_LEVEL_COUNT)
    return `Use at most ${MAX_TOPIC_LEVEL_COUNT} topic levels.`;
  return undefined;
}
