-- `params` and `details` fill a translated sentence. They hold no person's name.

-- Thousands are written at once, and no user or association is ever deleted, so no key is checked.
create table notifications (
  seq bigint generated always as identity primary key,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  association_id uuid not null,
  actor_id uuid,
  kind text not null,
  ref_id uuid not null,
  params jsonb not null,
  created_at timestamptz not null,
  read_at timestamptz,
  mail_due_at timestamptz
);
create index on notifications (user_id, seq);
create index on notifications (user_id) where read_at is null;
create index on notifications (mail_due_at) where mail_due_at is not null;
create index on notifications (created_at);
create index on notifications (ref_id);

create table history (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  membership_id uuid references memberships,
  actor_id uuid references users,
  action text not null,
  details jsonb not null,
  created_at timestamptz not null
);
create index on history (association_id, seq);
create index on history (membership_id, seq);
create index on history (actor_id);
