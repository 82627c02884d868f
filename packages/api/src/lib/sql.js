/** For `membership_id = …`: any membership that the user $1 has, or has had. */
export const ANY_OWN_MEMBERSHIP = 'any(array(select id from memberships where user_id = $1))';
