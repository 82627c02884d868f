-- An ended pass loses its `plate` and `guest_name` after a time.
create table passes (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  membership_id uuid not null references memberships,
  plate text collate "C",
  guest_name text,
  folded_guest_name text collate "C" generated always as (fold(guest_name)) stored,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  revoked_at timestamptz,
  revoked_by uuid references users,
  created_at timestamptz not null
);
create index on passes (association_id, seq) include (id, membership_id, plate, folded_guest_name);
create index on passes (membership_id, seq);
create index on passes (association_id, ends_at) where revoked_at is null;
create index on passes (association_id, plate) where plate is not null;
create index on passes (coalesce(revoked_at, ends_at)) where plate is not null;
