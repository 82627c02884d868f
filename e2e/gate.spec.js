import { bodyOf } from '../packages/api/test/support/client.js';
import { parkingSteps, postPlate, readPlates } from '../packages/api/test/support/parking.js';
import { expect, expectAccessible, test } from './support/journey.js';

const LAPTOP = { viewport: { width: 1280, height: 800 } };

test("at a barrier with no connection, the admin's tick is what the resident sees", async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  api.gate.setConnected(admin.associationId, false);
  await parkingSteps(api).askGate(admin);
  const ana = await api.newResident(admin);
  const [parking, gate] = [await open(ana, '/parking'), await open(admin, '/admin/gate')];
  await expect(gate.getByText('Nothing to add')).toBeVisible();

  await parking.getByRole('button', { name: 'Add plate' }).click();
  await expect(parking.getByText('the administrator enters each plate')).toBeVisible();
  await parking.getByRole('textbox', { name: 'Plate' }).fill('B123ABC');
  await parking.keyboard.press('Enter');
  await expect(gate.getByText('Ana Pop')).toBeVisible();
  await expectAccessible(gate);
  await gate.getByRole('button', { name: 'Entered: B 123 ABC' }).click();
  await expect(parking.getByText('Recognised by the gate')).toBeVisible();

  await ana.delete(`/plates/${(await readPlates(ana))[0].id}`);
  await gate.getByRole('radio', { name: 'To take off · 1' }).click();
  await gate.getByRole('button', { name: 'Taken off: B 123 ABC' }).click();
  await expect(gate.getByText('Nothing to take off')).toBeVisible();

  await postPlate(ana, 'B10NEW');
  await gate.getByRole('radio', { name: 'To add · 1' }).click();
  await expect(gate.getByRole('button', { name: 'Entered: B 10 NEW' })).toBeVisible();
  await gate.getByRole('radio', { name: 'Ticked · 1' }).click();
  await gate.getByRole('button', { name: 'Undo: B 123 ABC' }).click();
  await expect(gate.getByRole('radio', { name: 'To take off · 1' })).toBeVisible();
});

test("on a laptop the admin removes someone else's entry, and sees the gate fall silent", async ({
  api,
  open,
}) => {
  const { askGate, enterAtConsole, heldFor } = parkingSteps(api);
  const admin = await api.newAdmin();
  await enterAtConsole(admin, 'B112SMU');
  await askGate(admin);
  const page = await open(admin, '/admin/gate', LAPTOP);
  await expect(page.getByText('The gate is connected')).toBeVisible();
  await expect(page.getByRole('row', { name: /B 112 SMU/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Take off the gate: B 112 SMU' }).press('Enter');
  await page.getByRole('dialog').getByRole('button', { name: 'Take off the gate' }).press('Enter');
  await expect(page.getByText('No other plates')).toBeVisible();
  await expect.poll(() => heldFor(admin)).toEqual([]);

  api.gate.answerAll('down');
  await postPlate(admin, 'B10NEW');
  await expect(page.getByText('The gate is not answering')).toBeVisible();
  await page.getByRole('radio', { name: 'To add · 1' }).click();
  await expect(page.getByRole('row', { name: /B 10 NEW/ })).toContainText('Waiting for the gate');
});

test("the admin finds a guest's host from a misread plate, and the answer stays live", async ({
  api,
  open,
}) => {
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  api.gate.answerPlate(admin.associationId, 'IS44DAN', 'recognised');
  const pass = await parkingSteps(api).issuePass(ana, 'IS44DAN', 0, 2);

  const page = await open(admin, '/admin/lookup');
  await page.getByRole('searchbox').fill('is 44 dam');
  await expect(page.getByText('Ograda doesn’t know this car')).toBeVisible();
  await page.getByRole('link', { name: /IS 44 DAN/ }).click();
  await expect(page.getByText('The gate opens')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Call Ana Pop' })).toBeVisible();
  await expectAccessible(page);

  await bodyOf(ana.post(`/passes/${pass.id}/revoke`));
  await expect(page.getByText('The guest pass was withdrawn')).toBeVisible();
});
