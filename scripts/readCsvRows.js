import { proposeAssignments } from '../src/csv/assignments';
import { createBatches, toApiRow } from '../src/csv/batches';
import { convertRows } from '../src/csv/convertRows';
import { detectFormats, getDetectedFormats } from '../src/csv/detectFormats';
import { findQuestion } from '../src/csv/findQuestion';
import { proposeFields } from '../src/csv/proposeFields';
import { readTable } from '../src/csv/readTable';

const STORE_ID = 'store';

/**
 * Runs the Import screen's steps and accepts every proposal. No stores are known, so rows are not
 * split by store and keep their `store` value.
 * @returns {Promise<{table: object, rows?: object[], question?: object}>}
 */
export async function readCsvRows(bytes, kind, areaNames = []) {
  const table = await readTable(bytes);
  const fields = await proposeFields(table, kind, areaNames);
  const detections = await detectFormats(table, fields);
  const mapping = { kind, fields, formats: getDetectedFormats(detections) };
  const question = findQuestion(mapping, detections);
  if (question) {
    return { table, question };
  }

  const rows = await convertRows(table, mapping);
  const assignments = await proposeAssignments(table, fields, rows, {
    stores: [],
    areaNames,
  });
  const batches = await createBatches(
    rows,
    assignments.map(assignment =>
      assignment.field === 'store'
        ? { ...assignment, target: STORE_ID }
        : assignment,
    ),
    { kind, fields, selectedStoreId: STORE_ID },
  );
  return {
    table,
    rows: batches
      .flatMap(batch => batch.rows)
      .map(row => ({ ...toApiRow(row), store: row.store })),
  };
}
