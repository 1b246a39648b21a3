import escapeRegExp from 'lodash/escapeRegExp';
import Papa from 'papaparse';
import { CsvError } from './CsvError';
import { findMode } from './statistics';
import { yieldToEventLoop } from './timeSlicing';

// The comma is last so that it loses a tie against a separator with decimal commas.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LINE_COUNT = 50;
const CHUNK_LENGTH = 32 * 1024;
const MAX_ROW_LENGTH = 4 * CHUNK_LENGTH;

/**
 * @typedef {object} CsvRecord
 * @property {number} rowNumber The 1-based number that a spreadsheet shows.
 * @property {string[]} cells Trimmed cell text.
 */

/** Papa Parse guesses line by line, because title rows mislead its guess for a whole file. */
function guessDelimiter(text) {
  const guesses = text
    .slice(0, CHUNK_LENGTH)
    .split(/[\r\n]+/, SAMPLE_LINE_COUNT)
    .map(line => Papa.parse(line, { delimitersToGuess: DELIMITERS }))
    .filter(({ errors }) => !errors.some(error => error.type === 'Delimiter'));
  return findMode(guesses.map(guess => guess.meta.delimiter)) ?? ',';
}

/** Returns the index of a row whose unbalanced quote has merged the following lines, or -1. */
function findUnclosedQuote({ data, errors }) {
  const error = errors.find(
    ({ type, row }) =>
      type === 'Quotes' && data[row]?.some(cell => cell.includes('\n')),
  );
  return error?.row ?? -1;
}

/** Calls `onChunk` with each chunk's result, in a task of its own, until it returns false. */
function parseChunks(text, delimiter, onChunk) {
  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result, parser) => {
        if (onChunk(result)) {
          parser.pause();
          yieldToEventLoop().then(parser.resume).catch(reject);
        } else {
          parser.abort();
        }
      },
      complete: resolve,
    });
  });
}

async function collectRecords(text, delimiter, maxRecordCount) {
  const records = [];
  let rowCount = 0;
  let pendingLength = 0;
  await parseChunks(text, delimiter, result => {
    pendingLength = result.data.length > 0 ? 0 : pendingLength + CHUNK_LENGTH;
    if (pendingLength > MAX_ROW_LENGTH) {
      throw new CsvError('rowTooLong', { rowNumber: rowCount + 1 });
    }
    const quoteRowIndex = findUnclosedQuote(result);
    if (quoteRowIndex >= 0) {
      throw new CsvError('unclosedQuote', {
        rowNumber: rowCount + quoteRowIndex + 1,
      });
    }
    result.data.forEach(row => {
      rowCount += 1;
      const cells = row.map(cell => cell.trim());
      if (cells.some(Boolean)) {
        records.push({ rowNumber: rowCount, cells });
      }
    });
    return records.length <= maxRecordCount;
  });
  return records;
}

/**
 * Splits `text` into its non-empty records. Stops early once there are more than `maxRecordCount`.
 * @returns {Promise<{delimiter: string, records: CsvRecord[]}>}
 */
export async function parseRecords(text, maxRecordCount) {
  await yieldToEventLoop();
  const delimiter = guessDelimiter(text);
  await yieldToEventLoop();
  // Papa Parse supports one kind of line end per file, and no space before an opening quote.
  const normalizedText = text
    .replace(/\r\n?/g, '\n')
    .replace(new RegExp(`${escapeRegExp(delimiter)} "`, 'g'), `${delimiter}"`);
  await yieldToEventLoop();
  const records = await collectRecords(
    normalizedText,
    delimiter,
    maxRecordCount,
  );
  return { delimiter, records };
}
