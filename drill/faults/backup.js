import assert from 'node:assert/strict';
import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCaller } from '../../packages/api/test/support/client.js';
import { SAMPLE_PDF } from '../../packages/api/test/support/samples.js';
import { createCluster, createSurroundings } from '../cluster.js';
import { run } from '../process.js';
import { columnOf, filesIn, storedPaths } from '../stored.js';

async function runScript(name, argument, { settings }) {
  const script = join(import.meta.dirname, '../../deploy', name);
  const { stdout } = await run(script, [argument], { env: { ...process.env, ...settings } });
  return stdout.trim();
}

/** A digest of each table's rows. */
async function contentsOf({ database }) {
  const tables = "select tablename from pg_tables where schemaname = 'public' order by 1";
  const digests = (await columnOf(database, tables)).map(
    (table) =>
      `select concat('${table} ', md5(string_agg(t::text, '' order by t::text))) from ${table} t`,
  );
  return (await columnOf(database, digests.join(' union all '))).sort();
}

export const backup = {
  title: 'backup under load, restored into an empty database and folder',
  underLoad: true,

  async run(site, note) {
    async function backUpAndRestore() {
      const folder = await runScript('backup.sh', join(site.scratch, 'backups'), site);
      const copy = await createSurroundings();
      site.after(copy.close);
      await runScript('restore.sh', folder, copy);
      return { ...copy, folder, paths: await compareFiles(site, copy) };
    }

    await sleep(8000);
    const acknowledged = structuredClone(site.load.ledger);
    const copy = await backUpAndRestore();
    for (const [table, ids] of Object.entries(acknowledged)) {
      const restored = new Set(await columnOf(copy.database, `select id from ${table}`));
      assert.deepEqual(
        ids.filter((id) => !restored.has(id)),
        [],
      );
    }
    const rows = Object.values(acknowledged).flat().length;
    note(
      `all ${rows} creates from before it came back, with exactly the rows' ${copy.paths.length} files`,
    );

    await readProofFrom(copy, site.load.residents[0]);
    note('a server on the restored copy kept a resident signed in, and served their proof');

    await assert.rejects(runScript('restore.sh', copy.folder, site), /database is not empty/);
    await appendFile(join(copy.folder, 'files.tar'), 'damage');
    await assert.rejects(runScript('restore.sh', copy.folder, site), /not a whole backup/);
    note('restoring over data, and from a damaged backup, was refused');

    await site.load.stop();
    await Promise.all(site.processes.map((process) => process.stop('SIGTERM')));
    const tables = await contentsOf(site);
    assert.deepEqual(await contentsOf(await backUpAndRestore()), tables);
    note(`from a backup at rest, all ${tables.length} tables came back the same, row for row`);
    await Promise.all(site.processes.map((process) => process.start()));
  },
};

async function compareFiles(original, copy) {
  const paths = await storedPaths(copy.database);
  assert.deepEqual(await filesIn(copy.settings.FILES_DIR), paths);
  for (const path of paths) {
    const read = ({ settings }) => readFile(join(settings.FILES_DIR, path));
    assert.deepEqual(await read(copy), await read(original));
  }
  return paths;
}

async function readProofFrom(copy, { token, membershipId }) {
  const [api] = (await createCluster(copy)).apis;
  try {
    await api.start();
    const { read } = createCaller(api.url, token);
    const { items } = await read(`/memberships/${membershipId}/documents`);
    assert.deepEqual(await read(`/documents/${items[0].id}/file`), SAMPLE_PDF);
  } finally {
    await api.stop('SIGTERM');
  }
}
