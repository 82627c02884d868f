import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { RELEASE_APP } from '../../dev/server/expo.js';

const tapping =
  (...keys) =>
  async ({ tap }) => {
    for (const key of keys) await tap(key);
  };

async function askForCode({ page, tap }) {
  await page.getByRole('textbox').fill(`ana.${Date.now() % 1e6}@example.com`);
  await tap('auth:email.send');
}

async function chooseStatement({ page, tap, things }) {
  const chooser = page.waitForEvent('filechooser');
  await tap('statements:start.choose');
  const file = { name: 'extras.csv', mimeType: 'text/csv', buffer: things.statement };
  await (await chooser).setFiles(file);
}

/** A form that is filled in asks before it is left, so the app starts afresh after it. */
const registering =
  (...keys) =>
  async ({ page, tap, fill }) => {
    await fill('associations:name', 'Asociația Castanilor');
    await fill('associations:address', 'Str. Castanilor 4, Piatra Neamț');
    await fill('associations:units', '48');
    await tapping(...keys)({ tap });
    return () => page.reload();
  };

async function openScanner({ page, tap }) {
  await page.context().grantPermissions(['camera']);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const view = document.createElement('canvas');
      view.getContext('2d').fillRect(0, 0, view.width, view.height);
      return view.captureStream();
    };
  });
  await tap('join:scan.title');
  await page.locator('video').waitFor();
}

async function addLocation({ page, tap, control }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 46.9275, longitude: 26.3708 });
  await tap('tickets:location.mine');
  await (await control('tickets:location.remove')).waitFor();
  return () => page.reload();
}

async function writeDraft({ page, tap, fill }) {
  const title = 'Bec ars la intrare';
  await page.context().setOffline(true);
  await fill('tickets:form.title', title);
  await fill('tickets:form.description', 'Scara B, de luni.');
  await tap('tickets:form.send');
  await page.getByRole('button', { name: title }).waitFor();
}

/**
 * Every screen and main sheet, under who sees it, as `name: [path, step]`. A `{word}` in a path is
 * one of the cast's things. The step leads from the path to what is to be seen, and may return a
 * function that clears up before the next screen.
 */
const BY_ROLE = {
  visitor: {
    'sign-in': ['/sign-in'],
    'sign-in-code': ['/sign-in', askForCode],
    privacy: ['/privacy'],
    'not-found': ['/+not-found'],
  },
  nameless: { 'first-profile': ['/sign-in'] },
  newcomer: {
    'home-newcomer': ['/'],
    join: ['/join'],
    scanner: ['/join', openScanner],
    'join-link': ['/join/{inviteCode}'],
    register: ['/register'],
    'register-billing': ['/register', registering('common:continue')],
    'register-contact': ['/register', registering('common:continue', 'common:continue')],
  },
  pending: {
    'home-pending': ['/'],
    'parking-locked': ['/parking'],
    'documents-pending': ['/documents'],
  },
  resident: {
    home: ['/'],
    parking: ['/parking'],
    'add-plate': ['/parking', tapping('parking:add.open')],
    'plate-menu': ['/parking', tapping('parking:options')],
    pay: ['/pay'],
    payments: ['/payments'],
    payment: ['/payments/{ownPayment}'],
    guests: ['/guests'],
    'new-pass': ['/passes/new'],
    'pass-end': ['/passes/new', tapping('passes:endsAt')],
    pass: ['/passes/{pass}'],
    tickets: ['/tickets'],
    'new-ticket': ['/tickets/new'],
    'ticket-location': ['/tickets/new', addLocation],
    notifications: ['/notifications'],
    ticket: ['/tickets/{ticket}'],
    documents: ['/documents'],
    'move-requests': ['/move-requests'],
    announcements: ['/announcements'],
    settings: ['/settings'],
    language: ['/settings', tapping('settings:language')],
    account: ['/account'],
    'erase-account': ['/account', tapping('account:erase.title')],
    // Last, since it leaves the device offline.
    'ticket-draft': ['/tickets/new', writeDraft],
  },
  payer: { transfer: ['/payments/{transfer}'] },
  dual: {
    picker: ['/', tapping('home:picker.open')],
    'admin-collective': ['/admin/billing/collective'],
  },
  admin: {
    'home-admin': ['/'],
    admin: ['/admin'],
    'admin-members': ['/admin/members?filter=needs_contact'],
    'admin-enter-member': ['/admin/members', tapping('members:enter.action')],
    'admin-member': ['/admin/members/{member}'],
    'admin-record-payment': ['/admin/members/{member}', tapping('billing:record.action')],
    'admin-proof': ['/admin/members/{applicant}'],
    'admin-reject-proof': ['/admin/members/{applicant}', tapping('documents:reject.action')],
    'admin-passes': ['/admin/passes'],
    'admin-tickets': ['/admin/tickets'],
    'admin-ticket': ['/tickets/{ticket}'],
    'admin-ticket-status': ['/tickets/{ticket}', tapping('tickets:admin.changeStatus')],
    'admin-billing': ['/admin/billing'],
    'admin-payments': ['/admin/billing', tapping('billing:admin.history')],
    'admin-transfer': ['/payments/{transfer}'],
    'admin-statement': ['/admin/statement'],
    'admin-gate': ['/admin/gate'],
    'admin-lookup': ['/admin/lookup?number=NT22POP'],
    'admin-move-requests': ['/move-requests'],
    'admin-announce': ['/announcements', tapping('announcements:new')],
    'admin-invite': ['/admin/invite'],
    'admin-association': ['/admin/association'],
    'admin-history': ['/admin/history'],
    'admin-credits': ['/admin/statement', chooseStatement],
  },
};

export const SCREEN_LIST = Object.entries(BY_ROLE).flatMap(([role, screens]) =>
  Object.entries(screens).map(([name, [path, step]]) => ({ name, role, path, step })),
);

const shapeOf = (path) =>
  path.replace(/\?.*|\/\(\w+\)|(\/index)?\.jsx$/g, '').replace(/\{\w+\}|\[\w+\]/g, '*') || '/';

/** The app's route files that no screen of the list opens. */
export function unlistedRoutes() {
  const listed = SCREEN_LIST.map(({ path }) => shapeOf(path));
  return readdirSync(join(RELEASE_APP, 'app'), { recursive: true })
    .filter((file) => file.endsWith('.jsx') && !file.endsWith('_layout.jsx'))
    .filter((file) => !listed.includes(shapeOf(`/${file}`)));
}
