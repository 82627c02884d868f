import { wakeSite } from '@ograda/api/src/gate/sites.js';
import { plateField } from '@ograda/shared/plates';
import { z } from 'zod';
import { control } from './control.js';

const PLATE_ANSWERS = ['recognised', 'not_recognised', 'silent'];

export async function gateControls(app, { db, gate }) {
  /** A handler that changes the gate, and has Ograda look at once rather than minutes later. */
  const changing =
    (change, status = 200) =>
    async (request, reply) => {
      const { params, body } = request;
      change({ ...body, ...params });
      const sites = await db.column('select id from associations');
      for (const id of sites.filter((id) => !params.site || id === params.site)) {
        await request.transaction((tx) => wakeSite(tx, id));
      }
      return reply.code(status).send(body);
    };

  app.get('/:site', control(), async ({ params }) => ({ items: gate.held(params.site) }));

  app.put(
    '/',
    control({ answer: z.enum([...PLATE_ANSWERS, 'down']) }),
    changing(({ answer }) => gate.answerAll(answer)),
  );
  app.put(
    '/:site',
    control({ connected: z.boolean() }),
    changing(({ site, connected }) => gate.setConnected(site, connected)),
  );
  app.post(
    '/:site',
    control({ plate: plateField }),
    changing(({ site, plate }) => gate.typeIn(site, plate), 201),
  );
  app.put(
    '/:site/:plate',
    control({ answer: z.enum(PLATE_ANSWERS) }),
    changing(({ site, plate, answer }) => gate.answerPlate(site, plate, answer)),
  );
  app.delete(
    '/:site/:plate',
    control(),
    changing(({ site, plate }) => gate.forget(site, plate), 204),
  );
}
