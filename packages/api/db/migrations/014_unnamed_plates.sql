-- Whether the plate was that of a deleted account, or of its guest, and so stays out of the history.
alter table gate_plates add column unnamed boolean not null default false;
create index on history (association_id) where action = 'gate_removed';
