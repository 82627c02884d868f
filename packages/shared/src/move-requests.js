import { z } from 'zod';
import { idField } from './fields.js';
import { plateField } from './plates.js';

export const MAX_MOVE_REQUESTS_A_DAY = 5;

/** How long a request waits: enough for one made at night to be found in the morning. */
export const MOVE_REQUEST_HOURS = 12;

export const newMoveRequestSchema = z.object({ id: idField.optional(), plate: plateField });
