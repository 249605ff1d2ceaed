import { MqttBroker } from './MqttBroker.js';
import type { DeviceStarter, SimulatedTag } from './SimulatedDevice.js';
import type { Signal } from './stationPhysics.js';

const READINGS_TOPIC = 'station/vibration';
const AVAILABILITY_TOPIC = 'station/vibration/status';

function createVibrationTag(pumpName: string, signal: Signal): SimulatedTag {
  return {
    signal,
    seed: {
      name: `${pumpName} vibration`,
      unit: 'mm/s',
      address: READINGS_TOPIC,
      options: { valuePath: `$.sensors[?@.id=='${signal}'].rms`, decimals: 1, rangeMin: 0, rangeMax: 10 },
      thresholds: [
        { level: 'H', limit: 4.5, deadband: 0.3 },
        { level: 'HH', limit: 7.1, deadband: 0.3, severity: 'critical' },
      ],
    },
  };
}

const TAGS = [createVibrationTag('P-101', 'p101Vibration'), createVibrationTag('P-102', 'p102Vibration')];

/** Wireless sensors whose hub publishes JSON. When the hub freezes, the broker sends its last will. */
export const startVibrationSensors: DeviceStarter = async (station, port) => {
  const broker = new MqttBroker(port);
  await broker.start();
  let isHubFrozen = false;

  return {
    sectionName: 'Pump hall',
    seed: {
      name: 'Vibration sensors',
      protocol: 'mqtt',
      address: broker.address,
      options: { availabilityTopic: AVAILABILITY_TOPIC },
    },
    tags: TAGS,
    publishValues() {
      if (isHubFrozen) return;
      const sensors = TAGS.map(({ signal }) => ({ id: signal, rms: station.getRoundedValue(signal) }));
      void broker.publishMessage(READINGS_TOPIC, JSON.stringify({ sensors }));
    },
    setFrozen(isFrozen) {
      isHubFrozen = isFrozen;
      void broker.publishMessage(AVAILABILITY_TOPIC, isFrozen ? 'offline' : 'online', { retain: true });
    },
    // The sensors have no writable tag.
    setIgnoringWrites: () => undefined,
    stop: () => broker.stop(),
  };
};
