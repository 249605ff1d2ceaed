import type { ByteOrder, RawType } from '../../../protocol/generated';
import type { OptionChoice } from '../optionFields';
import type { DeviceOptionField } from './profileTypes';

export const RAW_TYPE_LABELS: Readonly<Record<RawType, string>> = {
  uint16: '16-bit unsigned',
  int16: '16-bit signed',
  float32: '32-bit float',
  uint32: '32-bit unsigned',
  int32: '32-bit signed',
  float64: '64-bit float',
};

const PLC_TYPE_NAMES: Readonly<Record<string, string>> = {
  uint16: 'WORD, UINT',
  int16: 'INT',
  uint32: 'DWORD, UDINT',
  int32: 'DINT',
  float32: 'REAL',
  float64: 'LREAL',
};

export const RAW_TYPE_CHOICES: readonly OptionChoice[] = Object.entries(RAW_TYPE_LABELS).map(
  ([value, label]) => ({
    value,
    label,
    description: PLC_TYPE_NAMES[value],
  }),
);

const BYTE_ORDERS: readonly ByteOrder[] = ['ABCD', 'CDAB', 'BADC', 'DCBA'];
export const BYTE_ORDER_CHOICES: readonly OptionChoice[] = BYTE_ORDERS.map((value) => ({
  value,
  label: value,
}));

export const POLL_INTERVAL_FIELD: DeviceOptionField = {
  name: 'pollIntervalMs',
  label: 'Read every',
  input: 'integer',
  unit: 'ms',
  placeholder: '1000',
  isAdvanced: true,
};

export const STALE_TIMEOUT_FIELD: DeviceOptionField = {
  name: 'staleTimeoutSeconds',
  label: 'Stale after',
  input: 'integer',
  unit: 's',
  placeholder: '60',
  hint: 'Raise it for a device that reports less than once a minute.',
  isAdvanced: true,
};
