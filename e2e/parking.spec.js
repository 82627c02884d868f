import { parkingSteps, postPlate } from '../packages/api/test/support/parking.js';
import { expect, expectAccessible, test } from './support/journey.js';
import { button } from './support/locators.js';

const NOT_WORKING = 'Not working yet – tell the administrator';

async function gateAnswers(api, member, number, answer) {
  api.gate.answerPlate(member.associationId, number, answer);
  await parkingSteps(api).askGate(member);
}

test('a plate is added in three taps, and its label follows the gate', async ({ api, open }) => {
  api.gate.answerAll('silent');
  const ana = await api.newResident(await api.newAdmin());
  const page = await open(ana);
  await page.getByRole('navigation').getByRole('link', { name: 'Parking' }).click();
  await button(page, 'Add plate').click();
  await expect(page.getByRole('textbox', { name: 'Plate' })).toBeFocused();
  await page.keyboard.type('B123ABC');
  await expectAccessible(page);
  await button(page, 'Add').click();

  const plate = page.getByRole('group', { name: 'B 123 ABC' });
  await expect(plate).toContainText('Checking…');
  await gateAnswers(api, ana, 'B123ABC', 'recognised');
  await expect(plate).toContainText('Recognised by the gate');
});

test('a plate that the gate rejects says so, needs contact, and fills in a ticket', async ({
  api,
  open,
}) => {
  api.gate.answerAll('silent');
  const admin = await api.newAdmin();
  const ana = await api.newResident(admin);
  await postPlate(ana, 'CJ07MRA');
  const [page, members] = [await open(ana, '/parking'), await open(admin, '/admin/members')];
  await members.getByRole('radio', { name: 'Needs contact' }).click();
  await expect(members.getByText('Ana Pop')).toBeHidden();

  await gateAnswers(api, ana, 'CJ07MRA', 'not_recognised');
  await expect(page.getByText(NOT_WORKING)).toBeVisible();
  await expect(members.getByText('Ana Pop')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Tell the administrator' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'The gate won’t open for CJ 07 MRA',
  );
});

test('with no phone to call, a gate that stays closed leads to a ticket', async ({ api, open }) => {
  const admin = await api.newAdmin({ association: { contactPhone: null } });
  const page = await open(await api.newResident(admin), '/parking');
  await page.getByRole('link', { name: 'Gate not opening?' }).click();
  await expect(page.getByRole('heading', { name: 'New ticket' })).toBeVisible();
});

test('Try again mends a plate, and deleting it asks first and takes it off the gate', async ({
  api,
  open,
}) => {
  api.gate.answerAll('not_recognised');
  const ana = await api.newResident(await api.newAdmin());
  await postPlate(ana, 'B58TEI');
  const page = await open(ana, '/parking');
  await expect(page.getByText(NOT_WORKING)).toBeVisible();

  api.gate.answerAll('silent');
  await button(page, 'Try again').click();
  await expect(page.getByText('Checking…')).toBeVisible();
  await gateAnswers(api, ana, 'B58TEI', 'recognised');
  await expect(page.getByText('Recognised by the gate')).toBeVisible();

  await button(page, 'Options for B 58 TEI').click();
  await button(page, 'Delete plate').click();
  await button(page.getByRole('dialog', { name: 'Delete B 58 TEI?' }), 'Delete').click();
  await expect(page.getByText('No cars yet')).toBeVisible();
  await expect(page.getByText('B 58 TEI was deleted')).toBeVisible();
  await expect.poll(() => api.gate.held(ana.associationId)).toEqual([]);
});

test("a mistyped plate and a neighbour's are refused under the field, and stay typed", async ({
  api,
  open,
  errors,
}) => {
  errors.allow(/status of 409/);
  const admin = await api.newAdmin();
  await postPlate(admin, 'B77DUP');
  const page = await open(await api.newResident(admin), '/parking');
  await button(page, 'Add plate').click();

  const field = page.getByRole('textbox', { name: 'Plate' });
  for (const [typed, problem] of [
    ['B 1', '5 to 10 letters'],
    ['b-77-dup', 'already registered'],
  ]) {
    await field.fill(typed);
    await field.press('Enter');
    await expect(page.getByRole('alert')).toContainText(problem);
    await expect(field).toHaveValue(typed);
  }
});
