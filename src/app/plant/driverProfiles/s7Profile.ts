import type { DriverProfile, TagProfile } from './profileTypes';
import {
  BYTE_ORDER_CHOICES,
  POLL_INTERVAL_FIELD,
  RAW_TYPE_CHOICES,
  STALE_TIMEOUT_FIELD,
} from './sharedFields';

const TAG_PROFILE: TagProfile = {
  address: {
    label: 'Address',
    placeholder: 'e.g. DB1.DBD4',
    hint: 'As in TIA Portal: DB1.DBD4, %MW10 or %I0.0.',
  },
  readFields: [
    {
      name: 'rawType',
      label: 'Stored as',
      input: 'choice',
      choices: [{ value: '', label: 'From the address' }, ...RAW_TYPE_CHOICES],
      dataType: 'number',
    },
    {
      name: 'byteOrder',
      label: 'Byte order',
      input: 'choice',
      choices: BYTE_ORDER_CHOICES,
      placeholder: 'ABCD',
      isAdvanced: true,
    },
    {
      name: 'bitIndex',
      label: 'Bit',
      input: 'integer',
      hint: 'For one bit of a byte or a word.',
      dataType: 'bool',
      isAdvanced: true,
    },
  ],
  importExample: 'name,address,type,unit\nTank level,%MD10,Real,%',
};

export const s7Profile: DriverProfile = {
  label: 'Siemens S7',
  description: 'S7-300, 400, 1200 and 1500',
  identity: { protocol: 'proprietary', driver: 's7' },
  address: {
    label: 'Address',
    placeholder: 'e.g. 192.168.0.1',
    hint: 'Host name or IP address. The PLC must allow PUT/GET access.',
  },
  deviceFields: [
    { name: 'rack', label: 'Rack', input: 'integer', placeholder: '0' },
    {
      name: 'slot',
      label: 'Slot',
      input: 'integer',
      placeholder: '1',
      hint: 'Usually 1 for an S7-1200 or 1500, and 2 for an S7-300.',
    },
    POLL_INTERVAL_FIELD,
    STALE_TIMEOUT_FIELD,
  ],
  getTagProfile: () => TAG_PROFILE,
};
