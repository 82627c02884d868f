import { formOf } from '@ograda/api/test/support/client.js';
import { photographProof, printProof } from '../papers.js';

// Stories are planned before anything has happened, so the `id` of a complex or of a member is
// there only for the steps that come after it was made.

/** Plans an association's registration. Its creator is `admin`. */
export function planRegistration({ daysAgo }, { actor, on, details }) {
  const admin = { actor, joined: on, unitLabel: details.unitLabel };
  const complex = { ...details, admin };

  daysAgo(on, async () => {
    complex.id = (await actor.post('/associations', details)).id;
    complex.code = (await actor.get(`/associations/${complex.id}/invite-code`)).code;
    const { items } = await actor.get('/me/memberships');
    admin.id = items.find(({ association }) => association.id === complex.id).id;
  });
  return complex;
}

export function planJoining({ daysAgo }, complex, { actor, on, unitLabel }) {
  const member = { actor, joined: on, unitLabel };
  daysAgo(on, async () => {
    member.id = (await actor.post('/memberships', { code: complex.code, unitLabel })).id;
  });
  return member;
}

/** Plans a proof on the day of joining and, if there is a `decision`, the admin's answer. */
export function planProof({ daysAgo }, complex, member, { type, asPdf, decision }) {
  const { actor, unitLabel } = member;
  const facts = { type, unitLabel, name: actor.name, address: complex.complexAddress };
  const blurred = decision?.status === 'rejected';
  let proof;

  daysAgo(member.joined, async () => {
    const file = asPdf ? printProof(facts) : await photographProof(facts, { blurred });
    proof = await actor.post(`/memberships/${member.id}/documents`, formOf({ type, file }));
  });
  if (!decision) return;
  daysAgo(member.joined, () => complex.admin.actor.patch(`/documents/${proof.id}`, decision));
}

/** Plans someone's way from the poster to full access, with a `proof` or with papers in person. */
export function planMovingIn(stage, complex, { proof, plates, ...joining }) {
  const member = planJoining(stage, complex, joining);
  const decision = { status: 'approved' };
  const approveInPerson = () => complex.admin.actor.patch(`/memberships/${member.id}`, decision);

  if (proof) planProof(stage, complex, member, { ...proof, decision });
  else stage.daysAgo(member.joined, approveInPerson);
  for (const number of plates)
    stage.daysAgo(member.joined, addingPlate(stage, complex, member, number));

  return Object.assign(member, { plates });
}

/** The step that adds a plate, to which the gate gives `answer` if there is one. */
export const addingPlate =
  ({ gate }, complex, member, number, answer) =>
  () => {
    if (answer) gate.answerPlate(complex.id, number, answer);
    return member.actor.post(`/memberships/${member.id}/plates`, { number });
  };

/** The neighbours who had moved in before that many days ago. */
export const neighboursBy = (complex, day) =>
  complex.neighbours.filter(({ joined }) => joined > day);
