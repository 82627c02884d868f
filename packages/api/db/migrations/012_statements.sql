-- The statement lines whose money is counted, each by one payment. Of a line's wording only a
-- digest is kept, in `key`. A payment has several keys if its line came in several formats.
create table statement_lines (
  association_id uuid not null references associations,
  key text collate "C" not null,
  payment_id uuid not null references payments,
  booked_on date not null,
  -- The kind of file that gave the date. Another kind may give the same line another.
  layout text not null,
  reference text collate "C",
  primary key (association_id, key)
);
create index on statement_lines (association_id, booked_on);
create index on statement_lines (payment_id);
