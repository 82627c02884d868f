import { z } from 'zod';
import { idField } from './fields.js';
import { plateField } from './plates.js';

export const MAX_MOVE_REQUESTS_A_DAY = 5;

export const newMoveRequestSchema = z.object({ id: idField.optional(), plate: plateField });
