import { describe, expect, test } from 'vitest';
import document from '../../openapi.json' with { type: 'json' };

// `.nullable()` on a named schema gives one of these two wrong outputs. `.or(z.null())` gives the right one.
describe('nullable uses of a named schema', () => {
  test('do not make the component itself nullable', () => {
    const nullableNames = Object.entries(document.components.schemas)
      .filter(([, schema]) => 'type' in schema && [schema.type].flat().includes('null'))
      .map(([name]) => name);

    expect(nullableNames).toEqual([]);
  });

  test('do not become an intersection, which excludes null', () => {
    expect(
      JSON.stringify(document).match(/"allOf":\[\{"\$ref":"[^"]+"\},\{"type":\[[^\]]*"null"/g),
    ).toBeNull();
  });
});
