import { hash, randomBytes, randomInt } from 'node:crypto';

export const digestOf = (secret) => hash('sha256', secret, 'base64url');

export const drawToken = () => randomBytes(32).toString('base64url');

export const drawCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
