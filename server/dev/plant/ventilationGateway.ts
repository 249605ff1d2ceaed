import { GatewayClient } from '../GatewayClient.js';
import type { DeviceStarter, SimulatedTag } from './SimulatedDevice.js';

const SEND_INTERVAL_MS = 1000;

const TAGS: readonly SimulatedTag[] = [
  {
    signal: 'hallTemperature',
    seed: {
      name: 'Hall temperature',
      unit: '°C',
      address: 'AHU1/RoomTemp',
      options: { decimals: 1, rangeMin: 0, rangeMax: 45 },
      thresholds: [{ level: 'H', limit: 35, deadband: 1 }],
    },
  },
  {
    signal: 'fanRunCommand',
    seed: {
      name: 'Extract fan',
      dataType: 'bool',
      kind: 'runCommand',
      writable: true,
      address: 'AHU1/FanRun',
      options: { trueLabel: 'Running', falseLabel: 'Stopped' },
    },
  },
];

/** A building controller with a proprietary protocol, behind a gateway that calls the server. */
export const startVentilationGateway: DeviceStarter = (station) => {
  let gateway: GatewayClient | undefined;
  let isGatewayFrozen = false;
  let nextSendTimeMs = 0;

  const startPolling = (): void =>
    gateway?.startPolling(({ address, value }) => {
      const tag = TAGS.find(({ seed }) => seed.address === address);
      if (tag) station.writeValue(tag.signal, value);
      nextSendTimeMs = 0;
    });

  return Promise.resolve({
    sectionName: 'Pump hall',
    seed: {
      name: 'Ventilation',
      protocol: 'proprietary',
      address: 'Pump hall building controller',
      options: { driver: 'httpGateway' },
    },
    tags: TAGS,
    publishValues() {
      if (isGatewayFrozen || Date.now() < nextSendTimeMs) return;
      nextSendTimeMs = Date.now() + SEND_INTERVAL_MS;
      const readings = TAGS.map(({ signal, seed }) => ({
        address: seed.address,
        value: station.getRoundedValue(signal),
      }));
      // A refused batch is not resent, since the next one follows within a second.
      gateway?.sendReadings(readings).catch(() => undefined);
    },
    setFrozen(isFrozen) {
      if (isFrozen === isGatewayFrozen) return;
      isGatewayFrozen = isFrozen;
      if (isFrozen) void gateway?.stopPolling();
      else startPolling();
    },
    setIgnoringWrites(isIgnoringWrites) {
      if (gateway) gateway.isConfirming = !isIgnoringWrites;
    },
    async connectToServer({ url, services }, deviceId) {
      const device = services.catalog.getDevice(deviceId);
      if (!device) return;
      const { key } = await services.gatewayKeys.issueKey(null, device);
      gateway = new GatewayClient(url, key, services.clock);
      startPolling();
    },
    stop: async () => gateway?.stopPolling(),
  });
};
