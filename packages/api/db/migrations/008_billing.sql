create table subscriptions (
  id uuid primary key default gen_random_uuid(),
  membership_id uuid not null unique references memberships,
  paid_by text not null check (paid_by in ('self', 'association')),
  valid_from date not null,
  valid_to date not null
);
