import { bodyOf, formOf } from './client.js';
import { postPlate } from './parking.js';
import { requestPass } from './passes.js';
import { recordCash, startTransfer } from './payments.js';
import { SAMPLE_PDF, samplePicture } from './samples.js';
import { postTicket } from './tickets.js';

/**
 * A new association in which one resident has one of everything. `ids` names each thing by the
 * first part of its path, and `fill` turns a route's path into the path of that thing.
 */
export async function furnishHousehold({ clock, newAdmin, newResident }, profile) {
  const admin = await newAdmin();
  const resident = await newResident(admin, profile);
  const { associationId, membershipId } = resident;
  const association = `/associations/${associationId}`;
  const idOf = async (answer) => (await bodyOf(answer)).id;

  await recordCash(admin, resident);
  const proof = formOf({ type: 'tenancy', file: SAMPLE_PDF });
  const ids = {
    associations: associationId,
    memberships: membershipId,
    documents: await idOf(resident.post(`/memberships/${membershipId}/documents`, proof)),
    plates: await idOf(postPlate(resident, 'B123ABC')),
    passes: await idOf(requestPass(resident, clock.now(), { guestName: 'Dan Musafir' })),
    payments: (await startTransfer(resident)).id,
    tickets: await idOf(postTicket(resident, { photos: await samplePicture().jpeg().toBuffer() })),
    'move-requests': await idOf(admin.post(`${association}/move-requests`, { plate: 'B123ABC' })),
    announcements: await idOf(
      admin.post(`${association}/announcements`, { title: 'No water', body: 'On Friday.' }),
    ),
    notifications: (await resident.read('/notifications')).items[0].id,
  };
  await bodyOf(resident.post(`/tickets/${ids.tickets}/messages`, { body: 'It flickers too.' }));

  const fill = (path) =>
    path
      .replace('{id}', ids[path.split('/')[1]])
      .replace('{code}', admin.inviteCode)
      .replace('photos/{number}', 'photos/1')
      .replace('{number}', 'B123ABC');

  return { admin, resident, ids, fill };
}

/** Every route of the API, with its OpenAPI description. */
export const listRoutes = (app) =>
  Object.entries(app.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
