import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { findHeader, missingColumn } from './columns.js';
import { unlessDamaged, unreadable } from './problems.js';
import { readTable } from './table.js';

const MAX_UNPACKED_BYTES = 16 * 2 ** 20;
const MAX_CELLS = 2_000_000;
// Deflate packs about a thousand to one at best, so one step unpacks to 2 MiB at most.
const STEP_BYTES = 2048;
// A row's or a cell's attribute `r`, as against the namespace of that name.
const ADDRESS = /\br\s*=\s*["'](?!http)([A-Z]*)([^"']*)/g;

/** The workbook's XML parts. The sizes that a zip declares may be false, so bytes are counted. */
function unpack(bytes) {
  const parts = new Map();
  let room = MAX_UNPACKED_BYTES;
  const archive = new Unzip((part) => {
    if (!/^xl\/.*\.(xml|rels)$/.test(part.name)) return;
    const chunks = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      room -= chunk.length;
      if (room < 0) throw unreadable('too_big');
      chunks.push(chunk);
      if (isLast) parts.set(part.name, Buffer.concat(chunks));
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let from = 0; from < bytes.length; from += STEP_BYTES) {
    archive.push(bytes.subarray(from, from + STEP_BYTES), from + STEP_BYTES >= bytes.length);
  }
  return parts;
}

const columnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many cells a sheet spans. The library fills every gap up to the farthest address. */
function extentOf(xml) {
  let [rows, columns] = [0, 10];
  for (const [, letters, row] of xml.toString().matchAll(ADDRESS)) {
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

const toCell = (value) => {
  if (value instanceof Date) return value.toISOString();
  return typeof value === 'number' ? value : String(value ?? '');
};

async function readSheets(bytes) {
  const parts = unpack(bytes);
  if (!parts.has('xl/workbook.xml')) throw unreadable(parts.size ? 'damaged' : 'unknown_format');

  const cells = [...parts.values()]
    .filter((xml) => xml.includes('sheetData'))
    .reduce((sum, xml) => sum + extentOf(xml), 0);
  if (Number.isNaN(cells)) throw unreadable('damaged');
  if (cells > MAX_CELLS) throw unreadable('too_big');

  // Packed again, so that the library sees nothing but what was measured.
  const measured = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
  return (await readExcelFile(measured)).map(({ data }) => data.map((row) => row.map(toCell)));
}

/** The transactions on every sheet that holds some. One copied to a later sheet counts once. */
export async function readXlsx(bytes, today) {
  const sheets = await unlessDamaged(() => readSheets(bytes));
  const tables = sheets.filter((rows) => findHeader(rows).isComplete);
  if (tables.length === 0) {
    throw missingColumn([...sheets, []].map(findHeader).sort((a, b) => b.score - a.score)[0]);
  }

  const described = tables.filter((rows) => findHeader(rows).columns.details.length > 0);
  const earlier = new Set();
  const identityOf = ({ date, bani, payer, text }) => [date, bani, payer, text].join();
  return (described.length > 0 ? described : tables).flatMap((rows) => {
    const fresh = readTable(rows, today).filter((each) => !earlier.has(identityOf(each)));
    for (const each of fresh) earlier.add(identityOf(each));
    return fresh;
  });
}
