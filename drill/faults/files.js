import assert from 'node:assert/strict';
import { rename, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createCaller, outcomeOf } from '../../packages/api/test/support/client.js';
import { postTicket } from '../../packages/api/test/support/tickets.js';
import { PHOTOS } from '../load.js';
import { columnOf } from '../stored.js';

const ROUNDS = 10;

export const files = {
  title: 'the files folder unwritable',
  underLoad: true,

  async run({ apis, database, scratch, settings, traffic, load }, note) {
    // Permissions do not hold root back, but nobody can write into what is not a folder.
    await writeFile(join(scratch, 'no-folder'), '');
    async function pointFolderAt(target) {
      await symlink(target, join(scratch, 'link'));
      await rename(join(scratch, 'link'), settings.FILES_DIR);
    }

    const [{ token, associationId }] = load.residents;
    const resident = { ...createCaller(apis[0].url, token), associationId };
    for (let round = 0; round < ROUNDS; round++) {
      await pointFolderAt('no-folder');
      assert.equal(outcomeOf(await postTicket(resident, { photos: PHOTOS })), '503 unavailable');
      await sleep(700);
      await pointFolderAt('disk');
      await sleep(700);
    }

    await load.stop();
    const counts = await columnOf(
      database,
      'select distinct cardinality(photo_paths) from tickets',
    );
    assert.deepEqual(counts, [PHOTOS.length], 'a ticket was stored without its photos');

    const refused = traffic.answers.filter(({ status }) => status === 503).length + ROUNDS;
    note(`${refused} uploads were refused with 503 in ${ROUNDS} outages`);
  },
};
