create table plates (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  membership_id uuid not null references memberships,
  number text collate "C" not null,
  created_at timestamptz not null,
  unique (association_id, number) include (membership_id)
);
create index on plates (membership_id, seq) include (number);
