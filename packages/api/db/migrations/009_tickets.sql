-- A ticket belongs to its author, who keeps it from one membership to the next.
create table tickets (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  membership_id uuid not null references memberships,
  author_id uuid not null references users,
  title text not null,
  description text not null,
  photo_paths text[] not null,
  lat double precision,
  lng double precision,
  status text not null default 'open'
    check (status in ('open', 'in_progress', 'resolved', 'closed')),
  created_at timestamptz not null,
  answered_at timestamptz,
  unanswered boolean not null
    generated always as (answered_at is null and status in ('open', 'in_progress')) stored,
  check ((lat is null) = (lng is null))
);
create index on tickets (association_id, seq);
create index on tickets (association_id, status, seq);
create index on tickets (association_id, seq) where unanswered;
create index on tickets (author_id, association_id, seq);

-- An entry of a thread: either words, or the status that the sender gave the ticket.
create table messages (
  id uuid primary key,
  seq bigint generated always as identity,
  ticket_id uuid not null references tickets on delete cascade,
  sender_id uuid not null references users,
  body text,
  status text,
  created_at timestamptz not null,
  check ((body is null) <> (status is null))
);
create index on messages (ticket_id, seq);
create index on messages (sender_id);
