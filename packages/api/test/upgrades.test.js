import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { createCaller } from './support/client.js';

const RELEASES = new URL('fixtures/releases/', import.meta.url);

/** `value` without the fields that `shape` lacks, since a later release may add some. */
function trimTo(shape, value) {
  if (Array.isArray(value)) return value.map((item, index) => trimTo(shape[index], item));
  if (!shape || !value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.keys(shape).map((key) => [key, trimTo(shape[key], value[key])]));
}

// All start before any test does: the file's APIs stop as soon as no test is waiting to run.
const releases = [];
for (const version of await readdir(RELEASES)) {
  const file = (name) => new URL(`${version}/${name}`, RELEASES);
  const api = await startApi({}, { dump: await readFile(file('database.sql'), 'utf8') });
  releases.push({ version, file, api });
}

for (const { version, file, api } of releases) {
  test(`what ${version} stored opens whole, and can be added to`, async () => {
    const { now, answers } = JSON.parse(await readFile(file('answers.json')));
    await cp(file('files'), api.config.FILES_DIR, { recursive: true });
    api.clock.set(now);

    for (const { token, path, body } of answers) {
      const current = await createCaller(api.url, token).read(`${path}?scope=all`);
      assert.deepEqual(trimTo(body, JSON.parse(JSON.stringify(current))), body, path);
    }

    await api.runJobs();
    const { code, associationId } = answers.find(({ path }) => path.endsWith('/invite-code')).body;
    const joined = await (await api.signIn()).post('/memberships', { code });
    assert.equal(joined.body.associationId, associationId);
  });
}
