/** The people of the demo data whom it is worth signing in as. */
export const TEST_LOGINS = {
  admin: { email: 'admin@example.com', about: 'runs Teilor Residence, and lives there' },
  resident: { email: 'resident@example.com', about: 'has plates, guests, tickets and payments' },
  pending: { email: 'pending@example.com', about: 'has just joined, and has sent no proof yet' },
  dual: {
    email: 'dual@example.com',
    about: 'lives in one complex, and runs one billed collectively',
  },
};

/** Those of them that this database has. */
export async function findTestLogins(db) {
  const logins = Object.values(TEST_LOGINS);
  const emails = logins.map(({ email }) => email);
  const known = await db.column('select email from users where email = any($1)', [emails]);
  return logins.filter(({ email }) => known.includes(email));
}
