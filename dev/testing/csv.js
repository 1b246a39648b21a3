import { readCsvRows } from '../../scripts/readCsvRows';

export function encodeLines(lines) {
  return Uint8Array.from(Buffer.from(`${lines.join('\n')}\n`));
}

/** Reads a file of `lines` with the proposed mapping. */
export function readLines(kind, lines, areaNames) {
  return readCsvRows(encodeLines(lines), kind, areaNames);
}
