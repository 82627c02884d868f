// Exports the release bundles, and reads in their source maps what went into them.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { exportBundle, RELEASE_APP } from './expo.js';

const PLATFORMS = ['ios', 'android', 'web'];
const output = join(RELEASE_APP, 'dist');

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
await exportBundle(RELEASE_APP, [...platforms, ...bytecode, '--source-maps']);

for (const platform of PLATFORMS) {
  const sources = await ownSourcesIn(join(output, '_expo/static/js', platform));
  assert.ok(
    sources.some((source) => source.includes('packages/mobile/app/_layout')),
    `The ${platform} source map does not list the app's files`,
  );
  const strays = sources.filter((source) => /(^|\/)(dev|e2e|test|packages\/api)\//.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds files that must not be released`);
  console.log(`${platform}: ${sources.length} of the project's files, none of them from dev/`);
}

/** Paths from the repository's root. */
async function ownSourcesIn(folder) {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(names.map((name) => readFile(join(folder, name), 'utf8')));
  return maps
    .flatMap((map) => JSON.parse(map).sources)
    .filter((source) => !source.includes('node_modules/'));
}
