export const countUnreadSql = (userId) =>
  `(select count(*) from notifications where user_id = ${userId} and read_at is null)`;
