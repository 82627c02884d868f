import { recordHistory } from '../history/queries.js';
import { lockApprovedMembership } from '../lib/locks.js';
import { Refusal } from '../lib/refusal.js';
import { notifyMembers } from '../notifications/notify.js';
import { discardFiles, thumbnailPathOf } from '../uploads/storage.js';
import {
  deleteTicketsBy,
  insertThreadEntry,
  insertTicket,
  lockTicket,
  saveFirstAnswer,
  saveTicketStatus,
} from './queries.js';

const announceTicket = (tx, { id, associationId, presentMembershipId }) =>
  tx.announce({ associationId, entity: 'ticket', id, to: ['admins', presentMembershipId] });

const notifyAbout = (tx, { id, associationId, title }, { params, ...notice }) =>
  notifyMembers(tx, { ...notice, associationId, refId: id, params: { ticket: title, ...params } });

async function requireTicket(tx, id) {
  const ticket = await lockTicket(tx, id);
  if (!ticket) throw new Refusal('not_found');
  return ticket;
}

async function moveTicket(tx, { id, associationId, membershipId, title }, status) {
  await saveTicketStatus(tx, id, status);
  await insertThreadEntry(tx, id, { status });
  const details = { ticketId: id, ticket: title };
  await recordHistory(tx, { associationId, membershipId, action: `ticket_${status}`, details });
}

export async function fileTicket(tx, membershipId, fields) {
  const membership = await lockApprovedMembership(tx, membershipId);
  await insertTicket(tx, membership, fields);

  const { associationId } = membership;
  const ticket = { ...fields, associationId, presentMembershipId: membershipId };
  await notifyAbout(tx, ticket, { kind: 'ticket_new', to: ['admins'] });
  announceTicket(tx, ticket);
}

export async function changeTicketStatus(tx, id, status) {
  const ticket = await requireTicket(tx, id);
  if (ticket.status === status) return;

  await moveTicket(tx, ticket, status);
  await notifyAbout(tx, ticket, {
    kind: 'ticket_status',
    to: [ticket.presentMembershipId],
    params: { context: status },
  });
  announceTicket(tx, ticket);
}

/** In a ticket of their own, an admin writes as its author. */
export async function replyToTicket(tx, id, message) {
  const ticket = await requireTicket(tx, id);
  if (ticket.status === 'closed') throw new Refusal('ticket_closed');
  const isAuthor = tx.actorId === ticket.authorId;

  await insertThreadEntry(tx, id, message);
  if (!isAuthor) await saveFirstAnswer(tx, id);
  else if (ticket.status === 'resolved') await moveTicket(tx, ticket, 'open');

  const otherSide = isAuthor
    ? { to: ['admins'], params: { context: 'author' } }
    : { to: [ticket.presentMembershipId] };
  await notifyAbout(tx, ticket, { ...otherSide, kind: 'ticket_reply', mail: true });
  announceTicket(tx, ticket);
}

/** Deletes the tickets that a user wrote, with their threads and photos. Returns their ids. */
export async function eraseTicketsOf(tx, userId) {
  const tickets = await deleteTicketsBy(tx, userId);
  const photos = tickets.flatMap((ticket) => ticket.photoPaths);
  await discardFiles(tx, [...photos, ...photos.map(thumbnailPathOf)]);
  for (const ticket of tickets) announceTicket(tx, ticket);
  return tickets.map((ticket) => ticket.id);
}
