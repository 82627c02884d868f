create table associations (
  id uuid primary key,
  name text not null,
  complex_address text not null,
  unit_count int not null check (unit_count > 0),
  billing_mode text not null check (billing_mode in ('individual', 'collective')),
  price_per_month_ron numeric(7, 2) not null check (price_per_month_ron > 0),
  iban text,
  contact_phone text,
  created_by uuid not null references users,
  created_at timestamptz not null
);

-- Revoked codes stay, so that none is issued twice.
create table invite_codes (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  code char(6) not null unique,
  active boolean not null default true,
  created_at timestamptz not null
);
create unique index on invite_codes (association_id) where active;

create table memberships (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  user_id uuid not null references users,
  role text not null check (role in ('admin', 'resident')),
  status text not null check (status in ('pending', 'approved', 'rejected', 'removed')),
  live boolean not null generated always as (status in ('pending', 'approved')) stored,
  unit_label text,
  flat_key text collate "C",
  sort_name text collate "C" not null,
  created_at timestamptz not null,
  last_active_at timestamptz,
  ended_at timestamptz,
  check (role = 'resident' or status <> 'pending')
);
create unique index on memberships (user_id, association_id) where live;
create index on memberships (user_id);
-- Holds all that lists, filters and counts read, side by side for each association.
create index on memberships (association_id, sort_name, id)
  include (user_id, role, status, unit_label, flat_key, created_at, last_active_at) where live;
create index on memberships (association_id, flat_key) where live;
create index on memberships (association_id) where live and role = 'admin';

-- A membership carries its user's folded name, so that one index pages members by name.
create function copy_sort_name() returns trigger language plpgsql as $$
begin
  update memberships set sort_name = coalesce(fold(new.name), '') where user_id = new.id;
  return null;
end $$;

create trigger copy_sort_name after update of name on users
  for each row when (old.name is distinct from new.name) execute function copy_sort_name();

-- The members whom a notification or a live update is for: whole groups, and some by id.
create function audience(association uuid, groups text[], ids uuid[], even_if_ended boolean)
  returns table (membership_id uuid, user_id uuid) language sql stable as $$
    select id, user_id from memberships where id = any(ids) and (live or even_if_ended)
    union
    select id, user_id from memberships
    where 'admins' = any(groups) and association_id = association and live and role = 'admin'
    union
    select id, user_id from memberships
    where groups && '{approved,pending}' and association_id = association and live
      and status = any(groups)
  $$;

create table documents (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  membership_id uuid not null references memberships,
  type text not null check (type in ('ownership', 'tenancy')),
  file_path text,
  content_type text not null,
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected')),
  reason text,
  created_at timestamptz not null,
  decided_at timestamptz
);
create index on documents (membership_id, seq);
create index on documents (association_id, seq) where status = 'pending' and file_path is not null;
create index on documents (decided_at) where file_path is not null;
