import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import { onSessionEnd } from './session';

const A4_POINTS = { width: 595, height: 842 };

const OUTBOX = 'shared';
// Where Expo's modules put their copies of what the user picks, a proof included.
const PICKERS_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Deletes what was picked, previewed or shared. An app that is killed leaves such files behind. */
export async function forgetTemporaryFiles() {
  for (const name of [OUTBOX, ...PICKERS_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

onSessionEnd(forgetTemporaryFiles);

function putInOutbox(bytes, name) {
  const file = new File(Paths.cache, OUTBOX, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file.uri;
}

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
  await shareAsync(putInOutbox(bytes, name), { mimeType: type, dialogTitle: name });
}

function onReturnToApp(listener) {
  const watch = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    watch.remove();
    listener();
  });
}

/**
 * Shows a PDF in the system's print preview, which unlike another app keeps no copy. It needs a
 * file: Android names the print job after a whole data URL, and cannot pass on a name that long.
 */
export async function previewPdf(bytes) {
  const uri = putInOutbox(bytes, 'Ograda.pdf');
  try {
    await printAsync({ uri });
    // Android answers as the preview opens, and reads the file after that.
    if (Platform.OS === 'android') onReturnToApp(() => forgetFile(uri));
    else forgetFile(uri);
  } catch (error) {
    forgetFile(uri);
    // iOS reports a preview that is closed unprinted as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function handOverPage(source, name) {
  const { uri } = await printToFileAsync({ html: source, ...A4_POINTS });
  const printed = new File(uri);
  const bytes = await printed.bytes();
  printed.delete();
  await handOverFile(bytes, { name, type: 'application/pdf' });
}
