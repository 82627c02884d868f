-- What the gate has answered for a plate, whether it is a member's, a guest's or both.
create table gate_plates (
  association_id uuid not null references associations,
  number text collate "C" not null,
  gate_state text not null check (gate_state in ('checking', 'recognised', 'not_recognised')),
  gate_checked_at timestamptz,
  primary key (association_id, number)
);
create index on gate_plates (association_id, number) where gate_state = 'not_recognised';
