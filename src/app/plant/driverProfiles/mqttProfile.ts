import type { DriverProfile, TagProfile } from './profileTypes';
import { STALE_TIMEOUT_FIELD } from './sharedFields';

const TOPIC_PROFILE: TagProfile = {
  address: {
    label: 'Topic',
    placeholder: 'e.g. plant/pump1',
    hint: 'Test read shows the topic’s last message.',
  },
  readFields: [
    {
      name: 'valuePath',
      label: 'Value path',
      input: 'code',
      placeholder: 'e.g. $.pressure',
      hint: 'For JSON messages. Empty if the message is just the value.',
    },
    { name: 'qualityPath', label: 'Quality path', input: 'code', placeholder: 'e.g. $.q', isAdvanced: true },
    { name: 'timestampPath', label: 'Time path', input: 'code', placeholder: 'e.g. $.t', isAdvanced: true },
    {
      name: 'trueValue',
      label: 'Message for on',
      input: 'code',
      placeholder: 'true',
      dataType: 'bool',
      isAdvanced: true,
    },
    {
      name: 'falseValue',
      label: 'Message for off',
      input: 'code',
      placeholder: 'false',
      dataType: 'bool',
      isAdvanced: true,
    },
  ],
  writeFields: [
    {
      name: 'commandTopic',
      label: 'Command topic',
      input: 'code',
      placeholder: 'e.g. pump1/set',
      hint: 'Must differ from the topic that is read.',
    },
    {
      name: 'commandTemplate',
      label: 'Command message',
      input: 'code',
      placeholder: 'e.g. {"set": {{value}}}',
      hint: 'Empty sends just the value.',
    },
  ],
  messageFieldTarget: 'options.valuePath',
  importExample: 'name,topic,value path,unit\nVibration,plant/pump1,$.rms,mm/s',
};

const SPARKPLUG_PROFILE: TagProfile = {
  address: {
    label: 'Metric',
    placeholder: 'e.g. Pump1/Pressure',
    hint: 'Test read lists the metrics that the node announces.',
  },
  readFields: [],
  messageFieldTarget: 'address',
  importExample: 'name,address,type,unit\nPressure,Pump1/Pressure,number,bar',
};

export const mqttProfile: DriverProfile = {
  label: 'MQTT',
  description: 'Plain, JSON or Sparkplug B messages from a broker',
  identity: { protocol: 'mqtt' },
  address: {
    label: 'Broker',
    placeholder: 'e.g. mqtts://broker',
    hint: 'mqtts:// is encrypted and mqtt:// is not. Add :port if it isn’t the usual one.',
  },
  deviceFields: [
    {
      name: 'availabilityTopic',
      label: 'Availability topic',
      input: 'code',
      placeholder: 'e.g. pump1/status',
      hint: 'Where the device says that it is online or offline.',
      isAdvanced: true,
    },
    {
      name: 'qos',
      label: 'Quality of service',
      input: 'choice',
      choices: [0, 1, 2].map((value) => ({ value, label: `QoS ${value}` })),
      placeholder: '0',
      isAdvanced: true,
    },
    {
      name: 'sparkplugGroupId',
      label: 'Sparkplug group',
      input: 'code',
      hint: 'For Sparkplug B, fill in the group and the edge node.',
      isAdvanced: true,
    },
    { name: 'sparkplugEdgeNodeId', label: 'Sparkplug edge node', input: 'code', isAdvanced: true },
    {
      name: 'sparkplugDeviceId',
      label: 'Sparkplug device',
      input: 'code',
      hint: 'Empty for the edge node’s own metrics.',
      isAdvanced: true,
    },
    {
      name: 'caCertificate',
      label: 'CA certificate',
      input: 'multiline',
      placeholder: '-----BEGIN CERTIFICATE-----',
      hint: 'Only for a broker whose certificate is privately issued.',
      isAdvanced: true,
    },
    STALE_TIMEOUT_FIELD,
  ],
  getTagProfile: (options) => (options.sparkplugGroupId ? SPARKPLUG_PROFILE : TOPIC_PROFILE),
  hasCredentials: true,
};
