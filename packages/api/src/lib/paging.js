import { countField } from '@ograda/shared/fields';
import { ROWS_PER_PAGE } from '@ograda/shared/limits';
import { z } from 'zod';
import { JsonText } from './json-text.js';

/** For lists that run newest first: `where seq < cursor order by seq desc limit limit + 1`. */
export const pageQuery = z.object({
  limit: countField(1, 200).default(ROWS_PER_PAGE),
  cursor: countField(0, Number.MAX_SAFE_INTEGER).default(Number.MAX_SAFE_INTEGER),
});

export const pageAnswer = (item) =>
  z.strictObject({ items: z.array(item), next: z.string().nullable() });

/** A page from rows that each have a `cursor`. A row past the limit shows that more follow. */
export const pageOf = (rows, limit, toItem, writeCursor = String) => ({
  items: rows.slice(0, limit).map(toItem),
  next: rows.length > limit ? writeCursor(rows[limit - 1].cursor) : null,
});

/** The same, for rows whose `item` PostgreSQL has built as JSON, or as its text. */
export function jsonPageOf(rows, limit, writeCursor) {
  const { items, next } = pageOf(rows, limit, (row) => row.item, writeCursor);
  return new JsonText(`{"items":[${items.join()}],"next":${JSON.stringify(next)}}`);
}
