import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { decodeBase64 } from './decodeBase64';

function getPickerTypes(kind) {
  // Android's document providers label CSV files inconsistently.
  const extraCsvTypes =
    Platform.OS === 'android'
      ? [
          'application/csv',
          'application/vnd.ms-excel',
          'text/tab-separated-values',
        ]
      : [];
  return {
    csv: [types.csv, types.plainText, extraCsvTypes].flat(),
    image: [types.images],
    video: [types.video],
  }[kind];
}

/**
 * Opens the system picker for a `csv`, `image` or `video` document.
 * Returns `{uri, name, size, type}`, or null when the user cancels.
 */
export async function pickDocument(kind) {
  try {
    const [{ uri, name, size, type }] = await pick({
      type: getPickerTypes(kind),
    });
    return { uri, name: name ?? kind, size, type };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Converts a percent-encoded `file://` URI to the path that react-native-fs expects. */
export function getFilePath(fileUri) {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

/** Returns a picked document's bytes as a Buffer. On iOS this consumes the picker's copy. */
export async function readDocument({ uri, name }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = getFilePath(copy.localUri);
  try {
    return await decodeBase64(await readFile(path, 'base64'));
  } finally {
    await unlink(path);
  }
}
