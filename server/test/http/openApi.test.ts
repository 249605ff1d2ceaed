import { expect, it } from 'vitest';
import document from '../../openapi.json' with { type: 'json' };

it('defines no component that admits null', () => {
  const nullableNames = Object.entries(document.components.schemas)
    .filter(([, schema]) => 'type' in schema && [schema.type].flat().includes('null'))
    .map(([name]) => name);

  expect(nullableNames).toEqual([]);
});
