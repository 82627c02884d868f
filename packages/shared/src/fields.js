import { z } from 'zod';

/**
 * Every failed check reports a code, which the API returns in `fields` and the app translates.
 * A schema names its own code where one of these would say too little.
 */
z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'required';
    if (issue.code === 'too_big') return issue.origin === 'string' ? 'too_long' : 'too_big';
    if (issue.code === 'too_small') return 'too_small';
    return 'invalid';
  },
});

/** Drops what people put between the characters of a code, and the marks that pasting brings. */
export const stripSeparators = (typed) => typed.replace(/[\s.\p{Pd}\u2212\p{Cf}]/gu, '');

export const stripAccents = (typed) => typed.normalize('NFKD').replace(/\p{M}/gu, '');

const CYRILLIC = 'АВЕКМНОРСТУХІ';
const LATIN = 'ABEKMHOPCTYXI';

/** In capitals, with each Cyrillic letter that looks like a Latin one read as that one. */
export const toLatinCapitals = (typed) =>
  typed.toUpperCase().replace(/[^A-Z0-9]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter);

// A name copied from a phone's contacts comes wrapped in these.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

const toOneLine = (typed) =>
  typed
    .replace(DIRECTION_MARKS, '')
    .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, ' ')
    .trim();

const toParagraphs = (typed) =>
  typed
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '')
    .trim();

export const lineField = (max) => z.string().overwrite(toOneLine).min(1).max(max);

export const paragraphsField = (max) => z.string().overwrite(toParagraphs).min(1).max(max);

export const searchField = z.string().overwrite(toOneLine).max(120).optional();

export const idField = z.guid().toLowerCase();

/** A field whose clean value `read` finds in what was typed. Null from `read` reports `code`. */
export const typedField = (read, code, input = z.string().trim().min(1).max(300)) =>
  input.transform((typed, context) => {
    const value = read(typed);
    if (value === null) context.issues.push({ code: 'custom', message: code, input: typed });
    return value;
  });

/** Lets a field be left out (unchanged), or be emptied by null or a blank. */
export const clearable = (field) =>
  z
    .preprocess(
      (typed) => (typeof typed === 'string' && typed.trim() === '' ? null : typed),
      field.nullable(),
    )
    .optional();

/** A whole number, also as the digits that a form or a query string gives. */
export const countField = (min, max) =>
  z.preprocess(
    (typed) => (typeof typed === 'string' && /^\s*\d+\s*$/.test(typed) ? Number(typed) : typed),
    z.int().min(min).max(max),
  );
