import { EntityDecoder } from '@nodable/entities';
import { XMLParser } from 'fast-xml-parser';
import { checkedBani } from './amounts.js';
import { readDate } from './dates.js';
import { requireAtMost, unlessDamaged, unreadable } from './problems.js';

const MAX_TAGS = 600_000;

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: (name) => name !== 'Ccy',
  parseTagValue: false,
  entityDecoder: new EntityDecoder({ numericAllowed: true }),
});

const listOf = (node) => [node ?? []].flat();

/** All the text in and under an element. */
const textOf = (node = '') =>
  typeof node === 'object' ? Object.values(node).map(textOf).join(' ') : node;

const moneyOf = (amount) => ({
  bani: checkedBani(Number(textOf(amount?.['#text'] ?? amount) || NaN)),
  currency: amount['@_Ccy'],
});

const ownAmountOf = (transfer) => transfer.Amt ?? transfer.AmtDtls?.TxAmt?.Amt;

/** An entry that books several transfers at once is split, if their amounts add up to it. */
function partsOf(entry) {
  const transfers = listOf(entry.NtryDtls).flatMap((details) => listOf(details.TxDtls));
  const whole = { ...moneyOf(entry.Amt), transfers };
  if (transfers.length < 2 || !transfers.every(ownAmountOf)) return [whole];

  const parts = transfers.map((each) => ({ ...moneyOf(ownAmountOf(each)), transfers: [each] }));
  return parts.reduce((sum, { bani }) => sum + bani, 0) === whole.bani ? parts : [whole];
}

function readEntry(entry) {
  const date = readDate(textOf(entry.BookgDt ?? entry.ValDt));
  if (!date || !['CRDT', 'DBIT'].includes(entry.CdtDbtInd)) throw unreadable('damaged');

  return partsOf(entry).map(({ bani, currency, transfers }) => ({
    layout: 'camt',
    date,
    bani: entry.CdtDbtInd === 'CRDT' ? bani : -bani,
    currency,
    payer: textOf(transfers.map(({ RltdPties }) => (RltdPties?.Dbtr?.Pty ?? RltdPties?.Dbtr)?.Nm)),
    text: textOf([transfers.map((each) => [each.RmtInf, each.AddtlTxInf]), entry.AddtlNtryInf]),
    otherText: textOf(transfers.map((each) => each.Refs)),
  }));
}

export async function readCamt(text) {
  if (/<!(DOCTYPE|ENTITY)/i.test(text)) throw unreadable('xml_entities');
  if (!text.includes('BkToCstmrStmt')) throw unreadable('unknown_format');
  if (!/<\/(\w+:)?Document>$/.test(text.trimEnd().slice(-40))) throw unreadable('damaged');
  requireAtMost(MAX_TAGS, '<', text);

  const { Document } = await unlessDamaged(() => parser.parse(text));
  return listOf(Document)
    .flatMap((document) => listOf(document.BkToCstmrStmt?.Stmt))
    .flatMap((statement) => listOf(statement.Ntry))
    .filter((entry) => !/PDNG|INFO|FUTR/.test(textOf(entry.Sts)))
    .flatMap(readEntry);
}
