import type { DriverDefinition } from '../driver.js';
import { createPolledDriver } from '../polling/createPolledDriver.js';
import { createTcpAddressing } from '../polling/tcpAddressing.js';
import { encodeValue } from '../values/encodeValue.js';
import { validateLogixTag } from './logixAddress.js';

const ETHERNET_IP_PORT = 44_818;

export const ethernetIpDefinition: DriverDefinition = {
  ...createTcpAddressing(ETHERNET_IP_PORT),
  validateTag: validateLogixTag,
  // Only the controller knows the tag's type, so the value is checked against that when it is written.
  findWriteProblem: (tag, value) => encodeValue(value, tag.options, 'float64').problem,
  async createDriver(context) {
    const { ethernetIpProtocol } = await import('./ethernetIpProtocol.js');
    return createPolledDriver(ethernetIpProtocol, context);
  },
};
