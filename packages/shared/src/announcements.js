import { z } from 'zod';
import { idField, lineField, paragraphsField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const newAnnouncementSchema = z.object({
  id: idField.optional(),
  title: lineField(MAX_LENGTH.name),
  body: paragraphsField(MAX_LENGTH.message),
});
