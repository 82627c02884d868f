import { deleteSpentUses } from '../lib/quotas.js';
import {
  deleteAppleRevocation,
  deleteExpiredCodes,
  deleteUnusedSessions,
  leaseAppleRevocation,
} from './queries.js';

export const jobs = [
  {
    name: 'sweep codes, sessions and quota uses',
    schedule: '7 * * * *',
    async run({ db, clock }) {
      let deleted = 0;
      for (const sweep of [deleteExpiredCodes, deleteUnusedSessions, deleteSpentUses]) {
        deleted += await sweep(db, clock.now());
      }
      return deleted;
    },
  },
  {
    name: "revoke deleted accounts' Apple tokens",
    schedule: '* * * * *',
    async run({ db, clock, appleId, log }) {
      const refreshToken = await leaseAppleRevocation(db, clock.now());
      if (!refreshToken) return 0;
      try {
        await appleId.revoke(refreshToken);
        await deleteAppleRevocation(db, refreshToken);
      } catch (err) {
        log.warn({ err }, 'Apple token not revoked');
      }
      return 1;
    },
  },
];
