import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byteOrderSchema, rawTypeSchema } from '../../../src/drivers/driverOptions.js';
import { ethernetIpProtocol } from '../../../src/drivers/ethernetIp/ethernetIpProtocol.js';
import { modbusProtocol } from '../../../src/drivers/modbus/modbusProtocol.js';
import { driverRegistry } from '../../../src/drivers/registry.js';
import { s7Protocol } from '../../../src/drivers/s7/s7Protocol.js';
import { createDriverTag } from '../../support/createDriverTag.js';
import { createUnsavedDevice } from '../../support/deviceActions.js';

const PROTOCOLS = [
  {
    driver: 'modbus',
    protocol: modbusProtocol,
    pattern: /^(\d{1,7}|(holding|input|coil|discrete|constructor):\d{1,6})$/,
  },
  { driver: 's7', protocol: s7Protocol, pattern: /^%?(DB\d{1,6}\.DB|[IQMEA])[XBWD]?\d{1,6}(\.\d)?$/ },
  {
    driver: 'ethernetIp',
    protocol: ethernetIpProtocol,
    pattern: /^(Program:A\.)?(Infinity|[a-e_]\w{0,4})(\[\d{1,11}\])?(\.\w{1,3}){0,2}$/,
  },
] as const;

const tagOptions = fc.record(
  {
    rawType: fc.constantFrom(...rawTypeSchema.options),
    byteOrder: fc.constantFrom(...byteOrderSchema.options),
    bitIndex: fc.nat(15),
  },
  { requiredKeys: [] },
);

test.each(PROTOCOLS)('$driver either refuses a tag or can plan its read', ({ driver, protocol, pattern }) => {
  const device = createUnsavedDevice({ driver, address: 'plc.example.com' });
  const address = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(pattern));
  const tagFields = fc.record({ address, dataType: fc.constantFrom('number', 'bool'), options: tagOptions });

  fc.assert(
    fc.property(tagFields, (fields) => {
      const tag = createDriverTag(fields);
      const isRefused = Object.keys(driverRegistry[driver].validateTag(tag, device)).length > 0;
      if (!isRefused) expect(protocol.planReads(device, [tag])).toHaveLength(1);
    }),
    { numRuns: 2000 },
  );
});

test.each(PROTOCOLS)('$driver either refuses a device address or gives its endpoint', ({ driver }) => {
  const { validateDevice, parseEndpoint } = driverRegistry[driver];

  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.domain(), fc.ipV4Extended(), fc.ipV6()),
      (address) => {
        const device = createUnsavedDevice({ driver, address });
        return 'address' in validateDevice(device) !== (parseEndpoint(device) !== undefined);
      },
    ),
  );
});
