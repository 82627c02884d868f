import { TEST_LOGINS } from '../../dev/server/test-logins.js';

export const DEMO_SETTINGS = { DEMO: 'on', RATE_LIMIT_PER_MINUTE: '100000' };

const PROFILE_AS_IT_IS = { name: undefined, phone: undefined, locale: 'en' };

async function logIn(api, role) {
  const user = await api.signIn({ email: TEST_LOGINS[role].email, ...PROFILE_AS_IT_IS });
  const { items } = await user.read('/me/memberships');
  const own = items.find((membership) => membership.role === 'admin') ?? items[0];
  return { ...user, view: own.role, membershipId: own.id, associationId: own.association.id };
}

/** The `people` who play the list's roles, and the `things` that its paths name, in the demo data. */
export async function demoCast(api) {
  const people = {
    visitor: null,
    nameless: await api.signIn({ email: 'new@example.com', ...PROFILE_AS_IT_IS }),
    newcomer: await api.signIn({ name: 'Radu Matei' }),
  };
  for (const role of Object.keys(TEST_LOGINS)) people[role] = await logIn(api, role);

  const { admin, resident } = people;
  const association = `/associations/${admin.associationId}`;
  const firstOf = async (person, path, status) =>
    (await person.read(path)).items.find((item) => item.status === status).id;

  const things = {
    member: resident.membershipId,
    applicant: await api.db.value(
      "select membership_id from documents where status = 'pending' order by created_at desc limit 1",
    ),
    pass: await firstOf(resident, `${association}/passes`, 'active'),
    ticket: await firstOf(resident, `${association}/tickets`, 'in_progress'),
    ownPayment: await firstOf(
      resident,
      `/memberships/${resident.membershipId}/payments`,
      'succeeded',
    ),
    transfer: await firstOf(admin, `${association}/payments?status=pending`, 'pending'),
    inviteCode: (await admin.read(`${association}/invite-code`)).code,
    statement: await api.anonymous.read('/dev/statement.csv'),
  };
  const email = await api.db.value(
    `select u.email from payments p
     join memberships m on m.id = p.membership_id join users u on u.id = m.user_id where p.id = $1`,
    [things.transfer],
  );
  people.payer = await api.signIn({ email, ...PROFILE_AS_IT_IS });
  return { people, things };
}

/** An association on its first day. */
export async function emptyCast(api) {
  const association = { iban: undefined, contactPhone: undefined };
  const admin = await api.newAdmin({ association });
  return { people: { admin, resident: await api.newResident(admin) }, things: {} };
}
