import { TICKET_FILTERS, TICKET_STATUSES } from '@ograda/shared/tickets';
import { z } from 'zod';

export const ticketAnswer = z.strictObject({
  id: z.guid(),
  associationId: z.guid(),
  membershipId: z.guid(),
  authorId: z.guid(),
  author: z.strictObject({
    name: z.string().nullable(),
    unitLabel: z.string().nullable(),
    phone: z.string().nullable().describe('Null once the author is no longer a member'),
  }),
  title: z.string(),
  description: z.string(),
  photoPaths: z.array(z.string()).describe('The API paths of the photos'),
  thumbnailPaths: z.array(z.string()).describe('The same photos, small'),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  status: z.enum(TICKET_STATUSES),
  daysToAnswer: z
    .int()
    .nullable()
    .describe("Days left of the law's 10; below 0 when late. Null once answered or finished."),
  hasUnreadReply: z.boolean().describe('For the caller'),
  createdAt: z.iso.datetime(),
});

export const ticketCountsAnswer = z.record(z.enum(['all', ...TICKET_FILTERS]), z.int());

export const homeTicketsAnswer = z.strictObject({
  open: z.int().describe("The user's own that are open or in progress"),
  unreadReplies: z.int(),
});

export const messageAnswer = z.strictObject({
  id: z.guid(),
  ticketId: z.guid(),
  senderId: z.guid(),
  senderName: z.string().nullable().describe('Null unless an admin asks'),
  body: z.string().nullable().describe('Null for a change of status'),
  status: z.enum(TICKET_STATUSES).nullable().describe('The status that the ticket was given'),
  createdAt: z.iso.datetime(),
});
