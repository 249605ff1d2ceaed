import { DeviceError, type Driver, type DriverContext } from '../driver.js';
import { BrokerClient } from './BrokerClient.js';
import { parseBrokerAddress } from './mqttAddress.js';
import { MqttConnection } from './MqttConnection.js';
import { SparkplugConnection } from './sparkplug/SparkplugConnection.js';
import { getSparkplugIds } from './sparkplug/sparkplugTopics.js';

export function createMqttDriver({ clock }: Pick<DriverContext, 'clock'>): Driver {
  return {
    async connectDevice({ device, endpoint, listener }) {
      const address = parseBrokerAddress(device.address);
      if (!address || !endpoint) throw new DeviceError('The broker’s address isn’t valid.');
      const broker = new BrokerClient({ device, address, endpoint, clock });
      const options = { device, broker, listener, clock };
      const sparkplugIds = getSparkplugIds(device.options);
      const connection = sparkplugIds
        ? new SparkplugConnection(options, sparkplugIds)
        : new MqttConnection(options);
      await broker.connectToBroker(
        (topic, payload, isRetained) => connection.handleMessage(topic, payload, isRetained),
        (cause) => listener.onConnectionLost(cause),
      );
      return connection;
    },
  };
}
