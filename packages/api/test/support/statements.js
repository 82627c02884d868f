import { readFileSync } from 'node:fs';
import { bodyOf, formOf } from './client.js';

export const sampleStatement = (name) =>
  readFileSync(new URL(`../fixtures/statements/${name}`, import.meta.url));

/** Each sample's credits, by its file name. The people, accounts and amounts are invented. */
export const SAMPLE_CREDITS = JSON.parse(sampleStatement('expected.json'));

/** A CSV statement of `[date, amountRon, text, payer]` lines. */
export const statementOf = (lines) =>
  Buffer.from(
    [['Data', 'Suma', 'Detalii', 'Ordonator'], ...lines].map((line) => line.join(';')).join('\r\n'),
  );

/** Sends a statement to `step`: '' for the preview, '/settle' or '/record'. */
export const sendStatement = (admin, step, file, fields) =>
  admin.post(`/associations/${admin.associationId}/statements${step}`, formOf({ ...fields, file }));

export const previewStatement = async (admin, file) =>
  (await bodyOf(sendStatement(admin, '', file))).credits;

export const confirmStatement = (admin, file, fields) =>
  bodyOf(sendStatement(admin, '/settle', file, fields));
