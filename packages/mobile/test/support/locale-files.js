import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Each file under a folder of `packages/` whose name matches, as `[path, text]`. */
export function readFilesUnder(folder, pattern) {
  const root = path.join(__dirname, '../../..', folder);
  return readdirSync(root, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => [file.replaceAll(path.sep, '/'), readFileSync(path.join(root, file), 'utf8')]);
}

export const readLocaleFiles = (workspace) =>
  readFilesUnder(`${workspace}/locales`, /\.json$/).map(([file, text]) => [file, JSON.parse(text)]);
