-- `membership_id` is the admin who wrote it.
create table announcements (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  membership_id uuid not null references memberships,
  title text not null,
  body text not null,
  created_at timestamptz not null
);
create index on announcements (association_id, seq);
create index on announcements (membership_id);
