import type { DriverDefinition } from '../driver.js';
import { createPolledDriver } from '../polling/createPolledDriver.js';
import { createTcpAddressing } from '../polling/tcpAddressing.js';
import { encodeValue } from '../values/encodeValue.js';
import { getRawType, validateModbusTag } from './modbusTag.js';

const MODBUS_PORT = 502;

export const modbusDefinition: DriverDefinition = {
  ...createTcpAddressing(MODBUS_PORT),
  validateTag: validateModbusTag,
  findWriteProblem: (tag, value) => encodeValue(value, tag.options, getRawType(tag)).problem,
  async createDriver(context) {
    const { modbusProtocol } = await import('./modbusProtocol.js');
    return createPolledDriver(modbusProtocol, context);
  },
};
