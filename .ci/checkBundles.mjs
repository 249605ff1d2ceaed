// Checks the phone bundles that `npm run export:phones` wrote.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTE_COUNT = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|server)\/|\/react-native-web\//;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['android', 'ios']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);

  assert(bundlePath.endsWith('.hbc'), `${bundlePath} is not Hermes bytecode`);
  assert(sources.includes('/src/App.tsx'), `The source map of ${bundlePath} does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${bundlePath} contains development code`,
  );
  assert(
    size < MAX_BUNDLE_BYTE_COUNT,
    `${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}`,
  );
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}
