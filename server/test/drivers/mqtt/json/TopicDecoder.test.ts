import fc from 'fast-check';
import { query } from 'json-p3';
import { describe, expect, test } from 'vitest';
import type { DriverTag } from '../../../../src/drivers/driver.js';
import type { TagOptions } from '../../../../src/drivers/driverOptions.js';
import { findPathProblem } from '../../../../src/drivers/mqtt/json/jsonPath.js';
import { listMessageFields } from '../../../../src/drivers/mqtt/json/listMessageFields.js';
import { TopicDecoder } from '../../../../src/drivers/mqtt/json/TopicDecoder.js';
import { createDriverTag } from '../../../support/createDriverTag.js';

function decodeMessage(
  message: unknown,
  options: TagOptions = {},
  dataType: DriverTag['dataType'] = 'number',
) {
  const text = typeof message === 'string' ? message : JSON.stringify(message);
  return new TopicDecoder([createDriverTag({ options, dataType })]).decodeMessage(text);
}

describe('plain payloads', () => {
  test.each([
    ['21.5', 'number', 21.5],
    [' -4e2\n', 'number', -400],
    ['1', 'number', 1],
    ['ON', 'bool', true],
    ['off', 'bool', false],
    ['true', 'bool', true],
    ['1', 'bool', true],
    ['0', 'bool', false],
  ] as const)('reads %j for a %s tag with no path', (text, dataType, value) => {
    expect(decodeMessage(text, {}, dataType)).toMatchObject([{ value, quality: 'good' }]);
  });

  test.each([' ', '40abc', '0x28', '4,5', 'NaN', 'Infinity', '1e999', '{"a":1}'])(
    'marks %j bad for a number',
    (text) => {
      expect(decodeMessage(text)).toMatchObject([{ value: null, quality: 'bad', cause: expect.any(String) }]);
    },
  );

  test('gives no reading for the empty message that clears a retained one', () => {
    expect(decodeMessage('')).toEqual([]);
  });

  test.each([
    ['0', true],
    ['STOPPED', false],
    ['1', null],
  ])('reads %j as %j when trueValue is 0 and falseValue is Stopped', (text, value) => {
    expect(decodeMessage(text, { trueValue: '0', falseValue: 'Stopped' }, 'bool')).toMatchObject([{ value }]);
  });
});

