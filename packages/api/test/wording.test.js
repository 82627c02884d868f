import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phrase } from '../src/lib/wording.js';

test('a name that looks like a placeholder stays a name, and displaces nothing', () => {
  const actor = '{{iban}} $t(someone) $& <b>';
  const sentence = phrase('en', 'notice.iban_changed.text', { actor, iban: 'RO49' });
  assert.ok(sentence.startsWith(`${actor} changed the IBAN to RO49.`), sentence);
});
