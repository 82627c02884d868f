import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startApi } from './support/api.js';
import { bodyOf, outcomeOf } from './support/client.js';
import { furnishHousehold, listRoutes } from './support/household.js';

// Written out by hand, so that it does not just repeat what the routes declare.
const ROUTES = {
  open: `GET /health, POST /auth/code, POST /auth/verify, POST /auth/apple`,
  aboutTheCaller: `
    GET /openapi.json, GET PATCH DELETE /me, GET /me/export, GET /me/memberships,
    PUT /me/push-tokens, DELETE /auth/session, DELETE /auth/other-sessions, GET /notifications,
    POST /notifications/read, POST /associations, GET /invite-codes/{code}, POST /memberships`,
  forAnyMember: `GET /associations/{id}, GET /associations/{id}/tickets`,
  forApprovedMembers: `
    GET /associations/{id}/announcements, GET POST /associations/{id}/passes,
    GET POST /associations/{id}/move-requests, POST /associations/{id}/tickets`,
  forAdmins: `
    PATCH /associations/{id}, GET /associations/{id}/summary, GET /associations/{id}/history,
    GET POST /associations/{id}/invite-code, GET POST /associations/{id}/memberships,
    GET /associations/{id}/memberships.csv, GET /associations/{id}/payments,
    GET /associations/{id}/payments.csv, GET /associations/{id}/payment-totals,
    POST /associations/{id}/statements, POST /associations/{id}/statements/settle,
    POST /associations/{id}/statements/record,
    GET /associations/{id}/gate, GET /associations/{id}/gate/plates,
    DELETE /associations/{id}/gate/plates/{number}/tick,
    PUT DELETE /associations/{id}/gate/plates/{number}, GET /associations/{id}/plate-lookup,
    GET /associations/{id}/ticket-counts, POST /associations/{id}/announcements`,
  payingForTheResident: `GET /associations/{id}/quote, POST /payments`,
  theResidents: `
    GET PATCH DELETE /memberships/{id}, GET POST /memberships/{id}/documents,
    GET POST /memberships/{id}/plates, GET /memberships/{id}/subscription,
    GET /memberships/{id}/payments, GET /memberships/{id}/history, PATCH /documents/{id},
    GET /documents/{id}/file, DELETE /plates/{id}, POST /plates/{id}/retry, GET /passes/{id},
    POST /passes/{id}/revoke, GET /payments/{id}, POST /payments/{id}/store-receipt,
    POST /payments/{id}/confirm, POST /payments/{id}/cancel, POST /payments/{id}/reverse,
    GET PATCH /tickets/{id}, GET /tickets/{id}/photos/{number}, GET POST /tickets/{id}/messages,
    POST /move-requests/{id}/answer, POST /notifications/{id}/read, DELETE /announcements/{id}`,
};

const [LET_IN, HIDDEN] = ['let in', '404 not_found'];
const [NOT_ALLOWED, PROOF_NEEDED] = ['403 not_allowed', '403 proof_needed'];

const EXPECTED = {
  forAnyMember: { pending: LET_IN, neighbour: LET_IN },
  forApprovedMembers: { pending: PROOF_NEEDED, neighbour: LET_IN },
  forAdmins: { pending: NOT_ALLOWED, neighbour: NOT_ALLOWED },
  payingForTheResident: { pending: PROOF_NEEDED, neighbour: HIDDEN },
  theResidents: { pending: HIDDEN, neighbour: HIDDEN },
};

const routes = Object.entries(ROUTES).flatMap(([kind, list]) =>
  list.split(',').flatMap((entry) => {
    const words = entry.trim().split(' ');
    return words.slice(0, -1).map((method) => ({ kind, method, path: words.at(-1) }));
  }),
);
const nameOf = ({ method, path }) => `${method} ${path}`;

const api = await startApi();
const { admin, resident, ids, fill } = await furnishHousehold(api);
const removed = await api.newResident(admin);
await bodyOf(admin.delete(`/memberships/${removed.membershipId}`));

const CALLERS = {
  stranger: await api.signIn(),
  pending: await api.newPending(admin),
  neighbour: await api.newResident(admin),
  removed,
  'admin elsewhere': await api.newAdmin(),
};

async function tryRoute(caller, { method, path }) {
  const order = { associationId: ids.associations, membershipId: ids.memberships, months: 1 };
  const answer = await (method === 'GET'
    ? caller.get(`${fill(path)}?${new URLSearchParams(order)}`)
    : caller.send(method, fill(path), { ...order, method: 'card' }));
  return answer.status <= 400 ? LET_IN : outcomeOf(answer);
}

test('this test knows every route', () => {
  assert.deepEqual(routes.map(nameOf).sort(), listRoutes(api.app).map(nameOf).sort());
});

test('without a session, only signing in and the health check answer', async () => {
  for (const route of routes) {
    const expected = route.kind === 'open' ? LET_IN : '401 signed_out';
    assert.equal(await tryRoute(api.anonymous, route), expected, nameOf(route));
  }
});

for (const [who, caller] of Object.entries(CALLERS)) {
  test(`each route gives no more than is due to: ${who}`, async () => {
    for (const route of routes.filter(({ kind }) => kind in EXPECTED)) {
      assert.equal(
        await tryRoute(caller, route),
        EXPECTED[route.kind][who] ?? HIDDEN,
        nameOf(route),
      );
    }
  });
}

test('what is hidden from the others is there for the admin', async () => {
  for (const route of routes.filter(({ method }) => method === 'GET')) {
    assert.equal(await tryRoute(admin, route), LET_IN, nameOf(route));
  }
});

test("a resident takes no admin's decision about their own things", async () => {
  for (const [method, path] of [
    ['PATCH', '/documents/{id}'],
    ['PATCH', '/tickets/{id}'],
    ['POST', '/payments/{id}/confirm'],
    ['POST', '/payments/{id}/reverse'],
    ['GET', '/memberships/{id}/history'],
  ]) {
    assert.equal(await tryRoute(resident, { method, path }), NOT_ALLOWED, path);
  }
});

test("a neighbour's lists hold nothing of the resident's, and cannot be widened", async () => {
  for (const list of ['passes', 'tickets', 'move-requests']) {
    const path = `/associations/${ids.associations}/${list}`;
    assert.deepEqual((await CALLERS.neighbour.read(path)).items, []);
    assert.equal(outcomeOf(await CALLERS.neighbour.get(`${path}?scope=all`)), NOT_ALLOWED);
    assert.equal((await admin.read(`${path}?scope=all`)).items.length, 1);
  }
});
