import * as limits from '@ograda/shared/limits';
import { bodyOf, formOf } from '../../packages/api/test/support/client.js';
import { postHugeFile } from '../../packages/api/test/support/huge-file.js';
import { requestPass } from '../../packages/api/test/support/passes.js';
import { SAMPLE_PDF, samplePicture } from '../../packages/api/test/support/samples.js';
import { postTicket } from '../../packages/api/test/support/tickets.js';
import { PHOTO } from '../load.js';

export async function exceedCounts(exceed, { newResident }, admin) {
  const as = await newResident(admin);
  const { associationId, membershipId } = as;

  await exceed('wrong invite codes', { as, allowed: 10, refusal: '429 too_many' }, ({ get }) =>
    get('/invite-codes/AAAAAA'),
  );
  await exceed(
    'plates',
    { as, allowed: limits.MAX_PLATES, refusal: '409 plate_limit', table: 'plates' },
    ({ post }, index) => post(`/memberships/${membershipId}/plates`, { number: `B${index}ABC` }),
  );
  await exceed(
    'passes',
    { as, allowed: limits.MAX_PASSES, refusal: '409 pass_limit', table: 'passes' },
    (caller) => requestPass({ ...caller, associationId }, new Date()),
  );
  await exceed(
    'photos in a day',
    { as, allowed: 60, refusal: '429 too_many', table: 'tickets' },
    (caller) => postTicket({ ...caller, associationId }, { photos: [PHOTO] }),
  );
}

export async function exceedSizes(exceed, admin, { record }) {
  const { associationId, membershipId } = admin;
  const { MAX_LENGTH } = limits;
  const association = `/associations/${associationId}`;
  const proofs = `/memberships/${membershipId}/documents`;

  const proof = await bodyOf(admin.post(proofs, formOf({ type: 'tenancy', file: SAMPLE_PDF })));
  const ticket = await bodyOf(postTicket(admin));
  record('documents', proof.id);
  record('tickets', ticket.id);

  const sendingFile =
    (path, maxBytes) =>
    ({ url }) =>
      postHugeFile(url + path, admin, 10 * maxBytes);
  const sendingTicket = (fields) => (caller) => postTicket({ ...caller, associationId }, fields);
  const changing =
    (fields) =>
    ({ patch }) =>
      patch(association, fields);
  const words = (length) => 'a'.repeat(10 * length);

  const hugePicture = await samplePicture()
    .resize(26_000, 20_000, { kernel: 'nearest' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
  const cases = {
    '413 too_large': {
      'a document of 100 MiB': sendingFile(proofs, limits.MAX_FILE_BYTES),
      'a photo of 100 MiB': sendingFile(`${association}/tickets`, limits.MAX_FILE_BYTES),
      'a picture of 520 megapixels': sendingTicket({ photos: [hugePicture] }),
      'a statement of 50 MiB': sendingFile(`${association}/statements`, limits.MAX_STATEMENT_BYTES),
      'a JSON body of 640 KiB': changing({ name: words(64 * 1024) }),
    },
    '400 invalid': {
      'a long name': changing({ name: words(MAX_LENGTH.name) }),
      'a long title': sendingTicket({ title: words(MAX_LENGTH.name) }),
      'a long address': changing({ complexAddress: words(MAX_LENGTH.address) }),
      'a long reason': ({ patch }) =>
        patch(`/documents/${proof.id}`, { status: 'rejected', reason: words(MAX_LENGTH.reason) }),
      'a long description': sendingTicket({ description: words(MAX_LENGTH.message) }),
      'a long message': ({ post }) =>
        post(`/tickets/${ticket.id}/messages`, { body: words(MAX_LENGTH.message) }),
      'too many photos': sendingTicket({
        photos: Array(10 * limits.MAX_TICKET_PHOTOS).fill(PHOTO),
      }),
      'too many units': changing({ unitCount: 10 * limits.MAX_UNITS }),
      'too high a price': changing({ pricePerMonthRon: 10 * limits.MAX_PRICE_RON }),
    },
  };
  for (const [refusal, sends] of Object.entries(cases)) {
    for (const [what, send] of Object.entries(sends))
      await exceed(what, { as: admin, refusal }, send);
  }
}
