-- Times come from the server's clock, so no column defaults to now().
-- A `seq` column orders a list, and is its paging key.

create function iso(moment timestamptz) returns text
  language sql stable parallel safe
  return to_char(moment at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create function romanian_date(moment timestamptz) returns date
  language sql immutable parallel safe
  return (moment at time zone 'Europe/Bucharest')::date;

-- Text without case or accents, for sorting and searching, and short enough for an index.
create function fold(words text) returns text
  language sql immutable parallel safe
  return left(lower(regexp_replace(normalize(words, nfkd), '[\u0300-\u036f]', '', 'g')), 500);

-- One row for each use of something that is limited per hour or per day.
create table quota_uses (
  id bigint generated always as identity primary key,
  key text collate "C" not null,
  expires_at timestamptz not null
);
create index on quota_uses (key, expires_at);
create index on quota_uses (expires_at);

-- Files that no row points to: not yet, or no longer.
create table loose_files (
  path text primary key,
  remove_at timestamptz not null
);
create index on loose_files (remove_at);
