import { z } from 'zod';

/** What is still to go onto the gate, or to come off, what others put there, and recent ticks. */
export const GATE_LISTS = ['to_add', 'to_remove', 'foreign', 'ticked'];

/** What an admin can say of a plate at a manual gate. */
export const GATE_TICKS = ['recognised', 'not_recognised', 'removed'];

/** A plate as a gate spells it. An entry made at its console need not follow Ograda's rules. */
export const gateEntryField = z.string().regex(/^[\p{L}\p{N}]\P{C}{0,31}$/u);

export const gateAnswerSchema = z.object({ answer: z.enum(GATE_TICKS).exclude(['removed']) });
