import type { FieldErrors } from '../../http/ApiError.js';
import type { DriverDefinition } from '../driver.js';
import { encodeValue } from '../values/encodeValue.js';
import { MAX_ADDRESS_LENGTH } from './gatewaySchemas.js';

export const httpGatewayDefinition: DriverDefinition = {
  validateDevice: () => ({}),
  validateTag: (tag): FieldErrors =>
    tag.address.length > MAX_ADDRESS_LENGTH
      ? { address: `Use at most ${MAX_ADDRESS_LENGTH} characters.` }
      : {},
  parseEndpoint: () => undefined,
  findWriteProblem: (tag, value) => encodeValue(value, tag.options, 'float64').problem,
  // The gateway calls this server, which serves HTTPS itself or stands behind a proxy that does.
  isEncrypted: (_device, settings) => Boolean(settings.TLS_CERT_FILE ?? settings.TRUST_PROXY),
  createDriver: ({ gatewayHub }) => Promise.resolve(gatewayHub),
};
