const files = require.context('.', true, /\.json$/);

/** Every `./<language>/<feature>.json`, as `[path, texts]`. */
export const LOCALE_FILES = files.keys().map((path) => [path, files(path)]);
