import { randomUUID } from 'node:crypto';
import { signInCodeIn } from '../../../../dev/server/stand-ins/inbox.js';
import { bodyOf, createCaller } from './client.js';

export const TEILOR = {
  name: 'Teilor Residence',
  complexAddress: 'Strada Teilor 12, Iași',
  unitCount: 120,
  billingMode: 'individual',
  pricePerMonthRon: 50,
  iban: 'RO49AAAA1B31007593840000',
  contactPhone: '+40232987654',
};

/** Makes people through the API at `url`. Each is a caller with `id`, `email` and `token`. */
export function createPeople(url, inbox) {
  const anonymous = createCaller(url);
  let flats = 100;

  async function signIn({ email = `${randomUUID()}@example.ro`, ...profile } = {}) {
    await bodyOf(anonymous.post('/auth/code', { email }));
    const code = signInCodeIn((await inbox.messagesTo(email))[0]);
    const { token } = await bodyOf(anonymous.post('/auth/verify', { email, code }));
    const caller = createCaller(url, token);
    const user = await bodyOf(
      caller.patch('/me', { name: 'Ana Pop', phone: '+40740123456', ...profile }),
    );
    return { ...user, ...caller, token };
  }

  /** The admin of a new association, with `associationId`, `membershipId` and `inviteCode`. */
  async function newAdmin({ association, user, ...profile } = {}) {
    const admin = user ?? (await signIn({ name: 'Ioana Marin', ...profile }));
    const { id } = await bodyOf(admin.post('/associations', { ...TEILOR, ...association }));
    const { code } = await admin.read(`/associations/${id}/invite-code`);
    const { items } = await admin.read('/me/memberships');
    return { ...admin, associationId: id, membershipId: items[0].id, inviteCode: code };
  }

  /** A pending member of the admin's association, with `associationId` and `membershipId`. */
  async function newPending(admin, { unitLabel = `Ap. ${++flats}`, user, ...profile } = {}) {
    const member = user ?? (await signIn(profile));
    const { id } = await bodyOf(member.post('/memberships', { code: admin.inviteCode, unitLabel }));
    return { ...member, associationId: admin.associationId, membershipId: id };
  }

  async function newResident(admin, options) {
    const member = await newPending(admin, options);
    await bodyOf(admin.patch(`/memberships/${member.membershipId}`, { status: 'approved' }));
    return member;
  }

  return { anonymous, signIn, newAdmin, newPending, newResident };
}
