import type { ServerEventPayloads } from '../../src/serverEvents.js';
import type { DeviceStatus, Reading } from '../../src/telemetry/reading.js';
import type { TagValue } from '../../src/telemetry/readingSchemas.js';
import type { TestServer } from './TestServer.js';

/** Resolves with the first result of `findResult`, which runs now and after each such event. */
function waitForResult<Result>(
  server: TestServer,
  eventName: keyof ServerEventPayloads,
  findResult: () => Result | undefined,
) {
  return new Promise<Result>((resolve) => {
    const checkResult = () => {
      const result = findResult();
      if (result === undefined) return;
      removeListener();
      resolve(result);
    };
    const removeListener = server.services.events.on(eventName, checkResult);
    checkResult();
  });
}

/** Resolves with the tag's latest reading, once it matches. */
export function waitForReading(
  server: TestServer,
  tag: { id: string },
  isMatch: (reading: Reading) => boolean = () => true,
) {
  const { catalog, telemetry } = server.services;
  return waitForResult(server, 'liveReadings', () => {
    const catalogTag = catalog.getTag(tag.id);
    const reading = catalogTag && telemetry.getLatestReading(catalogTag);
    return reading && isMatch(reading) ? reading : undefined;
  });
}

export function waitForValue(server: TestServer, tag: { id: string }, value: TagValue) {
  return waitForReading(server, tag, (reading) => reading.quality === 'good' && reading.value === value);
}

export function waitForDeviceState(server: TestServer, device: { id: string }, state: DeviceStatus['state']) {
  const { deviceStatuses } = server.services;
  return waitForResult(server, 'deviceStatusChanged', () => {
    const status = deviceStatuses.getStatus(device.id);
    return status.state === state ? status : undefined;
  });
}
