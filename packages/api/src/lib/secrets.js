import { createHash, randomBytes, randomInt } from 'node:crypto';

export const digestOf = (secret) => createHash('sha256').update(secret).digest('base64url');

export const drawToken = () => randomBytes(32).toString('base64url');

export const drawCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
