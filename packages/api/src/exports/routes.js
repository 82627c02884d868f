import { localeField } from '@ograda/shared/accounts';
import { z } from 'zod';
import { findLocale } from '../auth/users.js';
import { allow } from '../lib/access-rules.js';
import { remembered } from '../lib/remembered.js';
import { phrase } from '../lib/wording.js';
import { MEMBER_COLUMNS, PAYMENT_COLUMNS } from './columns.js';
import { sendCsv } from './csv.js';
import { memberPages, paymentPages } from './queries.js';

const SHEETS = [
  { name: 'payments.csv', of: 'All payments', columns: PAYMENT_COLUMNS, read: paymentPages },
  { name: 'memberships.csv', of: 'The members', columns: MEMBER_COLUMNS, read: memberPages },
];

export async function routes(app, { db, clock }) {
  for (const { name, of, columns, read } of SHEETS) {
    app.get(`/associations/:id/${name}`, {
      config: { access: allow.admin('associations') },
      schema: {
        summary: `${of}, as CSV for a Romanian Excel, in \`locale\` or else the caller's language`,
        querystring: z.object({ locale: localeField.optional() }),
        produces: ['text/csv'],
        response: { 200: z.file() },
      },
      async handler({ params, query, caller }, reply) {
        const locale = query.locale ?? (await findLocale(db, caller.userId));
        const word = remembered((key) => phrase(locale, `sheet.${key}`));
        const cells = Object.values(columns);
        return sendCsv(reply, {
          name,
          titles: Object.keys(columns).map((column) => word(`column.${column}`)),
          pages: read(db, params.id, clock.now()),
          toRow: (item) => cells.map((cellOf) => cellOf(item, word)),
        });
      },
    });
  }
}
