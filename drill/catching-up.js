import assert from 'node:assert/strict';
import { signInCodeIn } from '../dev/server/stand-ins/inbox.js';
import { columnOf } from './stored.js';
import { secondsUntil } from './waiting.js';

// A killed worker's e-mail waits out a lease of two minutes.
const LIMIT_SECONDS = 180;

const WANTED = 'select number from plates union select plate from passes';

const UNFINISHED = `
  select from (${WANTED}) wanted left join gate_plates using (number)
  where gate_state is distinct from 'recognised'
  union all select from notifications where mail_due_at is not null`;

/** Waits until the gate holds every plate, each is labelled so, and every e-mail has arrived. */
export async function secondsUntilCaughtUp({ database, gate, smtp, load }) {
  const isDone = async () => (await columnOf(database, UNFINISHED)).length === 0;
  const seconds = await secondsUntil('the gate and the mail catch up', isDone, LIMIT_SECONDS);

  const held = load.ledger.associations.flatMap(gate.barrier.held).map(({ plate }) => plate);
  assert.deepEqual(held.sort(), (await columnOf(database, WANTED)).sort());
  for (const { email } of load.residents) {
    const notices = smtp.inbox.messagesTo(email).filter((message) => !signInCodeIn(message));
    const subjects = new Set(notices.map(({ subject }) => subject));
    assert.equal(subjects.size, 2, 'each resident is mailed a decision and a reply');
  }
  return seconds;
}
