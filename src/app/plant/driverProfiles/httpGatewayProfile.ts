import type { DriverProfile, TagProfile } from './profileTypes';
import { STALE_TIMEOUT_FIELD } from './sharedFields';

const TAG_PROFILE: TagProfile = {
  address: {
    label: 'Address',
    placeholder: 'e.g. pump1.pressure',
    hint: 'The name under which the gateway sends this value.',
  },
  readFields: [],
  importExample: 'name,address,type,unit\nPressure,pump1.pressure,number,bar',
};

export const httpGatewayProfile: DriverProfile = {
  label: 'Gateway',
  description: 'Any other system, sending its readings over HTTP',
  identity: { protocol: 'proprietary', driver: 'httpGateway' },
  address: {
    label: 'Location',
    placeholder: 'e.g. Control room PC',
    hint: 'Any text. The gateway connects to the server, with a key that you create after saving.',
  },
  deviceFields: [STALE_TIMEOUT_FIELD],
  getTagProfile: () => TAG_PROFILE,
  hasGatewayKey: true,
};
