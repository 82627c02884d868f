import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { connectDatabase } from '../src/lib/database.js';
import { createLog } from '../src/lib/log.js';
import { migrateDatabase } from '../src/lib/migrate.js';
import { assembleServer } from '../src/server.js';
import { startApi } from './support/api.js';
import { createCaller, outcomeOf } from './support/client.js';

const { anonymous, config, log, services, signIn, url } = await startApi();

/** Another replica, with some of what it is handed replaced. Resolves to its address. */
async function startReplica(t, replaced) {
  const app = await assembleServer({ ...services, ...replaced });
  t.after(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test('the API names each setting that is missing or wrong, and never its value', async () => {
  const entry = fileURLToPath(new URL('../src/index.js', import.meta.url));
  const env = {
    SMTP_URL: 'user:secret@host',
    GATE_URL: 'http://127.0.0.1:1',
    APPLE_BUNDLE_ID: 'host.exp.Exponent',
  };
  const run = promisify(execFile)(process.execPath, [entry], { env });
  const { code, stderr } = await run.catch((failure) => failure);
  assert.equal(code, 1);
  assert.deepEqual(stderr.match(/\w+ is (missing|not valid)/g), [
    'DATABASE_URL is missing',
    'PUBLIC_URL is missing',
    'FILES_DIR is missing',
    'SMTP_URL is not valid',
    'MAIL_FROM is missing',
    'APPLE_BUNDLE_ID is not valid',
    'GATE_TOKEN is missing',
  ]);
  assert.doesNotMatch(stderr, /secret/);
});

test('a route that does not say who may call it stops the server from starting', async () => {
  const app = await assembleServer(services);
  assert.throws(() => app.get('/secrets', () => 'open'), /does not say who may call it/);
  await app.close();
});

test('replicas that start together on an empty database migrate it once', async (t) => {
  const fresh = await startApi();
  await fresh.db.run('drop schema public cascade');
  await fresh.db.run('create schema public');
  const info = t.mock.method(fresh.log, 'info');
  await Promise.all([1, 2, 3].map(() => migrateDatabase(fresh.config, fresh.log)));
  assert.equal(info.mock.callCount(), 1);
});

test('broken requests get the one error shape', async () => {
  const user = await signIn();
  assert.equal(outcomeOf(await anonymous.get('/nowhere')), '404 not_found');
  assert.equal(outcomeOf(await user.get('/memberships/17')), '404 not_found');
  assert.equal(outcomeOf(await user.get('/memberships/%E0%A4')), '400 invalid');
  assert.equal(outcomeOf(await user.get('/notifications?limit=201')), '400 invalid');
  assert.equal(outcomeOf(await user.patch('/me', { name: 'x'.repeat(66_000) })), '413 too_large');

  const headers = { 'content-type': 'application/json' };
  const broken = await fetch(`${url}/auth/code`, { method: 'POST', headers, body: '{"email' });
  assert.deepEqual([broken.status, (await broken.json()).error.code], [400, 'invalid']);
});

test('requests are limited per session, and made-up tokens share their address', async (t) => {
  const [busy, calm] = [await signIn(), await signIn()];
  const replica = await startReplica(t, { config: { ...config, RATE_LIMIT_PER_MINUTE: 2 } });
  async function statusesFor(tokens) {
    const statuses = [];
    for (const token of tokens)
      statuses.push((await createCaller(replica, token).get('/me')).status);
    return statuses;
  }
  const tokens = [busy, busy, busy, calm].map(({ token }) => token);
  assert.deepEqual(await statusesFor(tokens), [200, 200, 429, 200]);
  assert.deepEqual(await statusesFor(['a', 'b', 'c']), [401, 401, 429]);
  assert.equal((await createCaller(replica).get('/health')).status, 200);
});

test('without the database the answer is 503, never a sign-out', async (t) => {
  const { token } = await signIn();
  const db = connectDatabase(config, log);
  await db.close();
  const replica = await startReplica(t, { db, log: createLog({ LOG_LEVEL: 'silent' }) });
  for (const path of ['/health', '/me']) {
    assert.equal(outcomeOf(await createCaller(replica, token).get(path)), '503 unavailable');
  }
});

test("only the app's own origin may call from a browser", async () => {
  const allowedFor = async (origin) =>
    (await fetch(`${url}/health`, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  assert.equal(await allowedFor(config.PUBLIC_URL), config.PUBLIC_URL);
  assert.equal(await allowedFor('https://elsewhere.example'), null);
});

test('the log holds no token, code or e-mail address, even of a failure', async (t) => {
  const { token } = await signIn();
  let logged = '';
  let mailed;
  const replica = await startReplica(t, {
    log: createLog({ LOG_LEVEL: 'info' }, { write: (line) => (logged += line) }),
    mailer: {
      async send(message) {
        mailed = message;
        throw Object.assign(new Error(`550 <${message.to}> refused`), { sent: message });
      },
    },
  });
  const caller = createCaller(replica, token);
  await caller.post('/auth/code', { email: 'ana.pop@example.ro' });
  await caller.get('/invite-codes/K7MQ3X');

  assert.match(logged, /550 <<address>> refused/);
  for (const secret of [token, 'ana.pop', 'K7MQ3X', mailed.text.split('\n')[0]]) {
    assert.ok(!logged.includes(secret), secret);
  }
});

test('OpenAPI describes every route, with its fields and answers', async () => {
  const { paths } = await (await signIn()).read('/openapi.json');
  for (const [path, operations] of Object.entries(paths)) {
    for (const { summary, responses } of Object.values(operations)) {
      assert.ok(summary && Object.keys(responses).some((status) => status < 300), path);
    }
  }
  const form = paths['/memberships/{id}/documents'].post.requestBody.content['multipart/form-data'];
  assert.deepEqual(form.schema.required, ['type', 'file']);
});

test('a request with no body is served whatever type it names', async () => {
  const { token } = await signIn();
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const caller = createCaller(url, token, { 'content-type': type });
    assert.equal(outcomeOf(await caller.post('/notifications/read')), '204');
    assert.equal(outcomeOf(await caller.delete('/auth/other-sessions')), '204');
    assert.deepEqual((await caller.post('/memberships')).body.error.fields, { code: 'required' });
  }
});
