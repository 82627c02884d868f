import { formOf } from './client.js';

/** Sends a new ticket as `member`. Resolves to the answer. */
export const postTicket = (member, fields) =>
  member.post(
    `/associations/${member.associationId}/tickets`,
    formOf({ title: 'Light out at the ramp', description: 'Dark since Monday.', ...fields }),
  );
