import { reconcileSite } from './reconcile.js';
import { leaseDueSites } from './sites.js';

const SITES_AT_ONCE = 25;

export const jobs = [
  {
    name: 'reconcile gates',
    schedule: '* * * * * *',
    wakeOn: ['gate'],
    // A run that waits for a slow gate must not hold up the sites that fall due meanwhile.
    overlaps: true,
    async run(services) {
      const { db, clock, log } = services;
      const sites = await leaseDueSites(db, clock.now(), SITES_AT_ONCE);
      const visit = (site) =>
        reconcileSite(services, site).catch((err) =>
          log.error({ err, associationId: site.associationId }, 'gate not reconciled'),
        );
      await Promise.all(sites.map(visit));
      return sites.length;
    },
  },
];
