import { MqttBroker } from '../../../dev/plant/MqttBroker.js';
import { describeDriverContract } from '../contract/describeDriverContract.js';
import { createMqttPeer } from './createMqttPeer.js';

describeDriverContract('MQTT', async () => {
  const broker = new MqttBroker();
  await broker.start();
  return createMqttPeer(broker);
});
