import { sendExpiryNotices } from './expiry.js';
import { markReminded, markTimedOut } from './ledger.js';
import { finishPurchases } from './receipts.js';
import { askAdminsToConfirm, reportFailures } from './reports.js';

async function cancelOverduePayments(tx) {
  const overdue = await markTimedOut(tx);
  await reportFailures(tx, overdue, 'timed_out');
  return overdue.length;
}

async function remindOfTransfers(tx) {
  const waiting = await markReminded(tx);
  await askAdminsToConfirm(tx, waiting, { context: 'reminder' });
  return waiting.length;
}

const eachMinute = (name, sweep) => ({
  name,
  schedule: '* * * * *',
  run: ({ db, clock }) => db.transaction({ now: clock.now() }, sweep),
});

export const jobs = [
  eachMinute('cancel overdue payments', cancelOverduePayments),
  eachMinute('remind admins of transfers', remindOfTransfers),
  eachMinute('send expiry notices', sendExpiryNotices),
  { name: 'finish purchases', schedule: '* * * * *', wakeOn: ['payment'], run: finishPurchases },
];
