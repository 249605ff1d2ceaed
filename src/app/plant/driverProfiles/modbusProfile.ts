import type { DriverProfile, TagOptionField, TagProfile } from './profileTypes';
import {
  BYTE_ORDER_CHOICES,
  POLL_INTERVAL_FIELD,
  RAW_TYPE_CHOICES,
  STALE_TIMEOUT_FIELD,
} from './sharedFields';

const RAW_TYPE_FIELD: TagOptionField = {
  name: 'rawType',
  label: 'Stored as',
  input: 'choice',
  choices: RAW_TYPE_CHOICES,
  placeholder: 'uint16',
};

const TAG_PROFILE: TagProfile = {
  address: {
    label: 'Address',
    placeholder: 'e.g. 40001',
    hint: 'Holding 40001, input 30001, coil 00001, discrete 10001. Or from zero: holding:0.',
  },
  readFields: [
    { ...RAW_TYPE_FIELD, dataType: 'number' },
    { ...RAW_TYPE_FIELD, dataType: 'bool', isAdvanced: true },
    {
      name: 'byteOrder',
      label: 'Byte order',
      input: 'choice',
      choices: BYTE_ORDER_CHOICES,
      placeholder: 'ABCD',
      isAdvanced: true,
      // Devices disagree on the order of a value's registers.
      isEssential: ({ rawType = '' }) => /32|64/.test(rawType),
    },
    {
      name: 'bitIndex',
      label: 'Bit',
      input: 'integer',
      hint: '0 to 15, for one bit of a register. Empty for a coil.',
      dataType: 'bool',
    },
  ],
  importExample: 'name,address,type,scale,unit\nOutlet flow,40003,uint16,0.1,m³/h',
};

export const modbusProfile: DriverProfile = {
  label: 'Modbus',
  description: 'Modbus TCP: most PLCs, drives and meters',
  identity: { protocol: 'modbus' },
  address: {
    label: 'Address',
    placeholder: 'e.g. 192.168.1.20',
    hint: 'Host name or IP address. Add :port unless it is 502.',
  },
  deviceFields: [
    { name: 'unitId', label: 'Unit ID', input: 'integer', placeholder: '1' },
    POLL_INTERVAL_FIELD,
    {
      name: 'writeFunction',
      label: 'Write a register with',
      input: 'choice',
      choices: [
        { value: 6, label: 'Function 6' },
        { value: 16, label: 'Function 16' },
      ],
      placeholder: '6',
      isAdvanced: true,
    },
    {
      name: 'maxRegisterGap',
      label: 'Largest register gap',
      input: 'integer',
      placeholder: '0',
      hint: 'Unused registers that one request may span. Some devices refuse any.',
      isAdvanced: true,
    },
    STALE_TIMEOUT_FIELD,
  ],
  getTagProfile: () => TAG_PROFILE,
};
