import { discardFiles } from '../uploads/storage.js';
import { detachOldFiles } from './queries.js';

export const jobs = [
  {
    // The data protection authority advises associations against keeping copies of deeds.
    name: 'discard decided proofs',
    schedule: '27 * * * *',
    run: ({ db, clock }) =>
      db.transaction({ now: clock.now() }, async (tx) =>
        discardFiles(tx, await detachOldFiles(tx)),
      ),
  },
];
