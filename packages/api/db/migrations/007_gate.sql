-- An association's barrier, and when it is next compared with the plates that are wanted there.
create table gate_sites (
  association_id uuid primary key references associations,
  -- While a worker holds the site, this is the end of its lease.
  due_at timestamptz not null,
  lease_id uuid,
  -- Whether something has changed since the last lease began and, if it was one user, who.
  woken boolean not null,
  woken_by uuid,
  manual boolean not null default false,
  answered_at timestamptz,
  silent_since timestamptz,
  silence_told boolean not null default false
);
create index on gate_sites (due_at);

-- Each plate that is wanted at a gate, that the gate holds, or that has only just left it.
create table gate_plates (
  association_id uuid not null references associations,
  number text collate "C" not null,
  -- The label, shared by a member's plate and any pass for it. Null while the plate is not wanted.
  gate_state text check (gate_state in ('checking', 'recognised', 'not_recognised')),
  gate_checked_at timestamptz,
  checking_since timestamptz,
  told_state text,
  -- The gate's own last word. Null if it does not hold the plate.
  answer text check (answer in ('pending', 'present', 'rejected')),
  owned boolean not null default false,
  -- Null while the plate has yet to be sent, or sent again.
  sent_at timestamptz,
  sent_until timestamptz,
  removed_at timestamptz,
  -- An admin's last tick at a manual gate. It has a time for as long as it can be undone.
  tick text check (tick in ('recognised', 'not_recognised', 'removed')),
  ticked_at timestamptz,
  -- Raised by each request that writes the row, so that a worker never writes over one.
  version int not null default 0,
  primary key (association_id, number)
);
create index on gate_plates (association_id, number) where gate_state = 'not_recognised';
create index on gate_plates (association_id, number)
  where gate_state is null or answer is distinct from 'present';
create index on gate_plates (association_id, number) where ticked_at is not null;

-- What a barrier with no connection holds, going by its admins' ticks.
create table manual_gate_plates (
  association_id uuid not null references associations,
  number text collate "C" not null,
  state text not null check (state in ('pending', 'present', 'rejected')),
  -- Stays true while the admins are asked again about a plate that they have entered.
  entered boolean not null default false,
  entered_before_tick boolean not null default false,
  primary key (association_id, number)
);
