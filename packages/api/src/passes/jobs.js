import { forgetOldGuests } from './queries.js';

export const jobs = [
  {
    name: 'forget the guests of old passes',
    schedule: '37 * * * *',
    run: ({ db, clock }) => forgetOldGuests(db, clock.now()),
  },
];
