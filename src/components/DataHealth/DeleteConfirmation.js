import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useDeleteRecordsMutation } from '@/store/dataHealth/dataHealthApi';
import { showSuccessToast } from '@/utils/toast';

/** It owns the request, so that Retry can never delete a range that was not confirmed. */
export default function DeleteConfirmation({
  store,
  kind,
  range,
  count,
  onDelete,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [deleteRecords] = useDeleteRecordsMutation();
  const deletion = useAction(async () => {
    await deleteRecords({ id: store.id, kind, ...range }).unwrap();
    onDelete();
    showSuccessToast(t(`dataHealth.${kind}.deleted`));
  });

  return (
    <ConfirmDialog
      title={t(`dataHealth.${kind}.confirmTitle`, { count })}
      message={t(`dataHealth.${kind}.confirmMessage`, {
        name: store.name,
        dates: format.dateRange(range),
      })}
      confirmLabel={t('actions.delete')}
      isLoading={deletion.isRunning}
      onConfirm={deletion.run}
      onClose={onClose}
    />
  );
}
