import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { DATE_FORMATS, parseDate, splitDateTime } from './dates';
import { parseDuration } from './durations';
import { FIELDS } from './fields';
import { NUMBER_FORMATS, parseNumber } from './numbers';
import { hasExtraCells } from './readTable';
import { forEachInSlices } from './timeSlicing';

/**
 * @typedef {object} Detection
 * @property {number} columnIndex
 * @property {'date' | 'number'} category
 * @property {string[]} candidates The plausible formats. More than one needs the user's answer.
 * @property {boolean} hasEvidence Whether the column has a cell that only one format reads.
 * @property {{rowNumber: number, text: string}} [example] A cell that depends on the format.
 */

const NUMBER_SYNTAX = {
  category: 'number',
  formats: NUMBER_FORMATS,
  getText: cell => cell,
  parseText: parseNumber,
};
const SYNTAX_BY_TYPE = {
  date: {
    category: 'date',
    formats: DATE_FORMATS,
    getText: cell => splitDateTime(cell).dateText,
    parseText: parseDate,
  },
  count: NUMBER_SYNTAX,
  decimal: NUMBER_SYNTAX,
  duration: { ...NUMBER_SYNTAX, parseText: parseDuration },
};

/**
 * Groups a column's distinct texts by the formats that can read them. Texts that no format
 * reads, or that all read alike, are left out.
 */
async function groupByValidFormats(table, columnIndex, syntax) {
  const seenTexts = new Set();
  const groups = new Map();
  await forEachInSlices(table.records, ({ rowNumber, cells }) => {
    const text = syntax.getText(cells[columnIndex] ?? '');
    if (seenTexts.has(text) || hasExtraCells(table, cells)) {
      return;
    }
    seenTexts.add(text);
    const values = syntax.formats.map(format => syntax.parseText(text, format));
    if (values.every(value => value === values[0])) {
      return;
    }
    const formats = syntax.formats.filter((_, index) => values[index]);
    const isAmbiguous = uniq(values.filter(Boolean)).length > 1;
    const key = `${formats} ${isAmbiguous}`;
    if (!groups.has(key)) {
      groups.set(key, {
        formats,
        isAmbiguous,
        textCount: 0,
        example: { rowNumber, text },
      });
    }
    groups.get(key).textCount += 1;
  });
  return [...groups.values()];
}

async function detectColumnFormat(table, columnIndex, syntax) {
  const groups = await groupByValidFormats(table, columnIndex, syntax);
  const getGroups = format =>
    groups.filter(group => group.formats.includes(format));
  const countTexts = format => sumBy(getGroups(format), 'textCount');
  const bestFormat = maxBy(syntax.formats, countTexts);

  // A format competes if it gives some cell another value, and the column does not refute it:
  // it reads as many cells as the best format, or a cell that the best format cannot read.
  const isCompeting = format => {
    const [shared, exclusive] = partition(getGroups(format), group =>
      group.formats.includes(bestFormat),
    );
    return (
      shared.some(group => group.isAmbiguous) &&
      (exclusive.length > 0 || countTexts(format) === countTexts(bestFormat))
    );
  };
  return {
    columnIndex,
    category: syntax.category,
    candidates: syntax.formats.filter(
      format => format === bestFormat || isCompeting(format),
    ),
    hasEvidence: groups.some(group => group.formats.length === 1),
    example: (groups.find(group => group.isAmbiguous) ?? groups[0])?.example,
  };
}

/** Resolves a column that has only numbers such as "1.200" from the rest of the file. */
function inferNumberFormats(detection, detections, fields, delimiter) {
  const otherFormats = uniq(
    detections
      .filter(other => other.category === 'number' && other.hasEvidence)
      .flatMap(other => other.candidates),
  );
  if (otherFormats.length === 1) {
    return otherFormats;
  }
  // A count has no fraction, but a comma-separated file is unlikely to group with points.
  const { text } = detection.example;
  const isCount = FIELDS[fields[detection.columnIndex]].type === 'count';
  if (isCount && !(delimiter === ',' && text.includes('.'))) {
    const integerFormats = NUMBER_FORMATS.filter(
      format => !parseNumber(text, format).includes('.'),
    );
    return integerFormats.length === 1 ? integerFormats : NUMBER_FORMATS;
  }
  return NUMBER_FORMATS;
}

/**
 * Detects the format of each mapped date or number column from all of its cells.
 * @returns {Promise<Detection[]>}
 */
export async function detectFormats(table, fields) {
  const detections = [];
  for (const [columnIndex, field] of fields.entries()) {
    const syntax = SYNTAX_BY_TYPE[FIELDS[field]?.type];
    if (syntax) {
      detections.push(await detectColumnFormat(table, columnIndex, syntax));
    }
  }
  return detections.map(detection =>
    detection.category === 'number' &&
    detection.candidates.length > 1 &&
    !detection.hasEvidence
      ? {
          ...detection,
          candidates: inferNumberFormats(
            detection,
            detections,
            fields,
            table.delimiter,
          ),
        }
      : detection,
  );
}

/** @returns {Object<number, string>} The format of each unambiguous column, by column index. */
export function getDetectedFormats(detections) {
  return Object.fromEntries(
    detections
      .filter(({ candidates }) => candidates.length === 1)
      .map(({ columnIndex, candidates }) => [columnIndex, candidates[0]]),
  );
}

/** Returns the `formats` that a cell or the user's answer established, rather than a default. */
export function pickEstablishedFormats(formats, detections) {
  const established = detections.filter(
    ({ hasEvidence, candidates }) => hasEvidence || candidates.length > 1,
  );
  return pick(
    formats,
    established.map(({ columnIndex }) => columnIndex),
  );
}

/** Returns the `formats` that answer a question about a column without evidence of its own. */
export function pickApplicableFormats(formats, detections) {
  const applicable = detections.filter(
    ({ columnIndex, hasEvidence, candidates }) =>
      !hasEvidence && candidates.includes(formats[columnIndex]),
  );
  return pick(
    formats,
    applicable.map(({ columnIndex }) => columnIndex),
  );
}
