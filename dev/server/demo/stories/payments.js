const DAYS_IN_MONTH = 30.4;

/** Steps that pay for `member`, or for all flats if there is none. */
function cashierOf({ stores }, complex, member) {
  const admin = complex.admin.actor;
  const order = (payer, fields) =>
    payer.post('/payments', {
      associationId: complex.id,
      membershipId: member?.id ?? null,
      ...fields,
    });

  const start = (months, method = 'transfer') => order(member.actor, { months, method });

  async function pay(months, method) {
    if (!member || method === 'cash') return order(admin, { months, method, received: true });
    const { id } = await start(months, method);
    return method === 'transfer'
      ? admin.post(`/payments/${id}/confirm`)
      : member.actor.post(`/payments/${id}/store-receipt`, stores.purchase(id));
  }

  return { start, pay };
}

export function planPayments(stage, teilor, salcami) {
  const { chance, daysAgo } = stage;
  const cashier = (member) => cashierOf(stage, teilor, member);

  const drivers = teilor.neighbours.filter(({ plates }) => plates.length > 0);
  const lapsed = drivers.filter(({ joined }) => joined > 340).filter(() => chance.odds(0.12));
  for (const member of [teilor.admin, teilor.dual, ...drivers]) {
    const lapses = lapsed.includes(member);
    const months = lapses ? chance.pick([6, 10, 11]) : chance.pick([3, 4, 5, 6, 6, 12, 12, 12]);
    const method = chance.pick(['transfer', 'transfer', 'transfer', 'card', 'wallet', 'cash']);
    const onDay = stage.oneOfCrowd();
    for (let day = member.joined - 1; day >= 1; day -= Math.floor(months * DAYS_IN_MONTH) - 4) {
      onDay(day, () => cashier(member).pay(months, method));
      if (lapses) break;
    }
  }

  daysAgo(teilor.withoutAccount.joined, () => cashier(teilor.withoutAccount).pay(12, 'cash'));

  // The first of these transfers never arrives, and so times out. The others are still pending.
  [26, 6, 3, 2, 1].forEach((day, index) =>
    daysAgo(day, () => cashier(lapsed[index]).start(index + 2)),
  );

  daysAgo(11, async () => {
    const { id } = await cashier(drivers.find(({ joined }) => joined > 11)).pay(3, 'cash');
    await teilor.admin.actor.post(`/payments/${id}/reverse`, {
      reason: 'Trecută la alt apartament.',
    });
  });

  // The resident's subscription ends within the week, so there is a reminder and a reason to pay.
  for (const [day, method] of [
    [360, 'transfer'],
    [270, 'card'],
    [180, 'transfer'],
    [90, 'card'],
  ]) {
    daysAgo(day, () => cashier(teilor.resident).pay(3, method));
  }

  for (const day of [125, 96, 66, 35, 5]) {
    daysAgo(day, () => cashierOf(stage, salcami).pay(1, 'transfer'));
  }
}
