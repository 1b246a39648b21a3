import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CsvError } from '@/csv/CsvError';
import { proposeFields } from '@/csv/proposeFields';
import { checkFileSize, readTable } from '@/csv/readTable';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/services/ServicesContext';
import { fetchAreaNames } from '@/store/imports/importThunks';
import { loadMapping } from '@/store/imports/savedMappings';

/**
 * @typedef {object} Choices What the user can change before the import.
 * @property {(string | null)[]} fields
 * @property {Object<number, string>} formats Formats that override the detected ones.
 * @property {Object<string, string | boolean | null>} targets Changed targets by assignment key.
 * @property {boolean} hasReceiptPrefix
 *
 * @typedef {object} ImportFile
 * @property {string} name
 * @property {'traffic' | 'pos'} kind
 * @property {object} store The selected store.
 * @property {object[]} stores
 * @property {string[]} areaNames The areas of `store`.
 * @property {import('@/csv/readTable').Table} table
 * @property {(string | null)[]} proposedFields
 * @property {import('@/store/imports/savedMappings').SavedMapping} [savedMapping]
 * @property {Choices} initialChoices
 */

/** Picks and reads a CSV file, and passes an `ImportFile` to `onLoad`. */
export function useFilePicker({ stores, store, kind, onLoad }) {
  const dispatch = useDispatch();
  const { documents } = useServices();
  const [refusal, setRefusal] = useState(null);

  async function loadFile(pickedDocument) {
    checkFileSize(pickedDocument.size);
    const bytes = await documents.readDocument(pickedDocument).catch(() => {
      throw new CsvError('unreadableFile');
    });
    const table = await readTable(bytes);
    const areaNames = await dispatch(fetchAreaNames(store.id));
    const proposedFields = await proposeFields(table, kind, areaNames);
    const savedMapping = await loadMapping({ store, kind, table });
    return {
      name: pickedDocument.name,
      kind,
      store,
      stores,
      areaNames,
      table,
      proposedFields,
      savedMapping,
      initialChoices: {
        fields: savedMapping?.fields ?? proposedFields,
        formats: {},
        targets: {},
        hasReceiptPrefix: savedMapping?.hasReceiptPrefix ?? false,
      },
    };
  }

  const action = useAction(async () => {
    const pickedDocument = await documents.pickDocument('csv');
    if (!pickedDocument) {
      return;
    }
    setRefusal(null);
    try {
      onLoad(await loadFile(pickedDocument));
    } catch (error) {
      if (!(error instanceof CsvError)) {
        throw error;
      }
      setRefusal({ fileName: pickedDocument.name, error });
    }
  });

  return { pickFile: action.run, isReading: action.isRunning, refusal };
}
