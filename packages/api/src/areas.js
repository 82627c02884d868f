import { existsSync, readdirSync } from 'node:fs';

/** Imports `<area>/<file>` from every area that has one. */
export const importFromAreas = (file) =>
  Promise.all(
    readdirSync(import.meta.dirname)
      .map((area) => new URL(`${area}/${file}`, import.meta.url))
      .filter(existsSync)
      .map((url) => import(url)),
  );
