import type { DriverProfile, TagProfile } from './profileTypes';
import { POLL_INTERVAL_FIELD, STALE_TIMEOUT_FIELD } from './sharedFields';

const TAG_PROFILE: TagProfile = {
  address: {
    label: 'Node ID',
    placeholder: 'e.g. ns=2;s=Level',
    hint: 'You can also browse the server from the device’s screen.',
  },
  readFields: [],
  importExample: 'name,node id,type,unit\nPressure,ns=2;s=Pump1.Pressure,number,bar',
};

export const opcProfile: DriverProfile = {
  label: 'OPC UA',
  description: 'SCADA systems and newer PLCs',
  identity: { protocol: 'opc' },
  address: {
    label: 'Endpoint',
    placeholder: 'e.g. opc.tcp://plc',
    hint: 'Such as opc.tcp://192.168.1.30:4840, with the path if the server has one.',
  },
  deviceFields: [
    {
      name: 'securityMode',
      label: 'Security',
      input: 'choice',
      choices: [
        { value: 'SignAndEncrypt', label: 'Encrypted' },
        { value: 'Sign', label: 'Signed' },
        { value: 'None', label: 'None' },
      ],
      placeholder: 'SignAndEncrypt',
      isAdvanced: true,
    },
    {
      name: 'trustedFingerprint',
      label: 'Trusted fingerprint',
      input: 'multiline',
      hint: 'Of the server’s certificate. Test connection offers to fill it in.',
      isAdvanced: true,
    },
    POLL_INTERVAL_FIELD,
    STALE_TIMEOUT_FIELD,
  ],
  getTagProfile: () => TAG_PROFILE,
  hasCredentials: true,
  canBrowse: true,
};
