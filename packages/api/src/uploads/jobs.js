import { leaseDueFiles } from './queries.js';
import { removeLooseFiles } from './storage.js';

export const jobs = [
  {
    name: 'remove loose files',
    schedule: '* * * * *',
    async run(services) {
      const paths = await leaseDueFiles(services.db, services.clock.now());
      if (paths.length > 0) await removeLooseFiles(services, paths);
      return paths.length;
    },
  },
];
