import { i18n, NAMESPACES } from './i18n';

/**
 * A failure with a code that the locales put into words. If the API answered, it also has the
 * `status` and the answer's details, such as `fields` and `limit`.
 */
export class AppError extends Error {
  constructor(code, details) {
    super(code);
    Object.assign(this, details, { name: 'AppError', code });
  }
}

/** Whether the same request may well succeed later. */
export const isTemporary = (error) =>
  error.code === 'offline' || error.code === 'unreachable' || error.status >= 500;

/** Whether the thing is gone, or no longer the user's to see. */
export const isWithheld = (error) => error?.status === 403 || error?.status === 404;

// Any feature's locale file may add codes under `errors`, `limits` and `fields`.
const firstSentence = (keys) => i18n.t(keys, { ns: NAMESPACES });

export const explainError = ({ code, limit }) =>
  firstSentence([`limits.${limit}`, `errors.${code}`, 'errors.unknown']);

export const explainField = (code) =>
  firstSentence([`fields.${code}`, `errors.${code}`, 'fields.invalid']);
