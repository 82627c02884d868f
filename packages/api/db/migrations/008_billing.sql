create table payments (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  -- Null for a collective payment.
  membership_id uuid references memberships,
  -- The admin who buys a collective payment in a store. It stays theirs if they step down.
  buyer_id uuid references users,
  unit_count int check (unit_count > 0),
  amount_ron numeric(14, 2) not null check (amount_ron > 0),
  months int not null check (months between 1 and 12),
  method text not null check (method in ('card', 'wallet', 'transfer', 'cash')),
  reference text collate "C" unique,
  iban text,
  status text not null default 'pending'
    check (status in ('pending', 'succeeded', 'failed', 'reversed')),
  failure text check (failure in ('cancelled', 'timed_out', 'membership_ended')),
  reminded boolean not null default false,
  created_at timestamptz not null,
  settled_at timestamptz,
  -- Its place in the order in which payments took effect.
  turn bigint,
  reversed_at timestamptz,
  reason text,
  check ((membership_id is null) = (unit_count is not null)),
  check ((status = 'failed') = (failure is not null)),
  check ((status in ('succeeded', 'reversed')) = (settled_at is not null))
);
create sequence payment_turns owned by payments.turn;
create index on payments (association_id, seq);
create index on payments (association_id, status, seq) where status <> 'succeeded';
create index on payments (association_id, settled_at) include (amount_ron) where status = 'succeeded';
create index on payments (membership_id, seq) include (status, turn, settled_at, months);
create index on payments (created_at) where status = 'pending';
create unique index on payments (coalesce(membership_id, association_id))
  where status = 'pending' and method = 'transfer';

-- The flats that a collective payment is for. A resident with no flat is keyed by their user id.
create table payment_units (
  association_id uuid not null,
  unit_key text collate "C" not null,
  payment_id uuid not null references payments,
  place int not null,
  unit_label text,
  primary key (association_id, unit_key, payment_id)
);
create index on payment_units (payment_id, place);

create table store_purchases (
  store text not null,
  transaction_id text not null,
  payment_id uuid not null unique references payments,
  -- Set until the store has been told that the purchase was delivered.
  finish_due_at timestamptz,
  primary key (store, transaction_id)
);
create index on store_purchases (finish_due_at) where finish_due_at is not null;

-- What the payments come to for each member. It can always be worked out again from them.
create table subscriptions (
  id uuid not null default gen_random_uuid(),
  association_id uuid not null,
  membership_id uuid not null references memberships,
  paid_by text not null check (paid_by in ('self', 'association')),
  valid_from date not null,
  valid_to date not null,
  next_notice_on date,
  primary key (membership_id) include (id, paid_by, valid_from, valid_to)
);
create index on subscriptions (association_id, valid_to) include (membership_id);
create index on subscriptions (next_notice_on) where next_notice_on is not null;

-- An end date can come back after a reversal, so what was sent is kept apart from the subscription.
create table expiry_notices (
  association_id uuid not null references associations,
  user_id uuid not null references users,
  valid_to date not null,
  days_before int not null,
  primary key (association_id, user_id, valid_to, days_before)
);
