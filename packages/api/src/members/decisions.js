import { saveDecision } from '../documents/queries.js';
import { Refusal } from '../lib/refusal.js';
import { approveMember, reportChange } from './changes.js';

/** Approving a proof approves its membership. Rejecting it leaves the membership as it is. */
export async function decideDocument(tx, member, id, decision) {
  const { status } = decision;
  const reason = status === 'rejected' ? decision.reason : null;
  if (!(await saveDecision(tx, id, { status, reason }))) throw new Refusal('already_decided');

  const letsMemberIn = status === 'approved' && member.status === 'pending';
  const params = { context: status, reason };
  await reportChange(tx, member, {
    action: `proof_${status}`,
    details: { reason },
    notice: !letsMemberIn && { kind: 'doc_decided', refId: id, params, mail: true },
  });
  if (letsMemberIn) await approveMember(tx, member, id);

  const { associationId } = member;
  tx.announce({ associationId, entity: 'document', id, to: ['admins', member.id] });
}
