import type { FieldErrors } from '../../http/ApiError.js';
import type { DriverDefinition } from '../driver.js';
import { encodeValue } from '../values/encodeValue.js';
import { normalizeFingerprint } from './fingerprint.js';
import { parseNodeAddress, parseServerAddress } from './opcAddress.js';

export const opcDefinition: DriverDefinition = {
  validateDevice({ address, options: { trustedFingerprint } }) {
    const fieldErrors: FieldErrors = {};
    if (!parseServerAddress(address))
      fieldErrors.address = 'Enter an address such as opc.tcp://192.0.2.10:4840.';
    if (trustedFingerprint && !normalizeFingerprint(trustedFingerprint)) {
      fieldErrors['options.trustedFingerprint'] =
        'Enter the certificate’s SHA-256 fingerprint, of 64 hexadecimal digits.';
    }
    return fieldErrors;
  },
  validateTag: ({ address }): FieldErrors =>
    parseNodeAddress(address)
      ? {}
      : { address: 'Enter a node ID, such as ns=2;s=Pump.Speed or ns=3;i=1001.' },
  parseEndpoint(device) {
    const address = parseServerAddress(device.address);
    return address && { host: address.host, port: address.port };
  },
  // Only the server knows the node's data type, so the write checks that.
  findWriteProblem: (tag, value) => encodeValue(value, tag.options, 'float64').problem,
  isEncrypted: ({ options }) => (options.securityMode ?? 'SignAndEncrypt') === 'SignAndEncrypt',
  createDriver: async (context) => (await import('./createOpcDriver.js')).createOpcDriver(context),
};
