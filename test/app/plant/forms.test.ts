import { createConnectionSettings, createDeviceFormValues } from '../../../src/app/plant/deviceForm';
import { getTagProfile } from '../../../src/app/plant/driverProfiles';
import { parseOptions } from '../../../src/app/plant/optionFields';
import { createTagFormValues, createTagInput } from '../../../src/app/plant/tagForm';
import { chooseTagName } from '../../../src/app/plant/useNodeBrowser';
import type { DriverName, Tag } from '../../../src/protocol/generated';
import { buildDevice, buildTag } from '../../fakes/builders';

describe('the tag form', () => {
  test.each<[DriverName, Partial<Tag>]>([
    [
      'modbus',
      {
        options: {
          rawType: 'float32',
          byteOrder: 'CDAB',
          scale: 6.25e-7,
          offset: -2.5,
          invalidRawValues: [-1, 32768],
        },
      },
    ],
    ['modbus', { dataType: 'bool', unit: '', options: { rawType: 'int32', trueLabel: 'Open' } }],
    [
      's7',
      {
        dataType: 'bool',
        unit: '',
        kind: 'runCommand',
        writable: true,
        options: { bitIndex: 0, feedbackTagId: 'tag-2', pulseDurationMs: 500, pulseAction: 'stop' },
      },
    ],
    [
      'mqtt',
      {
        kind: 'setpoint',
        writable: true,
        minWrite: 0,
        maxWrite: 80,
        options: { valuePath: '$.v', commandTopic: 'set', decimals: 0 },
      },
    ],
  ])('saves an unedited %s tag as it was', (driver, overrides) => {
    const profile = getTagProfile({ driver, options: {} });
    const tag = buildTag(overrides);

    const input = createTagInput(profile, createTagFormValues(profile, tag));

    expect(tag).toMatchObject(input);
    expect(input.options).toEqual(tag.options);
  });

  test('drops the control settings of a tag that becomes a measurement', () => {
    const profile = getTagProfile(buildDevice());
    const tag = buildTag({
      kind: 'setpoint',
      writable: true,
      minWrite: 0,
      maxWrite: 80,
      options: { feedbackTagId: 'tag-2' },
    });

    const input = createTagInput(profile, { ...createTagFormValues(profile, tag), isControl: false });

    expect(input).toMatchObject({ kind: 'measure', writable: false, minWrite: null, maxWrite: null });
    expect(input.options).toEqual({});
  });
});

describe('the device form', () => {
  const broker = buildDevice({
    protocol: 'mqtt',
    driver: 'mqtt',
    address: 'mqtt://broker',
    hasCredentials: true,
    options: { qos: 0 },
  });

  test('omits the credentials while the saved ones are kept', () => {
    expect(createConnectionSettings(createDeviceFormValues(broker), broker).options).toEqual({ qos: 0 });
  });

  test('erases the credentials when they are not kept and none are typed', () => {
    const values = { ...createDeviceFormValues(broker), keepsCredentials: false };

    expect(createConnectionSettings(values, broker).options?.credentials).toBeNull();
  });

  test('submits only the options of the chosen protocol', () => {
    const values = {
      ...createDeviceFormValues(undefined),
      driver: 's7' as const,
      options: { unitId: '3', slot: '2' },
    };

    expect(createConnectionSettings(values, undefined)).toEqual({
      protocol: 'proprietary',
      address: '',
      options: { driver: 's7', slot: 2, credentials: null },
    });
  });
});

test.each([
  ['number', '4,5', 4.5],
  ['number', '40abc', undefined],
  ['integer', '1.5', undefined],
  ['numberList', '-1  0x8000', [-1, 32768]],
  ['numberList', '1,2', undefined],
] as const)('the %s option “%s” is %j', (input, text, expected) => {
  const { options, errors } = parseOptions([{ name: 'field', label: 'Field', input }], { field: text });

  expect([options.field, 'field' in errors]).toEqual([expected, expected === undefined]);
});

test.each([
  [[], 'Speed'],
  [['speed'], 'Pump 2 Speed'],
  [['speed', 'pump 2 speed'], 'Pump 2 Speed 2'],
])('with the names %j taken, a browsed node becomes %s', (takenNames, expected) => {
  expect(chooseTagName({ name: 'Speed', parentName: 'Pump 2' }, new Set(takenNames))).toBe(expected);
});
