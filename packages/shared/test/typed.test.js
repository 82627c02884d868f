import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { codeRequestSchema, nameField, phoneField } from '../src/accounts.js';
import { flatField, flatKey, readFlat, writeFlat } from '../src/flats.js';
import { inviteCodeField } from '../src/invites.js';
import { ibanField, priceField } from '../src/money.js';
import { plateField, spacePlate } from '../src/plates.js';

const typed = JSON.parse(readFileSync(new URL('fixtures/typed.json', import.meta.url)));

const FIELDS = [
  ['a plate', plateField, { ...typed.plates, '\u202aB 123\u200b ABC\u202c': 'B123ABC' }],
  [
    'an invite code',
    inviteCodeField,
    {
      ...typed.inviteCodes,
      'https://ograda.example/join/k7mq3x?from=chat': 'K7MQ3X',
      'Aici: https://ograda.example/join/K7MQ3X, vecine!': 'K7MQ3X',
      'К7М Q3Х': 'K7MQ3X',
    },
  ],
  ['an e-mail address', codeRequestSchema.shape.email, typed.emails],
  ['a phone number', phoneField, { ...typed.phones, '0040 740 123 456': '+40740123456' }],
  ['an IBAN', ibanField, typed.ibans],
  [
    'a price',
    priceField,
    {
      ...typed.pricesInTheForm,
      '1.250,50': 1250.5,
      '1.250': null,
      '1 250, 50 RON': 1250.5,
      '50 de lei': 50,
      '49 lei 90': null,
      '49 90': null,
    },
  ],
  [
    'a name',
    nameField,
    { ' Ana \n Pop\0': 'Ana Pop', '\u202aAna\u202c': 'Ana', '\u200b \u200e': null },
  ],
];

for (const [name, field, cases] of FIELDS) {
  test(`${name} is read as people type it, or refused`, () => {
    for (const [input, expected] of Object.entries(cases)) {
      assert.equal(field.safeParse(input).data ?? null, expected, JSON.stringify(input));
    }
  });
}

test('spellings of one flat share a key, and different flats do not', () => {
  const flats = [
    ...typed.sameFlat,
    ['9', '9, et. 4', 'app. 9', 'Garsoniera 9', 'nr9', 'кв. №9'],
    [
      'bl. M3, sc. A, ap. 9',
      '9 bloc M3 scara A',
      'Str. Teilor nr. 5, bl. M3, sc. A, ap. 9, sector 3',
      'bl. М3, sc. А, ap. 9',
    ],
    ['sc. 2, ap. 9', 'scara II ap 9'],
    ['Bl. SC2, ap. 9'],
    ['Bl. AP1, ap. 9'],
    ['Bl. Aleea 2, ap. 9'],
    ['17A', 'ap. 17 a', '17-A', 'Ap. nr. 17a'],
    ['Sc. B, ap. 17', 'scB ap17', 'B/17', 'ap 17 scara B', 'sc. B, 17'],
    ['bl. 1, sc. 2, ap. 3', '1/2/3', 'bl1sc2ap3'],
    ['bl. 12, ap. 3', 'Bloc 012, parter, apt 3'],
    ['ap. 1-7'],
    ['170'],
    ['Casa 17', 'casa nr. 17'],
  ];
  const keys = flats.map((spellings) => [...new Set(spellings.map(flatKey))]);
  for (const key of keys) assert.equal(key.length, 1, key.join(' and '));
  assert.equal(new Set(keys.flat()).size, flats.length);
});

test('a flat written from its parts reads back as those parts', () => {
  const flat = { block: 'A2', stair: 'B', number: '17' };
  assert.equal(writeFlat(flat), 'Bl. A2, sc. B, ap. 17');
  assert.deepEqual(readFlat(writeFlat(flat)), flat);
});

test('a flat needs a number', () => {
  for (const label of ['Scara B', 'A2, sc. B', 'nu știu', 'Str. Teilor 5', 'ap. 17 Popescu']) {
    assert.equal(flatField.safeParse(label).error?.issues[0].message, 'flat_format', label);
  }
  for (const label of ['17 bis', 'P2', 'ap. 17-18', 'ap. B', 'Casa 5']) {
    assert.equal(flatField.parse(label), label);
  }
});

test('only Romanian plates are spaced', () => {
  const spaced = ['B123ABC', 'MM012345', 'CJ101PROBE', 'CB4471HP'].map(spacePlate);
  assert.deepEqual(spaced, ['B 123 ABC', 'MM 012345', 'CJ 101 PROBE', 'CB4471HP']);
});
