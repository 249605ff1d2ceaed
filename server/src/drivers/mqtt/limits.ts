export const MAX_PAYLOAD_BYTES = 1024 * 1024;
/** With the longest topic and a packet id, a packet truncated to this length still has a payload over the limit. */
export const MAX_PACKET_BYTES = 2 + 65_535 + 2 + MAX_PAYLOAD_BYTES + 1;
export const PAYLOAD_TOO_LARGE = 'The message is larger than the limit of 1 MB.';

/** How long a test read waits for the device to publish. The supervisor allows it 7.5 s in all. */
export const TEST_READ_TIMEOUT_MS = 6000;
export const MAX_TEST_READ_FIELD_COUNT = 200;
