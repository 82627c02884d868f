import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR } from '../src/lib/clock.js';
import { startApi } from './support/api.js';
import { formOf } from './support/client.js';
import { furnishHousehold, listRoutes } from './support/household.js';
import { TEILOR } from './support/people.js';
import { SAMPLE_PDF, samplePicture } from './support/samples.js';

const RUN = { seed: 2027, numRuns: 40 };

const ODD_TEXT = ['', ' ', '\0', 'a\0b', '\ud800', '%', '\\', "'", '{"a"}', '__proto__', '-1'];
const ODD_FORMS = ['1e99', '9'.repeat(30), 'x'.repeat(5000), '\ufdfa'.repeat(120), '😀'.repeat(60)];
const ODD_TIMES = ['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:00', '2027-02-30T10:00:00Z'];
const ODD_VALUES = [null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, [], ['a', 'b'], { a: 1 }];
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const odd = fc.constantFrom(...ODD_TEXT, ...ODD_FORMS, ...ODD_TIMES, ...ODD_VALUES, UNKNOWN_ID);

const api = await startApi();
const photo = await samplePicture().jpeg().toBuffer();

/** A value that the field accepts, so that one odd value beside it gets as deep as it can. */
function plainValue(name, schema, ids) {
  const now = api.clock.now();
  const known = {
    ...TEILOR,
    id: undefined,
    cursor: undefined,
    associationId: ids.associations,
    membershipId: ids.memberships,
    refId: ids.tickets,
    email: 'ana@example.ro',
    phone: '0740123456',
    startsAt: now,
    endsAt: new Date(now.getTime() + HOUR),
    file: SAMPLE_PDF,
    photos: photo,
  };
  if (name in known) return known[name];
  const { enum: choices, type } = schema.anyOf?.[0] ?? schema;
  return choices?.at(-1) ?? { string: '123456', boolean: false, array: [] }[type] ?? 1;
}

function inputsOf({ parameters = [], requestBody }) {
  const [type, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const fields = Object.entries(content?.schema.properties ?? {});
  return [...parameters, ...fields.map(([name, schema]) => ({ in: type, name, schema }))];
}

const asText = (value) => (Buffer.isBuffer(value) ? value : String(value).toWellFormed());

function send(caller, { method, path }, values, fill) {
  const valuesIn = (place, write = (value) => value) =>
    values
      .filter((input) => input.in === place && input.value !== undefined)
      .map(({ name, value }) => [name, write(value)]);

  const params = Object.fromEntries(valuesIn('path', (value) => encodeURIComponent(asText(value))));
  const address = fill(path.replace(/{(\w+)}/g, (slot, name) => params[name] ?? slot));
  const form = valuesIn('multipart/form-data', asText);
  const json = method === 'GET' ? undefined : Object.fromEntries(valuesIn('application/json'));
  const body = form.length > 0 ? formOf(Object.fromEntries(form)) : json;
  return caller.send(method, `${address}?${new URLSearchParams(valuesIn('query', asText))}`, body);
}

let household = await furnishHousehold(api);

for (const route of listRoutes(api.app)) {
  const inputs = inputsOf(route);
  if (inputs.length === 0) continue;

  test(`no odd value makes ${route.method} ${route.path} fail`, async () => {
    const { admin, ids, fill } = household;
    const plain = inputs.map((input) => ({
      ...input,
      value: input.in === 'path' ? undefined : plainValue(input.name, input.schema, ids),
    }));
    const property = fc.asyncProperty(fc.nat(plain.length - 1), odd, async (index, value) => {
      const values = plain.with(index, { ...plain[index], value });
      const { status, body } = await send(admin, route, values, fill);
      assert.ok(status < 400 || (status < 500 && body.error.code), `answered ${status}`);
    });
    await fc.assert(property, { ...RUN, numRuns: Math.min(RUN.numRuns, inputs.length * 8) });
    if (route.path === '/memberships/{id}') household = await furnishHousehold(api);
  });
}
