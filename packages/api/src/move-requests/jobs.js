import { deleteOldMoveRequests } from './queries.js';

export const jobs = [
  {
    name: 'sweep old move requests',
    schedule: '39 * * * *',
    run: ({ db, clock }) => deleteOldMoveRequests(db, clock.now()),
  },
];
