import { formatCsv } from '@/csv/formatCsv';
import { useServices } from '@/services/ServicesContext';
import { useAction } from './useAction';

/** Returns an action that shares `{fileName, rows, delimiter}` as a CSV file. `rows` may be a promise. */
export function useCsvExport() {
  const { shareCsvFile } = useServices();
  return useAction(async ({ fileName, rows, delimiter }) =>
    shareCsvFile({ fileName, text: await formatCsv(await rows, delimiter) }),
  );
}
