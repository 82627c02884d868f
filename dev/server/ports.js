import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { SetupError } from './setup-error.js';

/** A loopback port that nothing listens on: `wanted`, or any. */
export async function freePort(wanted = 0) {
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Resolves once something on this computer listens on the port. */
export async function whenListening(port) {
  const probe = connect(port, 'localhost');
  await once(probe, 'connect').then(
    () => probe.destroy(),
    () => setTimeout(200, port).then(whenListening),
  );
}

/** The port that a setting names, if it is free. */
export async function portFrom(setting, usual) {
  const port = process.env[setting] || usual;
  return freePort(Number(port)).catch(({ code }) => {
    throw new SetupError(`Port ${port} cannot be used (${code}). Set ${setting} to another.`);
  });
}
