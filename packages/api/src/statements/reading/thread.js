import { readFile } from 'node:fs/promises';
import { parentPort } from 'node:worker_threads';
import { packOutcome } from '../../uploads/outcomes.js';
import { readCredits } from './credits.js';

const read = async ({ path, today }) => readCredits(await readFile(path), today);

parentPort.on('message', async (task) => parentPort.postMessage(await packOutcome(read(task))));
