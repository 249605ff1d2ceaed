import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeValue } from '../../../src/drivers/values/encodeValue.js';
import { createScaler } from '../../../src/drivers/values/scaling.js';

test('encodes 1.15 at scale 0.01 as 115', () => {
  expect(encodeValue(1.15, { scale: 0.01 }, 'uint16')).toEqual({ rawValue: 115 });
});

test('names the step when the raw type cannot hold the value within 0.5 %', () => {
  expect(encodeValue(1.27, { scale: 0.1 }, 'uint16').problem).toBe(
    'The device holds this value in steps of 0.1, so 1.27 would become 1.3.',
  );
});

test('rounds a value that stays within 0.5 %', () => {
  expect(encodeValue(400.7, {}, 'uint16')).toEqual({ rawValue: 401 });
});

test('names the scaled range when the value is outside the raw type', () => {
  expect(encodeValue(-1, { scale: 0.1 }, 'uint16').problem).toContain('from 0 to 6553.5');
});

test.each([NaN, Infinity, 1e39, 1e-60])('refuses %d for a float32', (value) => {
  expect(encodeValue(value, {}, 'float32').problem).toBeDefined();
});

test('does not scale a bool', () => {
  expect(encodeValue(true, { scale: 0.1, offset: 5 }, 'uint16')).toEqual({ rawValue: 1 });
});

test('inverts scaling for every int16', () => {
  const scaling = fc.record({
    scale: fc.constantFrom(0.1, 0.01, -0.25, 0.000625, 100 / 27_648),
    offset: fc.constantFrom(0, -2.5, 273.15),
  });

  fc.assert(
    fc.property(fc.integer({ min: -32_768, max: 32_767 }), scaling, (rawValue, options) => {
      expect(encodeValue(createScaler(options)(rawValue), options, 'int16')).toEqual({ rawValue });
    }),
  );
});
