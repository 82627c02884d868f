import { bearerHeader } from './api';
import { asFormPart } from './device-files';
import { transferFile } from './transfers';

/**
 * POSTs `fields` and then `files` (a picked file, or a list of them, per name) as multipart.
 * `onProgress` gets the share that has been sent, from 0 to 1.
 */
export async function postMultipart(path, { fields = {}, files, onProgress, signal }) {
  // Reading the files takes time, and they must go out as the user who sent them.
  const headers = bearerHeader();
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value != null) body.append(name, String(value));
  }
  for (const [name, picked] of Object.entries(files)) {
    for (const file of [picked].flat()) body.append(name, await asFormPart(file));
  }

  return transferFile({ method: 'post', url: path, data: body, headers, signal, onProgress });
}