describe('JSON payloads', () => {
  const tasmota = { Time: '2026-03-02T18:25:03', 'DS18B20-2': { Temperature: 22.6 } };
  const shelly = { params: { ts: 1788945292.88, 'switch:0': { apower: 11.5 } } };
  const flowEntry = { id: 'Line1.PLC.Flow', v: 850.3, q: true, t: 1738851825000 };
  const levelEntry = { id: 'Line1.PLC.Level', v: 12, q: false, t: 1738851820000 };
  const createKepwareOptions = (id: string) => ({
    valuePath: `$.values[?@.id=='${id}'].v`,
    qualityPath: `$.values[?@.id=='${id}'].q`,
    timestampPath: `$.values[?@.id=='${id}'].t`,
  });

  test.each(["$['DS18B20-2'].Temperature", '$.DS18B20-2.Temperature'])(
    'reads Tasmota’s hyphenated key by %s',
    (valuePath) => {
      expect(decodeMessage(tasmota, { valuePath })).toMatchObject([{ value: 22.6, quality: 'good' }]);
    },
  );

  test('ignores a timestamp that has no offset', () => {
    const options = { valuePath: "$['DS18B20-2'].Temperature", timestampPath: '$.Time' };

    expect(decodeMessage(tasmota, options)).toMatchObject([{ value: 22.6, deviceTimeMs: undefined }]);
  });

  test('reads Shelly’s value, and its timestamp in seconds', () => {
    const options = { valuePath: "$.params['switch:0'].apower", timestampPath: '$.params.ts' };

    expect(decodeMessage(shelly, options)).toMatchObject([{ value: 11.5, deviceTimeMs: 1788945292880 }]);
  });

  test('gives no reading for a missing key', () => {
    expect(decodeMessage(shelly, { valuePath: "$.params['switch:0'].voltage" })).toEqual([]);
  });

  test.each([[[flowEntry, levelEntry]], [[levelEntry, flowEntry]]])(
    'selects a Kepware entry by id, in any order',
    (values) => {
      expect(decodeMessage({ values }, createKepwareOptions('Line1.PLC.Flow'))).toMatchObject([
        { value: 850.3, quality: 'good', deviceTimeMs: 1738851825000 },
      ]);
    },
  );

  test('marks a Kepware entry with q false bad', () => {
    const readings = decodeMessage(
      { values: [flowEntry, levelEntry] },
      createKepwareOptions('Line1.PLC.Level'),
    );

    expect(readings).toMatchObject([{ value: 12, quality: 'bad' }]);
  });

  test('gives each of several entries for one id its own quality and time', () => {
    const values = [flowEntry, { ...flowEntry, v: 0, q: false, t: 1738851826000 }];

    expect(decodeMessage({ values }, createKepwareOptions('Line1.PLC.Flow'))).toMatchObject([
      { value: 850.3, quality: 'good', deviceTimeMs: 1738851825000 },
      { value: 0, quality: 'bad', deviceTimeMs: 1738851826000 },
    ]);
  });

  test('reads a cellular router’s numeric string as a number', () => {
    const message = { input: [{ name: 'Level', data: '1533' }] };

    expect(decodeMessage(message, { valuePath: "$.input[?@.name=='Level'].data" })).toMatchObject([
      { value: 1533 },
    ]);
  });

  test.each([{ a: null }, { a: {} }, { a: [] }, { a: '' }, '{"a":'])('marks %j bad', (message) => {
    expect(decodeMessage(message, { valuePath: '$.a' })).toMatchObject([{ value: null, quality: 'bad' }]);
  });

  test.each([
    [192, 'good'],
    ['Good', 'good'],
    [0, 'bad'],
    [64, 'bad'],
    ['uncertain', 'bad'],
    [null, 'bad'],
  ])('reads the quality %j as %s', (q, quality) => {
    expect(decodeMessage({ v: 1, q }, { valuePath: '$.v', qualityPath: '$.q' })).toMatchObject([{ quality }]);
  });

  test.each([
    [1738851825, 1738851825000],
    [1738851825000000, 1738851825000],
    ['1738851825000000000', 1738851825000],
    ['2025-02-06T15:23:45+01:00', 1738851825000],
    [86_400, undefined],
    ['yesterday', undefined],
  ])('reads the timestamp %j as %j', (t, deviceTimeMs) => {
    expect(decodeMessage({ v: 1, t }, { valuePath: '$.v', timestampPath: '$.t' })).toMatchObject([
      { deviceTimeMs },
    ]);
  });

  test('finds a field with a descendant query', () => {
    expect(decodeMessage(shelly, { valuePath: '$..apower' })).toMatchObject([{ value: 11.5 }]);
  });

  test('marks a search that matches two fields bad, and chooses neither', () => {
    expect(decodeMessage({ a: { t: 1 }, b: { t: 2 } }, { valuePath: '$..t' })).toMatchObject([
      { value: null, cause: 'The path matches more than one field.' },
    ]);
  });
});

