import { notifyMembers } from '../notifications/notify.js';
import { deleteSpentGateNotices } from '../notifications/queries.js';
import { listHolders } from './queries.js';

// Each function here takes what a visit changed, as `{ before, after }`.

const adminNotice = (associationId, params, mail) => ({
  associationId,
  to: ['admins'],
  kind: 'gate',
  refId: associationId,
  params,
  mail,
});

/** What a plate's or a pass's holder hears of its label. A guest's plate that works is no news. */
function holderNotices(associationId, { entity, id, membershipId, number }, label) {
  const mail = label === 'not_recognised';
  const notice = { associationId, to: [membershipId], refId: id, mail };
  if (entity === 'plate') {
    return [{ ...notice, kind: 'plate_state', params: { context: label, number } }];
  }
  return mail ? [{ ...notice, kind: 'pass', params: { context: 'gate', number } }] : [];
}

async function reportLabels(tx, associationId, changes) {
  const relabelled = changes.filter(
    ({ before, after }) => after.gateState && after.gateState !== before.gateState,
  );
  if (relabelled.length === 0) return;

  const byNumber = new Map(relabelled.map((change) => [change.after.number, change]));
  const holders = await listHolders(tx, associationId, [...byNumber.keys()]);
  const notices = holders.flatMap((holder) => {
    const { before, after } = byNumber.get(holder.number);
    const isNews = after.toldState !== before.toldState;
    return isNews ? holderNotices(associationId, holder, after.toldState) : [];
  });
  if (notices.length > 0) await notifyMembers(tx, notices);

  for (const entity of ['plate', 'pass']) {
    const changed = holders.filter((holder) => holder.entity === entity);
    if (changed.length === 0) continue;
    const to = ['admins', ...new Set(changed.map(({ membershipId }) => membershipId))];
    tx.announce({ associationId, entity, id: changed.length === 1 ? changed[0].id : null, to });
  }
}

const isLeftBehind = ({ before, after }) =>
  before.gateState && !after.wanted && after.answer === 'present';

const FOREIGN_NEWS = { still_held: (change) => isLeftBehind(change) && !change.after.owned };

const MANUAL_NEWS = {
  ...FOREIGN_NEWS,
  to_add: ({ before, after }) => after.answer === 'pending' && before.answer !== 'pending',
  to_remove: (change) => isLeftBehind(change) && change.after.owned,
};

/** One notice for each kind of thing that the admins have to see to, however many plates. */
async function reportToAdmins(tx, { associationId, manual, wokenBy }, changes) {
  const notices = Object.entries(manual ? MANUAL_NEWS : FOREIGN_NEWS).flatMap(([news, applies]) => {
    const [first, ...others] = changes.filter(applies);
    if (!first) return [];
    const params = others.length
      ? { context: `${news}_several`, count: others.length + 1 }
      : { context: news, number: first.after.number };
    return adminNotice(associationId, params, news === 'to_add');
  });
  // An admin needs no word of work that they made themselves, but cannot know of a foreign entry.
  const actorId = manual ? wokenBy : null;
  if (notices.length > 0) await notifyMembers({ ...tx, actorId }, notices);
}

/** A notice names a plate only while the admins may have to see to it. */
async function withdrawFromAdmins(tx, associationId, changes) {
  const hasAnyLeft = changes.some(({ after }) => !after.wanted && !after.answer);
  if (hasAnyLeft && (await deleteSpentGateNotices(tx, associationId))) {
    tx.announce({ associationId, entity: 'notification', to: ['admins'] });
  }
}

export async function reportPlates(tx, site, changes) {
  const { associationId } = site;
  await reportLabels(tx, associationId, changes);
  await reportToAdmins(tx, site, changes);
  await withdrawFromAdmins(tx, associationId, changes);
  tx.announce({ associationId, entity: 'gate', to: ['admins'] });
}

export async function reportSite(tx, { before, after }) {
  const { associationId } = after;
  if (after.silenceTold && !before.silenceTold) {
    const params = { context: 'silent', since: after.silentSince };
    await notifyMembers(tx, adminNotice(associationId, params, true));
  }
  if (after.manual !== before.manual) {
    tx.announce({ associationId, entity: 'association', id: associationId, to: ['approved'] });
  }
  if (after.manual !== before.manual || after.silentSince !== before.silentSince) {
    tx.announce({ associationId, entity: 'gate', to: ['admins'] });
  }
}
