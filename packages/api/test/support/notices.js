/** A person's notifications whose kind starts with `kind`, oldest first. */
export async function noticesOf(person, kind = '') {
  const { items } = await person.read('/notifications?limit=200');
  return items.filter((notice) => notice.kind.startsWith(kind)).reverse();
}

export const noticeTitles = async (person, kind) =>
  (await noticesOf(person, kind)).map(({ title }) => title);

export const noticeTexts = async (person, kind) =>
  (await noticesOf(person, kind)).map(({ text }) => text);

export const unreadKindsOf = async (person) =>
  (await noticesOf(person)).filter(({ readAt }) => !readAt).map(({ kind }) => kind);
