import AsyncStorage from '@react-native-async-storage/async-storage';
import { dropPhotosUnder, keepPhoto, locatePhoto } from './photo-files';

/**
 * @typedef {object} Draft A ticket that has not reached the API yet.
 * @property {string} id Becomes the ticket's, so that sending it again creates nothing.
 * @property {string} userId
 * @property {string} associationId
 * @property {string} createdAt
 * @property {{ title: string, description: string, lat?: number, lng?: number }} fields
 * @property {{ name: string, uri: string | null }[]} photos Only the names are stored.
 * @property {{ code: string, limit?: string } | null} refusal Why the API would not take it.
 */

// Drafts outlive an update of the app, so whoever changes the stored form must still read this one.
const FORMAT_VERSION = 1;

// One key for each draft: two browser tabs cannot write over each other's.
const keyOf = ({ userId, id = '' }) => `ograda.draft.${userId}.${id}`;
const folderOf = ({ userId, id }) => `drafts/${userId}/${id ? `${id}/` : ''}`;

const keysOf = async (userId) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf({ userId })));

const locatePhotos = (draft, names) =>
  Promise.all(
    names.map(async (name) => ({ name, uri: await locatePhoto(folderOf(draft) + name) })),
  );

export async function readStoredDrafts(userId) {
  const entries = await AsyncStorage.multiGet(await keysOf(userId));
  return Promise.all(
    entries
      .map(([, json]) => JSON.parse(json))
      .filter((stored) => stored?.version === FORMAT_VERSION)
      .map(async ({ version, photoNames, ...draft }) => ({
        ...draft,
        photos: await locatePhotos(draft, photoNames),
      })),
  );
}

export const isDraftStored = async (draft) => (await AsyncStorage.getItem(keyOf(draft))) !== null;

export function writeDraft({ id, userId, associationId, createdAt, fields, photos, refusal }) {
  const photoNames = photos.map(({ name }) => name);
  const stored = { id, userId, associationId, createdAt, fields, photoNames, refusal };
  return AsyncStorage.setItem(
    keyOf(stored),
    JSON.stringify({ version: FORMAT_VERSION, ...stored }),
  );
}

/** Stores a draft whole or not at all. Returns it with its own copies of the photos. */
export async function storeNewDraft({ photos: picked, ...rest }) {
  const folder = folderOf(rest);
  const names = picked.map((photo, index) => `${index + 1}.jpg`);
  try {
    for (const [index, { uri }] of picked.entries()) await keepPhoto(folder + names[index], uri);
    const draft = { ...rest, photos: await locatePhotos(rest, names) };
    await writeDraft(draft);
    return draft;
  } catch (error) {
    await dropPhotosUnder(folder);
    throw error;
  }
}

export async function removeStoredDraft(draft) {
  await AsyncStorage.removeItem(keyOf(draft));
  await dropPhotosUnder(folderOf(draft));
}

export async function removeStoredDraftsOf(userId) {
  for (const key of await keysOf(userId)) await AsyncStorage.removeItem(key);
  await dropPhotosUnder(folderOf({ userId }));
}
