import { z } from 'zod';
import { idField, stripAccents, stripSeparators, toLatinCapitals, typedField } from './fields.js';

const COUNTIES =
  'AB|AG|AR|BC|BH|BN|BR|BT|BV|BZ|CJ|CL|CS|CT|CV|DB|DJ|GJ|GL|GR|HD|HR|IF|IL|IS|MH|MM|MS|NT|OT|PH|SB|SJ|SM|SV|TL|TM|TR|VL|VN|VS|B';
const ROMANIAN_PLATE = new RegExp(`^(${COUNTIES})(?:(\\d{2,3})([A-Z]{3}|PROBE)|(\\d{3,6}))$`);

export const GATE_STATES = ['checking', 'recognised', 'not_recognised'];

/** A whole or partial plate in the spelling that is stored, searched and sent to the gate. */
export const normalisePlate = (typed) => toLatinCapitals(stripSeparators(stripAccents(typed)));

/** `B123ABC` as `B 123 ABC`. A foreign plate stays as it is. */
export const spacePlate = (number) =>
  ROMANIAN_PLATE.exec(number)?.slice(1).filter(Boolean).join(' ') ?? number;

export const plateField = typedField((typed) => {
  const number = normalisePlate(typed);
  return /^[A-Z0-9]{5,10}$/.test(number) ? number : null;
}, 'plate_format');

export const newPlateSchema = z.object({ id: idField.optional(), number: plateField });
