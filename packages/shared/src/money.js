import { isValidIBAN } from 'ibantools';
import { z } from 'zod';
import { stripSeparators, typedField } from './fields.js';
import { MAX_PRICE_RON } from './limits.js';

// A lone separator before three digits could mark thousands or decimals, so "1.500" is refused.
const PLAIN_AMOUNT = /^(\d+)(?:[.,](\d{1,2}))?$/;
const GROUPED_AMOUNT = /^(\d{1,3}(?:\.\d{3})+(?=,)|\d{1,3}(?:,\d{3})+(?=\.))[.,](\d{1,2})$/;

// Only these are dropped, so that "49 lei 90" and "49 90" are refused rather than read as 4990.
const CURRENCY = /^(?:lei|ron)\s*|\s*(?:(?:de )?lei|leu|ron)$/gi;
const HARMLESS_SPACE = /\s?([.,])\s?|\s(?=\d{3}(?!\d))/g;

/** The amount in what was typed, or null. */
export function readRon(typed) {
  const digits = String(typed).trim().replace(CURRENCY, '').replace(HARMLESS_SPACE, '$1');
  const [, whole, bani = '0'] = PLAIN_AMOUNT.exec(digits) ?? GROUPED_AMOUNT.exec(digits) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, '')}.${bani}`) : null;
}

export const toBani = (ron) => Math.round(ron * 100);

export const priceField = typedField(
  readRon,
  'price_format',
  z.union([z.number(), z.string().max(40)]),
).pipe(z.number().min(0.01, 'price_range').max(MAX_PRICE_RON, 'price_range'));

export const ibanField = typedField((typed) => {
  const iban = stripSeparators(typed)
    .toUpperCase()
    .replace(/^IBAN:?/, '');
  return isValidIBAN(iban) ? iban : null;
}, 'iban_format');

export const spaceIban = (iban) => iban.replace(/(.{4})(?=.)/g, '$1 ');
