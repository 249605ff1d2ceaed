import type { DriverDefinition } from '../driver.js';
import { createPolledDriver } from '../polling/createPolledDriver.js';
import { createTcpAddressing } from '../polling/tcpAddressing.js';
import { encodeValue } from '../values/encodeValue.js';
import { locateS7Tag, validateS7Tag } from './s7Tag.js';

const ISO_ON_TCP_PORT = 102;

export const s7Definition: DriverDefinition = {
  ...createTcpAddressing(ISO_ON_TCP_PORT),
  validateTag: validateS7Tag,
  findWriteProblem(tag, value) {
    const [tagProblem] = Object.values(validateS7Tag(tag));
    return tagProblem ?? encodeValue(value, tag.options, locateS7Tag(tag).numericType).problem;
  },
  async createDriver(context) {
    const { s7Protocol } = await import('./s7Protocol.js');
    return createPolledDriver(s7Protocol, context);
  },
};
