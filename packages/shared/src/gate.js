import { z } from 'zod';
import { GATE_STATES } from './plates.js';

/** What is still to go onto the gate, what is still to come off, and what others put there. */
export const GATE_LISTS = ['to_add', 'to_remove', 'foreign'];

/** A plate as a gate spells it. An entry made at its console need not follow Ograda's rules. */
export const gateEntryField = z.string().regex(/^[\p{L}\p{N}]\P{C}{0,31}$/u);

export const gateAnswerSchema = z.object({ answer: z.enum(GATE_STATES).exclude(['checking']) });
