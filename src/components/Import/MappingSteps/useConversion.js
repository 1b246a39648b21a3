import { useEffect, useState } from 'react';
import { proposeAssignments, restoreAssignments } from '@/csv/assignments';
import { convertRows } from '@/csv/convertRows';
import { CsvError } from '@/csv/CsvError';
import {
  detectFormats,
  getDetectedFormats,
  pickApplicableFormats,
} from '@/csv/detectFormats';
import { findQuestion } from '@/csv/findQuestion';

async function convertFile(file, fields, chosenFormats) {
  const { table, kind, store, stores, areaNames, savedMapping } = file;
  const detections = await detectFormats(table, fields);
  // Another store's exports may use another locale.
  const savedFormats =
    savedMapping?.storeId === store.id ? savedMapping.formats : {};
  const formats = {
    ...pickApplicableFormats(savedFormats, detections),
    ...getDetectedFormats(detections),
    ...chosenFormats,
  };
  const question = findQuestion({ kind, fields, formats }, detections);
  if (question) {
    return { detections, formats, question };
  }
  const rows = await convertRows(table, { kind, fields, formats });
  const context = { stores, areaNames, selectedStoreId: store.id };
  const proposals = await proposeAssignments(table, fields, rows, context);
  const assignments = await restoreAssignments(
    proposals,
    savedMapping?.assignments ?? [],
    context,
  );
  return { detections, formats, rows, assignments };
}

/**
 * Converts `file` whenever the chosen fields or formats change. The result has `rows` and
 * `assignments`, or an open `question`, or a `refusal`. While `isPending`, it is the previous one.
 */
export function useConversion(file, { fields, formats }) {
  const [state, setState] = useState({});

  useEffect(() => {
    let isCurrent = true;
    convertFile(file, fields, formats)
      .catch(error => ({ refusal: error }))
      .then(result => isCurrent && setState({ fields, formats, result }));
    return () => {
      isCurrent = false;
    };
  }, [fields, file, formats]);

  const refusal = state.result?.refusal;
  if (refusal && !(refusal instanceof CsvError)) {
    throw refusal;
  }
  return {
    detections: [],
    formats: {},
    ...state.result,
    isPending: state.fields !== fields || state.formats !== formats,
  };
}
