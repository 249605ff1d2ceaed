import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinWords } from '../../../dev/plant/ModbusUnit.js';
import { rawTypeSchema } from '../../../src/drivers/driverOptions.js';
import { createTagDecoder, planModbusBlocks } from '../../../src/drivers/modbus/modbusBlocks.js';
import { locateTag } from '../../../src/drivers/modbus/modbusTag.js';
import { createDriverTag } from '../../support/createDriverTag.js';

test('reads 400 registers of float32 values in four requests, and splits no value', () => {
  const tags = Array.from({ length: 200 }, (_, index) =>
    createDriverTag({ address: `holding:${2 * index}`, options: { rawType: 'float32' } }),
  );

  expect(planModbusBlocks(tags, 0).map(({ length }) => length)).toEqual([124, 124, 124, 28]);
});

test.each([
  { maxGap: 1, expectedBlockCount: 2 },
  { maxGap: 2, expectedBlockCount: 1 },
])(
  'reads around two unused registers in $expectedBlockCount requests when maxGap is $maxGap',
  ({ maxGap, expectedBlockCount }) => {
    const tags = ['40001', '40004'].map((address) => createDriverTag({ address }));

    expect(planModbusBlocks(tags, maxGap)).toHaveLength(expectedBlockCount);
  },
);

test('puts every tag whole into one request of its own area, of at most 125 registers', () => {
  const tag = fc
    .tuple(fc.constantFrom('holding', 'input'), fc.nat(400), fc.constantFrom(...rawTypeSchema.options))
    .map(([area, offset, rawType]) =>
      createDriverTag({ address: `${area}:${offset}`, options: { rawType } }),
    );

  fc.assert(
    fc.property(fc.array(tag, { maxLength: 200, size: 'max' }), fc.nat(123), (tags, maxGap) => {
      const blocks = planModbusBlocks(tags, maxGap);

      expect(blocks.flatMap((block) => block.tags)).toHaveLength(tags.length);
      return blocks.every(
        (block) =>
          block.length <= 125 &&
          block.tags
            .map(locateTag)
            .every(
              ({ area, offset, length }) =>
                area === block.area &&
                offset >= block.offset &&
                offset + length <= block.offset + block.length,
            ),
      );
    }),
  );
});

test.each([
  { words: [0x999a, 0x40c9], tag: { options: { rawType: 'float32', byteOrder: 'CDAB' } }, expected: 6.3 },
  { words: [58], tag: { options: { scale: 0.1 } }, expected: 5.8 },
  { words: [0xfff4], tag: { options: { rawType: 'int16' } }, expected: -12 },
  { words: [0x0300], tag: { dataType: 'bool', options: { bitIndex: 8 } }, expected: true },
  { words: [0x0300], tag: { dataType: 'bool', options: { bitIndex: 0 } }, expected: false },
  {
    words: [0x8000, 0],
    tag: { options: { rawType: 'int32', invalidRawValues: [0x80000000] } },
    expected: null,
  },
])('decodes $words with $tag.options as $expected', ({ words, tag, expected }) => {
  const decodeTag = createTagDecoder(createDriverTag(tag), 0);

  expect(decodeTag(joinWords(words))).toMatchObject({
    value: expected,
    quality: expected === null ? 'bad' : 'good',
  });
});
