import Papa from 'papaparse';
import { mapInSlices } from './timeSlicing';

// Excel needs the byte-order mark to read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Text that a spreadsheet would evaluate. A signed number is left as it is.
const FORMULA = /^(?![-+][\d.,]+$)[-+=@\t\r]/;
// These regions separate lists with semicolons although their decimal mark is a point.
const SEMICOLON_REGION = /-(CH|LI)\b/;

/** Returns the `{delimiter, decimalMark}` that a spreadsheet expects in `locale`. */
export function getCsvDialect(locale) {
  const hasDecimalComma = new Intl.NumberFormat(locale)
    .format(1.5)
    .includes(',');
  return {
    delimiter: hasDecimalComma || SEMICOLON_REGION.test(locale) ? ';' : ',',
    decimalMark: hasDecimalComma ? ',' : '.',
  };
}

/** Returns the text of a CSV file for spreadsheets. `rows` are arrays of strings, numbers and nulls. */
export async function formatCsv(rows, { delimiter, decimalMark }) {
  const formatCell = cell =>
    typeof cell === 'number' ? String(cell).replace('.', decimalMark) : cell;
  const lines = await mapInSlices(rows, cells =>
    Papa.unparse([cells.map(formatCell)], {
      delimiter,
      escapeFormulae: FORMULA,
    }),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
