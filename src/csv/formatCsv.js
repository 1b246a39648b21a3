import Papa from 'papaparse';
import { mapInSlices } from './timeSlicing';

// Excel needs the byte-order mark to read UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
// Text that a spreadsheet would evaluate. A signed number is left as it is.
const FORMULA = /^(?![-+][\d.,]+$)[-+=@\t\r]/;

/** Returns the text of a CSV file for spreadsheets. `rows` are arrays of cells. */
export async function formatCsv(rows, delimiter = ',') {
  const lines = await mapInSlices(rows, cells =>
    Papa.unparse([cells], { delimiter, escapeFormulae: FORMULA }),
  );
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
