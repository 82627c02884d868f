import { allow } from '../lib/access-rules.js';
import { pageAnswer, pageOf, pageQuery } from '../lib/paging.js';
import { phrase } from '../lib/wording.js';
import { historyAnswer } from './answers.js';
import { listHistory } from './queries.js';

function toAnswer(row) {
  const { cursor, locale, ...entry } = row;
  return { ...entry, text: phrase(locale, `history.${entry.action}`, entry.details) };
}

export async function routes(app, { db }) {
  for (const owner of ['association', 'membership']) {
    app.get(`/${owner}s/:id/history`, {
      config: { access: allow.admin(`${owner}s`) },
      schema: {
        summary: `Who did what to the ${owner}, and when`,
        querystring: pageQuery,
        response: { 200: pageAnswer(historyAnswer) },
      },
      async handler({ params, caller, query }) {
        const rows = await listHistory(db, `${owner}_id`, params.id, caller.userId, query);
        return pageOf(rows, query.limit, toAnswer);
      },
    });
  }
}
