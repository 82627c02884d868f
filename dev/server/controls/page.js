/* global document */
const HOUR_MS = 3_600_000;
const ANSWERS = { recognised: 'Recognise', not_recognised: 'Reject', silent: 'Keep silent' };

const byId = (id) => document.getElementById(id);
const element = (tag, properties, ...children) => {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
};
const captioned = (title, caption) => [element('b', {}, title), element('small', {}, caption)];

async function call(method, path, body) {
  const response = await fetch(`/dev${path}`, {
    method,
    headers: body && { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const answer = response.status === 204 ? null : await response.json();
  if (!response.ok) throw new Error(answer.error.message);
  return answer;
}

/** An event handler that does `action`, then shows what came of it. */
const acting = (action) => async (event) => {
  if (event.type === 'submit') event.preventDefault();
  try {
    await action(event.target);
    await refresh();
    byId('problem').textContent = '';
  } catch (error) {
    byId('problem').textContent = error.message;
  }
};

/** Redraws a list only when it changed, so that a code being copied stays selected. */
function draw(id, items, toElement) {
  const list = byId(id);
  if (list.drawn === JSON.stringify(items)) return;
  list.drawn = JSON.stringify(items);
  list.replaceChildren(...items.map(toElement));
}

function plateRow({ plate, state }) {
  const button = (label, method, body) => {
    const onclick = acting(() => call(method, `/gate/${byId('site').value}/${plate}`, body));
    return element('button', { onclick }, label);
  };
  return element(
    'li',
    { className: 'row' },
    element('div', {}, ...captioned(plate, state)),
    ...Object.entries(ANSWERS).map(([answer, label]) => button(label, 'PUT', { answer })),
    button('Forget', 'DELETE'),
  );
}

async function refresh() {
  const [state, inbox] = await Promise.all([call('GET', '/state'), call('GET', '/inbox')]);
  const site = state.sites.find(({ id }) => id === byId('site').value) ?? state.sites[0];

  byId('app').href = state.appUrl;
  byId('now').textContent = `The server's time is ${new Date(state.now).toLocaleString()}.`;
  if (document.activeElement !== byId('answer')) byId('answer').value = state.answer;
  draw('logins', state.logins, ({ email, about }) => element('li', {}, ...captioned(email, about)));
  draw('inbox', inbox.items.slice(0, 50), ({ to, subject, text }) =>
    element('li', {}, ...captioned(subject, `To ${to}\n${text}`)),
  );
  draw('site', state.sites, ({ id, name }) =>
    element('option', { value: id, selected: id === site.id }, name),
  );
  if (!site) return;

  byId('connected').checked = site.connected;
  const wanted = byId('filter').value.toUpperCase().replace(/\W/g, '');
  const { items } = await call('GET', `/gate/${site.id}`);
  draw('plates', items.filter(({ plate }) => plate.includes(wanted)).reverse(), plateRow);
}

async function moveClock(time) {
  await call('PUT', '/clock', { now: new Date(time) });
  await call('POST', '/jobs');
}

for (const button of document.querySelectorAll('[data-hours]')) {
  button.onclick = acting(async () => {
    const { now } = await call('GET', '/state');
    await moveClock(Date.parse(now) + button.dataset.hours * HOUR_MS);
  });
}
byId('real-time').onclick = acting(() => moveClock(Date.now()));
byId('clock').onsubmit = acting((form) => moveClock(form.now.value));
byId('jobs').onclick = acting(() => call('POST', '/jobs'));
byId('answer').onchange = acting(({ value }) => call('PUT', '/gate', { answer: value }));
byId('site').onchange = refresh;
byId('filter').oninput = refresh;
byId('connected').onchange = acting(({ checked }) =>
  call('PUT', `/gate/${byId('site').value}`, { connected: checked }),
);
byId('type-in').onsubmit = acting(({ plate }) =>
  call('POST', `/gate/${byId('site').value}`, { plate: plate.value }),
);
byId('purchase').onsubmit = acting(async ({ paymentId, receipt }) => {
  const bought = await call('POST', '/store/purchases', { paymentId: paymentId.value.trim() });
  receipt.value = JSON.stringify(bought);
});

refresh();
setInterval(refresh, 2000);
