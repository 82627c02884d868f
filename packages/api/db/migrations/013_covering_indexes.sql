-- A table keeps rows by date, so those of one association lie scattered among all the others'.
-- These indexes hold all that an export reads, side by side.

drop index payments_association_id_seq_idx;
create index payments_of_association on payments (association_id, seq) include (
  membership_id, unit_count, amount_ron, months, method, reference, status, reason,
  created_at, settled_at);

drop index history_actor_id_idx;
create index history_of_actor on history (actor_id, seq)
  include (association_id, membership_id, action, created_at);
