import { Refusal } from '../lib/refusal.js';

// A refusal that is sent to another thread or process would arrive as a bare error.

export const packOutcome = (work) =>
  work.then(
    (result) => ({ result }),
    (error) => (error instanceof Refusal ? { refusal: error.answer.error } : { error }),
  );

export function unpackOutcome({ result, refusal, error }) {
  if (refusal) throw new Refusal(refusal.code, refusal);
  if (error) throw error;
  return result;
}
