import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { onSessionEnd } from './session';

const A4_POINTS = { width: 595, height: 842 };

const outbox = () => new Directory(Paths.cache, 'shared');

onSessionEnd(() => outbox().exists && outbox().delete());

export const sizeOfFile = async (uri) => new File(uri).size;

/** Deletes the app's own copy of a picked file. */
export function forgetFile(uri) {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** React Native's FormData reads the file from its address. */
export const asFormPart = async ({ uri, name, type }) => ({ uri, name, type });

/** Opens bytes in the share sheet as a file. */
export async function handOverFile(bytes, { name, type }) {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

export async function handOverPage(source, name) {
  const { uri } = await printToFileAsync({ html: source, ...A4_POINTS });
  const printed = new File(uri);
  const bytes = await printed.bytes();
  printed.delete();
  await handOverFile(bytes, { name, type: 'application/pdf' });
}
