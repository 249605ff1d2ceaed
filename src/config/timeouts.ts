export const REQUEST_TIMEOUT_MS = 10_000;

/** The tree of a 10,000-tag site is several megabytes. */
export const SITE_TREE_TIMEOUT_MS = 30_000;

/** The server waits for the device: an MQTT test read, for one, waits for a message. */
export const DEVICE_REQUEST_TIMEOUT_MS = 30_000;

/** A tag list can be 10 MB. */
export const TAG_IMPORT_TIMEOUT_MS = 120_000;

/** An export fails after this long without data. */
export const EXPORT_IDLE_TIMEOUT_MS = 30_000;

/** The link counts as dead after this long without any socket message, heartbeats included. */
export const HEARTBEAT_TIMEOUT_MS = 10_000;

export const RECONNECT_BASE_DELAY_MS = 500;
export const RECONNECT_MAX_DELAY_MS = 10_000;

export const DEFAULT_STALE_TIMEOUT_SECONDS = 60;
