import { z } from 'zod';
import { nameField, phoneField } from './accounts.js';
import { clearable, countField, idField, lineField } from './fields.js';
import { flatField } from './flats.js';
import { MAX_LENGTH, MAX_UNITS } from './limits.js';
import { ibanField, priceField } from './money.js';

export const BILLING_MODES = ['individual', 'collective'];

/** Every association keeps Romanian time, wherever its members' phones are. */
export const ROMANIAN_TIME = 'Europe/Bucharest';

const associationSchema = z.object({
  name: nameField,
  complexAddress: lineField(MAX_LENGTH.address),
  unitCount: countField(1, MAX_UNITS),
  billingMode: z.enum(BILLING_MODES),
  pricePerMonthRon: priceField,
  iban: clearable(ibanField),
  contactPhone: clearable(phoneField),
});

export const newAssociationSchema = associationSchema.extend({
  id: idField.optional(),
  unitLabel: clearable(flatField),
});

export const associationChangeSchema = associationSchema.partial();
