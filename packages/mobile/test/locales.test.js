import { LOCALE_CODES } from '@ograda/shared/accounts';
import { readFilesUnder, readLocaleFiles } from './support/locale-files';

const PLURAL = /_(zero|one|two|few|many|other)$/;
const KEY_OR_CHOICE_OF_TWO = /\bt\(\s*(?:[^(),`?]+ \? '([^']+)' : )?'([^']+)'/g;

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

/** One language's texts, by `feature:key`. */
const textsIn = (workspace, language) =>
  new Map(
    readLocaleFiles(workspace)
      .filter(([file]) => file.startsWith(`${language}/`))
      .flatMap(([file, texts]) => flatten(texts, file.replace(/^\w+\/(.+)\.json$/, '$1:'))),
  );

// A singular may spell its count out.
const placeholdersOf = (text) =>
  [...new Set(text.match(/(?<={{\s*)\w+/g))]
    .filter((name) => name !== 'count')
    .sort()
    .join();

describe.each(['mobile', 'api'])('the texts of %s', (workspace) => {
  const english = textsIn(workspace, 'en');

  test.each(LOCALE_CODES)('%s has every key, plural form and placeholder', (language) => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = new Map(english);
    for (const [key, text] of english) {
      const isPlural = key.endsWith('_one') || (key.endsWith('_other') && text.includes('{{count'));
      if (!isPlural) continue;
      const inForm = (form) => key.replace(PLURAL, `_${form}`);
      for (const form of forms)
        wanted.set(inForm(form), english.get(inForm(form)) ?? english.get(inForm('other')));
    }
    const outline = (texts) =>
      [...texts].map(([key, text]) => `${key} ${text ? placeholdersOf(text) : 'is empty'}`).sort();

    expect(outline(textsIn(workspace, language))).toEqual(outline(wanted));
  });

  test('a Russian singular shows its count, since it also stands for 21 and 31', () => {
    const russian = textsIn(workspace, 'ru');
    const showsCount = (key) => /{{\s*count/.test(russian.get(key));
    const silent = [...russian.keys()].filter(
      (key) => key.endsWith('_one') && showsCount(key.replace(PLURAL, '_many')) && !showsCount(key),
    );
    expect(silent).toEqual([]);
  });

  test('Romanian has ș and ț with the comma', () => {
    expect([...textsIn(workspace, 'ro')].filter(([, text]) => /[şţŞŢ]/.test(text))).toEqual([]);
  });
});

test.each(LOCALE_CODES)(
  '%s has a soft hyphen in each word too long for a small phone at 200%%',
  (language) => {
    const words = [...textsIn('mobile', language).values()].join(' ').replace(/{{.*?}}/g, ' ');
    expect(words.match(/\p{L}{16,}/gu)).toBeNull();
  },
);

test('every key that the app names exists', () => {
  const keys = [...textsIn('mobile', 'en').keys()];
  const everyFeature = [...new Set(keys.map((key) => key.split(':')[0]))];
  const exists = (wanted) =>
    keys.some((key) => key === wanted || key.startsWith(`${wanted}_`) || key === `${wanted}.0`);
  const found = (source, pattern) =>
    [...source.matchAll(pattern)].flatMap(([, ...groups]) => groups.filter(Boolean));

  const missing = ['mobile/app', 'mobile/src']
    .flatMap((folder) => readFilesUnder(folder, /\.jsx?$/))
    .flatMap(([file, source]) => {
      const named = found(source, /useTranslation\('([\w-]+)'/g);
      // A file that is handed its `t` may be using any feature's texts.
      const features = source.includes('useTranslation(') ? [...named, 'common'] : everyFeature;
      return found(source, KEY_OR_CHOICE_OF_TWO)
        .filter((key) => !exists(key) && !features.some((feature) => exists(`${feature}:${key}`)))
        .map((key) => `${file}: ${key}`);
    });

  expect(missing).toEqual([]);
});
