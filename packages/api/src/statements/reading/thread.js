import { readFile } from 'node:fs/promises';
import { parentPort } from 'node:worker_threads';
import { Refusal } from '../../lib/refusal.js';
import { readCredits } from './credits.js';

parentPort.on('message', async ({ path, today }) => {
  try {
    parentPort.postMessage({ credits: await readCredits(await readFile(path), today) });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    parentPort.postMessage({ refusal: error.answer.error });
  }
});
