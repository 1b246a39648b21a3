import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CsvError } from '@/csv/CsvError';
import { detectKind } from '@/csv/detectKind';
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

/**
 * Picks and reads a CSV file, and passes an `ImportFile` to `onLoad`. A file whose headers
 * contradict `kind` is returned as `kindConflict` instead, prepared once as each kind.
 */
export function useFilePicker({ stores, store, kind, onLoad }) {
  const dispatch = useDispatch();
  const { documents } = useServices();
  const [refusal, setRefusal] = useState(null);
  const [kindConflict, setKindConflict] = useState(null);

  async function readDocumentTable(pickedDocument) {
    checkFileSize(pickedDocument.size);
    const bytes = await documents.readDocument(pickedDocument).catch(() => {
      throw new CsvError('unreadableFile');
    });
    return readTable(bytes);
  }

  async function prepareFile(name, table, fileKind) {
    const areaNames = await dispatch(fetchAreaNames(store.id));
    const proposedFields = await proposeFields(table, fileKind, areaNames);
    const savedMapping = await loadMapping({ store, kind: fileKind, table });
    return {
      name,
      kind: fileKind,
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

  async function loadFile(pickedDocument) {
    const table = await readDocumentTable(pickedDocument);
    const file = await prepareFile(pickedDocument.name, table, kind);
    const detectedKind = detectKind(table.headers) ?? kind;
    // A saved mapping shows that such a file was imported as `kind` before.
    if (detectedKind === kind || file.savedMapping) {
      onLoad(file);
    } else {
      const detectedFile = await prepareFile(file.name, table, detectedKind);
      setKindConflict({ file, detectedFile });
    }
  }

  const action = useAction(async () => {
    const pickedDocument = await documents.pickDocument('csv');
    if (!pickedDocument) {
      return;
    }
    setRefusal(null);
    try {
      await loadFile(pickedDocument);
    } catch (error) {
      if (!(error instanceof CsvError)) {
        throw error;
      }
      setRefusal({ fileName: pickedDocument.name, error });
    }
  });

  return {
    pickFile: action.run,
    isReading: action.isRunning,
    refusal,
    kindConflict,
  };
}
