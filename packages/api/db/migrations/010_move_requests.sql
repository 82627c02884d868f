-- `membership_id` is the member who is asked to move the car, and null if it is unknown.
create table move_requests (
  id uuid primary key,
  seq bigint generated always as identity,
  association_id uuid not null references associations,
  asker_id uuid not null references memberships,
  membership_id uuid references memberships,
  plate text collate "C" not null,
  is_guest boolean not null,
  via_admins boolean not null,
  created_at timestamptz not null,
  answered_at timestamptz
);
create index on move_requests (association_id, seq);
create index on move_requests (asker_id);
create index on move_requests (membership_id, seq);
create index on move_requests (created_at);
