import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { inspect } from 'node:util';
import { FAULTS } from '../../../../dev/loopback/behaviour.js';
import { startLoopbackSmtp } from '../../../../dev/loopback/smtp.js';
import { createSmtpMailer } from '../../src/adapters/smtp.js';

const smtp = await startLoopbackSmtp();
const mailer = createSmtpMailer(smtp.settings);
const letter = { to: 'ana@example.com', subject: 'Bună, Ștefan', text: 'Grüße\n.\nПривет\n' };

afterEach(() => {
  smtp.behave('normal');
  smtp.inbox.empty();
});
after(() => smtp.close());

test('a message arrives as it was written, in any alphabet', async () => {
  await mailer.send(letter);
  assert.deepEqual(smtp.inbox.messagesTo(), [letter]);
});

test('a line break in a subject adds no recipient', async () => {
  await mailer.send({ ...letter, subject: 'Lift\r\nBcc: other@example.com' });
  assert.deepEqual(smtp.inbox.messagesTo(), [
    { ...letter, subject: 'Lift Bcc: other@example.com' },
  ]);
});

test('nothing is sent in the clear to any host but loopback under its usual names', async () => {
  const SMTP_URL = smtp.settings.SMTP_URL.replace('127.0.0.1', '[::ffff:127.0.0.1]');
  await assert.rejects(createSmtpMailer({ ...smtp.settings, SMTP_URL }).send(letter), /ETLS/);
  assert.deepEqual(smtp.inbox.messagesTo(), []);
});

test('a refused mailbox is a permanent failure, and its address stays out of the error', async () => {
  await assert.rejects(mailer.send({ ...letter, to: 'nobody@example.com' }), (error) => {
    assert.doesNotMatch(inspect(error), /nobody/);
    return error.permanent;
  });
});

test('a wrong password is a failure worth trying again', async () => {
  const SMTP_URL = smtp.settings.SMTP_URL.replace('word', 'wrong');
  const sending = createSmtpMailer({ ...smtp.settings, SMTP_URL }).send(letter);
  await assert.rejects(sending, { message: /EAUTH/, permanent: false });
});

for (const fault of FAULTS) {
  test(`sending fails while the server is ${fault}`, async () => {
    smtp.behave(fault);
    const sending = createSmtpMailer(smtp.settings, { timeoutMs: 200 }).send(letter);
    await assert.rejects(sending, { permanent: false });
  });
}
