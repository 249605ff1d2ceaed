import type { DriverProfile, TagProfile } from './profileTypes';
import { POLL_INTERVAL_FIELD, STALE_TIMEOUT_FIELD } from './sharedFields';

const TAG_PROFILE: TagProfile = {
  address: {
    label: 'Controller tag',
    placeholder: 'e.g. Pump1.Pressure',
    hint: 'As in Studio 5000: Tank_Level, Pump1.Speed or Flows[2].',
  },
  readFields: [],
  importExample: 'name,address,type,unit\nPressure,Pump1.Pressure,REAL,bar',
};

export const ethernetIpProfile: DriverProfile = {
  label: 'Allen-Bradley',
  description: 'ControlLogix and CompactLogix, over EtherNet/IP',
  identity: { protocol: 'proprietary', driver: 'ethernetIp' },
  address: { label: 'Address', placeholder: 'e.g. 192.168.1.10', hint: 'Host name or IP address.' },
  deviceFields: [
    { name: 'slot', label: 'Slot', input: 'integer', placeholder: '0' },
    POLL_INTERVAL_FIELD,
    STALE_TIMEOUT_FIELD,
  ],
  getTagProfile: () => TAG_PROFILE,
};
