/** The kinds of a person's unread notifications, newest first. */
export async function unreadKindsOf(person) {
  const { items } = await person.read('/notifications');
  return items.filter(({ readAt }) => !readAt).map(({ kind }) => kind);
}
