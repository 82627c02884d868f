import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { clearable, lineField, stripSeparators, typedField } from './fields.js';
import { MAX_LENGTH } from './limits.js';

export const LOCALE_CODES = ['ro', 'en', 'ru', 'de'];

/** English is written with the day first and a 24-hour clock. */
export const intlLocaleOf = (code) => (code === 'en' ? 'en-GB' : code);
export const SIGN_IN_CODE_LENGTH = 6;

const withoutMarks = (typed) => typed.replace(/\p{Cf}/gu, '');

export const localeField = z.enum(LOCALE_CODES);

const emailField = z
  .string()
  .overwrite(withoutMarks)
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email('email_format'));

const signInCodeField = typedField((typed) => {
  const code = stripSeparators(typed);
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}, 'code_not_valid');

export const nameField = lineField(MAX_LENGTH.name);

/** A phone number in E.164. One without a country code is Romanian. */
export const phoneField = typedField((typed) => {
  const phone = parsePhoneNumberFromString(withoutMarks(typed), 'RO');
  return phone?.isValid() ? phone.number : null;
}, 'phone_format');

/** A stored phone number as people in Romania write it. */
export function spacePhone(number) {
  const phone = parsePhoneNumberFromString(number);
  return phone.country === 'RO' ? phone.formatNational() : phone.formatInternational();
}

export const codeRequestSchema = z.object({ email: emailField, locale: localeField.optional() });

export const codeSignInSchema = z.object({ email: emailField, code: signInCodeField });

export const profileSchema = z.object({ name: nameField, phone: phoneField });

export const userChangeSchema = z
  .object({
    name: nameField,
    phone: clearable(phoneField),
    locale: localeField,
    emailNotices: z.boolean(),
  })
  .partial();
