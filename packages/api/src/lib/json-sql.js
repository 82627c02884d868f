// An answer that a long list shows is declared as `{ key: sql }`, nested as the answer is, and
// gives the SQL both for one row and for a page.

const QUOTING = Symbol('quoting');

/** A value that is never null and has nothing to escape: an id, a date, one of a few words. */
export const plain = (sql) => ({ sql, [QUOTING]: `"', ${sql}, '"` });

export const plainOrNull = (sql) => ({
  sql,
  [QUOTING]: `', coalesce('"' || (${sql}) || '"', 'null'), '`,
});

function valueOf(field) {
  if (typeof field === 'string') return field;
  return field[QUOTING] ? field.sql : jsonSql(field);
}

export function jsonSql(fields) {
  const pairs = Object.entries(fields).map(([key, field]) => `'${key}', ${valueOf(field)}`);
  return `json_build_object(${pairs.join()})`;
}

/** The inside of an SQL string, which each value interrupts. */
function textOf(field) {
  if (typeof field === 'string') return `', coalesce(to_json(${field}), 'null'), '`;
  if (field[QUOTING]) return field[QUOTING];
  const pairs = Object.entries(field).map(([key, inner]) => `"${key}":${textOf(inner)}`);
  return `{${pairs.join()}}`;
}

/**
 * The same JSON, as text. It costs PostgreSQL more to start and less for each row, since
 * `json_build_object` looks up the type of every key and value, and escapes them all.
 */
export const jsonTextSql = (fields) => `concat('${textOf(fields)}')`;
