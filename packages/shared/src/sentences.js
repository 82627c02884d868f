// i18next fills each placeholder at its first place in the sentence so far, which may lie inside
// a name that it has just put in. So whatever looks like its syntax in a value is broken up by a
// character that no stored text holds, and that character is taken out again at the end.

const mendValues = {
  type: 'postProcessor',
  name: 'mendValues',
  process: (sentence) => sentence.replaceAll('\0', ''),
};

/** Starts an i18next instance whose sentences are plain text, and hold users' text unchanged. */
export const startPlainSentences = (i18n, options) =>
  i18n.use(mendValues).init({
    ...options,
    fallbackLng: 'en',
    showSupportNotice: false,
    postProcess: mendValues.name,
    interpolation: { escape: (value) => value.replace(/[{$]/g, '$&\0') },
  });
