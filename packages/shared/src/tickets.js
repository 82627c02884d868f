import { z } from 'zod';
import { clearable, idField, lineField, paragraphsField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const TICKET_STATUSES = ['open', 'in_progress', 'resolved', 'closed'];

export const TICKET_FILTERS = ['unanswered', ...TICKET_STATUSES];

// A multipart form carries numbers as text.
const degreesField = (max) =>
  clearable(
    z.preprocess(
      (typed) => (typeof typed === 'string' ? Number(typed.replace(',', '.')) : typed),
      z.number().min(-max).max(max),
    ),
  );

export const newTicketSchema = z
  .object({
    id: idField.optional(),
    title: lineField(MAX_LENGTH.name),
    description: paragraphsField(MAX_LENGTH.message),
    lat: degreesField(90),
    lng: degreesField(180),
  })
  .refine(({ lat, lng }) => lat != null || lng == null, { path: ['lat'], error: 'required' })
  .refine(({ lat, lng }) => lng != null || lat == null, { path: ['lng'], error: 'required' });

export const ticketChangeSchema = z.object({ status: z.enum(TICKET_STATUSES) });

export const newMessageSchema = z.object({
  id: idField.optional(),
  body: paragraphsField(MAX_LENGTH.message),
});
