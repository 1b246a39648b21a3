import { fireEvent, screen } from '@testing-library/react-native';
import { buildStore } from '../fakeOperations/stores';
import { encodeLines } from './csv';
import { pressControl, renderApp } from './renderApp';

/** Starts the app on the Import screen. `options` are those of `renderApp`. */
export async function openImport(options) {
  const app = await renderApp({ stores: [buildStore()], ...options });
  await pressControl('Manage', 'tab');
  await pressControl('Import', 'tab');

  return {
    ...app,
    async chooseFile(lines, documentFields) {
      const bytes = encodeLines(lines);
      const { pickDocument, readDocument } = app.services.documents;
      pickDocument.mockResolvedValueOnce({
        uri: 'content://documents/March%20export.csv',
        name: 'March export.csv',
        size: bytes.length,
        ...documentFields,
      });
      readDocument.mockResolvedValueOnce(bytes);
      await pressControl('Choose CSV file');
    },
    /** Returns the body of each `POST /imports` so far. */
    getRequests: () =>
      app.api.createImport.mock.calls.map(([{ json }]) => JSON.parse(json)),
  };
}

export async function selectOption(label, value) {
  await pressControl(new RegExp(`^${label}:`));
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value);
  await pressControl('Done');
}
