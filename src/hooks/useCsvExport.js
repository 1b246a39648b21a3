import { useTranslation } from 'react-i18next';
import { formatCsv, getCsvDialect } from '@/csv/formatCsv';
import { useServices } from '@/services/ServicesContext';
import { useAction } from './useAction';

/**
 * Returns an action that shares `{fileName, rows, delimiter}` as a CSV file. `rows` may be a
 * promise. Numbers, and the default `delimiter`, follow the device's locale.
 */
export function useCsvExport() {
  const { i18n } = useTranslation();
  const { shareCsvFile } = useServices();
  return useAction(async ({ fileName, rows, delimiter }) => {
    const dialect = {
      ...getCsvDialect(i18n.language),
      ...(delimiter && { delimiter }),
    };
    return shareCsvFile({
      fileName,
      text: await formatCsv(await rows, dialect),
    });
  });
}
