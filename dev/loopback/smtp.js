import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createInbox } from '../server/stand-ins/inbox.js';
import { createBehaviour } from './behaviour.js';

const USER = 'ograda';
const PASSWORD = 'p@ss:word/1';
const LAST_WORDS = {
  down: '',
  failing: '421 Service not available\r\n',
  rubbish: 'HTTP/1.1 400 Bad Request\r\n\r\n',
};

/** An SMTP server that asks for a password, offers no TLS, and delivers to `inbox`. */
export async function startLoopbackSmtp() {
  const behaviour = createBehaviour();
  const inbox = createInbox();

  async function deliver(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) await inbox.send({ to: address, subject, text });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, session, done) {
      if (username === USER && password === PASSWORD) done(null, { user: USER });
      else done(new Error('Wrong user or password'));
    },
    onRcptTo({ address }, session, done) {
      done(address.startsWith('nobody@') ? new Error(`<${address}>: no such mailbox`) : null);
    },
    onData: (stream, session, done) => deliver(stream, session).then(done, done),
  });
  // A client that is killed halfway is no fault of the server's.
  smtp.on('error', () => {});
  const smtpPort = await portOf(smtp.listen(0, '127.0.0.1'));

  // smtp-server always keeps to the protocol, so the faults happen at a door in front of it.
  const door = createServer(async (socket) => {
    socket.on('error', () => socket.destroy());
    const fault = await behaviour.forCall();
    if (fault === 'normal') pipeline(socket, connect(smtpPort, '127.0.0.1'), socket, () => {});
    else socket.end(LAST_WORDS[fault]).resume();
  });
  const port = await portOf(door.listen(0, '127.0.0.1'));

  return {
    inbox,
    settings: {
      SMTP_URL: `smtp://${USER}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${port}`,
      MAIL_FROM: 'Ograda <ograda@example.com>',
    },
    behave: behaviour.set,
    async close() {
      behaviour.set('down');
      door.close();
      await new Promise((resolve) => smtp.close(resolve));
    },
  };
}

async function portOf(server) {
  await once(server, 'listening');
  return server.address().port;
}
