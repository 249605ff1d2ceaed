import type { DriverDefinition } from '../driver.js';
import { encodeValue } from '../values/encodeValue.js';
import { parseBrokerAddress } from './mqttAddress.js';
import { validateMqttDevice, validateMqttTag } from './mqttValidation.js';

export const mqttDefinition: DriverDefinition = {
  validateDevice: validateMqttDevice,
  validateTag: validateMqttTag,
  parseEndpoint(device) {
    const address = parseBrokerAddress(device.address);
    return address && { host: address.host, port: address.port };
  },
  // A Sparkplug metric's type is known only from its birth message, so the write checks that.
  findWriteProblem: (tag, value) => encodeValue(value, tag.options, 'float64').problem,
  isEncrypted: (device) => parseBrokerAddress(device.address)?.isTls ?? false,
  createDriver: async (context) => (await import('./createMqttDriver.js')).createMqttDriver(context),
};