describe('hostile input', () => {
  test.each([
    "$[?match(@.a, '(a+)+b')]",
    "$[?search(@, '(a*)*b')]",
    '$..a..b',
    '$[*,*][*,*]',
    '$[?@..a]',
    '$[?@[?@.a]]',
    '$[?@.a==$.b]',
    '$[?length($)>1]',
    '$[(process.exit())]',
    'pressure',
  ])('refuses the path %s', (path) => {
    expect(findPathProblem(path)).toEqual(expect.any(String));
  });

  test('marks a search through 100,000 levels of nesting bad', () => {
    const text = '['.repeat(100_000) + ']'.repeat(100_000);

    expect(decodeMessage(text, { valuePath: '$..a' })).toMatchObject([{ quality: 'bad' }]);
  });

  test('refuses to search a large message once per tag, and still reads its exact paths', () => {
    const paths = ['$.exact', ...Array.from({ length: 100 }, (_, index) => `$..field${index}`)];
    const decoder = new TopicDecoder(paths.map((valuePath) => createDriverTag({ options: { valuePath } })));

    const [exact, ...searched] = decoder.decodeMessage(
      JSON.stringify({ exact: 1, filler: Array(50_000).fill(0) }),
    );

    expect(exact).toMatchObject({ value: 1, quality: 'good' });
    expect(new Set(searched.map(({ cause }) => cause))).toEqual(
      new Set([expect.stringContaining('too large to search')]),
    );
  });

  test('does not read inherited members', () => {
    expect(decodeMessage({ a: [1] }, { valuePath: '$.a.length' })).toEqual([]);
    expect(decodeMessage({}, { valuePath: '$.constructor' })).toEqual([]);
  });

  const segment = fc.constantFrom(
    '.a',
    '.b',
    '[0]',
    '[-1]',
    '[*]',
    '..a',
    '[1:]',
    "[?@.a=='b']",
    '[?@.a==1]',
    '[?@.b>0]',
    "['__proto__']",
  );
  const path = fc.array(segment, { maxLength: 4 }).map((segments) => `$${segments.join('')}`);
  const document = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom(0, 1, 2, 'b', null, true),
      fc.array(tie('value'), { maxLength: 3 }),
      fc.dictionary(fc.constantFrom('a', 'b', '__proto__'), tie('value')),
    ),
  })).value;

  test('never throws for any path text', () => {
    const noise = fc.string({ unit: fc.constantFrom(...`$.[]?@'"()*,:=!<&|\\a1 -`), maxLength: 30 });
    fc.assert(
      fc.property(
        fc.oneof(
          noise.map((text) => `$${text}`),
          fc.string({ unit: 'binary' }),
        ),
        (valuePath) => {
          fc.pre(valuePath !== '');
          if (findPathProblem(valuePath) === undefined) decodeMessage({ a: [{ a: 1 }] }, { valuePath });
        },
      ),
      { numRuns: 2000 },
    );
  });

  test('gives only finite values or bad readings, for any payload and accepted paths', () => {
    const payload = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.json(),
      document.map((value) => JSON.stringify(value)),
    );
    const acceptedPath = path.filter((text) => findPathProblem(text) === undefined);
    const options = fc.record({
      valuePath: acceptedPath,
      qualityPath: acceptedPath,
      timestampPath: acceptedPath,
    });
    fc.assert(
      fc.property(payload, fc.oneof(options, fc.constant({})), (text, tagOptions) =>
        decodeMessage(text, tagOptions).every(
          ({ value, quality }) => quality === 'bad' || Number.isFinite(value),
        ),
      ),
      { numRuns: 1000 },
    );
  });

  test('selects the same fields in its single pass as the JSONPath library does', () => {
    const exactPath = path.filter((text) => !/\*|\.\.|:|>/.test(text));
    fc.assert(
      fc.property(exactPath, document, (valuePath, value) => {
        const text = JSON.stringify(value);
        const fields = query(valuePath, JSON.parse(text)).values();
        const expected = fields.map((field) =>
          typeof field === 'object' || field === 'b' ? null : Number(field),
        );
        expect(decodeMessage(text, { valuePath }).map((reading) => reading.value)).toEqual(expected);
      }),
      { numRuns: 2000 },
    );
  });

  test('lists only paths that are accepted and select a field', () => {
    fc.assert(
      fc.property(fc.json({ maxDepth: 3 }), (text) => {
        for (const field of listMessageFields(JSON.parse(text))) {
          expect(findPathProblem(field.path)).toBeUndefined();
          expect(decodeMessage(text, { valuePath: field.path })).not.toEqual([]);
        }
      }),
      { numRuns: 500 },
    );
  });
});
