import { tz } from '@date-fns/tz';
import { ROMANIAN_TIME } from '@ograda/shared/associations';
import { MAX_STATEMENT_BYTES } from '@ograda/shared/limits';
import { creditRecordSchema, statementSettlingSchema } from '@ograda/shared/statements';
import { formatISO } from 'date-fns/formatISO';
import { z } from 'zod';
import { allow } from '../lib/access-rules.js';
import { createSideProcess } from '../uploads/side-process.js';
import { settledStatementAnswer, statementAnswer, toCreditAnswer } from './answers.js';
import { matchStatement, recordCredit, settleStatement } from './settling.js';

// The file is not kept, so each route is sent it and decides every line afresh.
const config = {
  access: allow.admin('associations'),
  upload: { field: 'file', required: true, maxFiles: 1, maxBytes: MAX_STATEMENT_BYTES },
};

const readCredits = createSideProcess(new URL('./reading/process.js', import.meta.url));

export async function routes(app, { db, clock }) {
  const today = () => formatISO(clock.now(), { representation: 'date', in: tz(ROMANIAN_TIME) });
  const creditsOf = ({ uploads }) => readCredits({ path: uploads[0], today: today() });

  const settlingBy = (settle) => async (request) => {
    const credits = await creditsOf(request);
    const { settled, lines } = await request.transaction((tx) =>
      settle(tx, request.subject.associationId, credits, request.body),
    );
    return { settled, credits: lines.map(toCreditAnswer) };
  };

  app.post('/associations/:id/statements', {
    config,
    schema: {
      summary: "Match a bank statement's incoming lines to payments. Changes nothing.",
      body: z.object({}),
      response: { 200: statementAnswer },
    },
    async handler(request) {
      const { lines } = await matchStatement(db, request.params.id, await creditsOf(request));
      return { credits: lines.map(toCreditAnswer) };
    },
  });

  app.post('/associations/:id/statements/settle', {
    config,
    schema: {
      summary: "Settle a statement's exact lines and renewals. A repeat settles nothing twice.",
      body: statementSettlingSchema,
      response: { 200: settledStatementAnswer },
    },
    handler: settlingBy(settleStatement),
  });

  app.post('/associations/:id/statements/record', {
    config,
    schema: {
      summary: "Record one of a statement's lines for a member",
      body: creditRecordSchema,
      response: { 200: settledStatementAnswer },
    },
    handler: settlingBy(recordCredit),
  });
}
