// Fails the phone build when a Hermes bundle holds development code or exceeds its size budget.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 6_900_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|frontend\/test)\//;

const readJson = (path) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const [platform, { bundle, assets }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { size } = statSync(`dist/${bundle}`);
  const { sources } = readJson(`${bundle}.map`);
  assert.ok(sources.includes('/frontend/index.ts'), `The ${platform} source map does not list /frontend/index.ts`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 1, `The ${platform} bundle must have one icon font`);
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes, over the budget of ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform}: ${size} bytes, one icon font, no development code`);
}
