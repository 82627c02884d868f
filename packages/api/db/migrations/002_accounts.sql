-- A user with no way to sign in is a resident entered by an admin, or a deleted account.
create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  apple_sub text unique,
  apple_refresh_token text,
  has_account boolean not null generated always as (email is not null or apple_sub is not null) stored,
  name text,
  phone text,
  locale text not null check (locale in ('ro', 'en', 'ru', 'de')),
  email_notices boolean not null default true,
  created_at timestamptz not null
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  locale text not null,
  wrong_tries int not null default 0,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text collate "C" not null unique,
  user_id uuid not null references users,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (last_used_at);

create table push_tokens (
  token text primary key,
  platform text not null,
  user_id uuid not null references users,
  session_id uuid not null unique references sessions on delete cascade
);
create index on push_tokens (user_id);

create table apple_revocations (
  refresh_token text primary key,
  due_at timestamptz not null
);

-- The ids that clients chose for what they created, so that a repeat creates nothing.
create table creations (
  id uuid primary key,
  user_id uuid not null references users,
  path text not null
);
