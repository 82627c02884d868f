import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { bodyOf } from './support/client.js';
import { postPlate } from './support/parking.js';
import { recordCash, startTransfer } from './support/payments.js';

const api = await startApi();
api.clock.set('2027-01-09T22:30:00Z');

const download = (admin, name) => admin.get(`/associations/${admin.associationId}/${name}.csv`);
const rowsOf = async (admin, name) =>
  String(await bodyOf(download(admin, name)))
    .split('\r\n')
    .slice(1, -1);

test('payments open in a Romanian Excel, and only money that counts adds up', async () => {
  const admin = await api.newAdmin({ locale: 'ro', association: { pricePerMonthRon: 349.3 } });
  const ana = await api.newResident(admin, { name: 'Ștefana Țăranu', unitLabel: '2/3' });
  const { id } = await recordCash(admin, ana);
  await bodyOf(admin.post(`/payments/${id}/reverse`, { reason: '-greșit;\n"dublu"' }));
  await recordCash(admin, ana, 3);
  const { reference } = await startTransfer(ana);

  const { headers, body } = await download(admin, 'payments');
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.deepEqual(String(body).split('\r\n'), [
    '\ufeffData inițierii;Data confirmării;Plătitor;Apartament;Sumă (RON);Încasat (RON);Luni;Apartamente plătite;Metodă;Stare;Referință;Motivul stornării',
    `2027-01-10;;Ștefana Țăranu;Ap. 2/3;349,30;;1;;Transfer bancar;În așteptare;${reference};`,
    '2027-01-10;2027-01-10;Ștefana Țăranu;Ap. 2/3;1047,90;1047,90;3;;Numerar;Plătită;;',
    `2027-01-10;2027-01-10;Ștefana Țăranu;Ap. 2/3;349,30;;1;;Numerar;Stornată;;"'-greșit;\n""dublu"""`,
    '',
  ]);
});

test('a sheet comes in the language asked for, whatever the account last used', async () => {
  const admin = await api.newAdmin({ locale: 'de' });
  const sheet = await admin.read(`/associations/${admin.associationId}/payments.csv?locale=ro`);
  assert.match(String(sheet), /^\ufeffData inițierii;/);
});

test('members’ names, flats, phones and plates stay text', async () => {
  const admin = await api.newAdmin({ name: 'Zoe Marin', locale: 'en' });
  for (const name of ['+1', '-2+3', '=1+1', '@SUM(A1)']) {
    await api.newPending(admin, { name, unitLabel: '1-2', phone: '+4915123456789' });
  }
  await bodyOf(postPlate(admin, '12E345'));

  const rest = ';Ap. 1-2;0049 1512 3456789;Resident;Pending;;None;;2027-01-10;2027-01-10';
  assert.deepEqual(await rowsOf(admin, 'memberships'), [
    ...[`"'+1"`, `"'-2+3"`, `"'=1+1"`, `"'@SUM(A1)"`].map((name) => name + rest),
    "Zoe Marin;;0740 123 456;Admin;Approved;'12E345;None;;2027-01-10;2027-01-10",
  ]);
});

test('an export with no rows still has its titles, in the reader’s language', async () => {
  const { body } = await download(await api.newAdmin({ locale: 'de' }), 'payments');
  assert.match(String(body), /^\ufeffAngelegt am;[^\n]+\r\n$/);
});

test('a long export has every row once', async () => {
  const admin = await api.newAdmin();
  await api.db.run(
    `with people as (
       insert into users (name, locale, created_at)
       select 'Ion Pop', 'ro', now() from generate_series(1, 2000) returning id
     ), members as (
       insert into memberships
         (id, association_id, user_id, role, status, unit_label, sort_name, created_at)
       select id, $1, id, 'resident', 'approved', row_number() over (), 'ion pop', now()
       from people returning id
     )
     insert into payments (id, association_id, membership_id, amount_ron, months, method, created_at)
     select id, $1, id, 50, 1, 'card', now() from members`,
    [admin.associationId],
  );
  for (const [name, count] of Object.entries({ payments: 2000, memberships: 2001 })) {
    const rows = await rowsOf(admin, name);
    assert.deepEqual([rows.length, new Set(rows).size], [count, count]);
  }
});
