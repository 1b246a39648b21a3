import { useTranslation } from 'react-i18next';
import { Row, TextLink } from '@/common';
import { useDisclosure } from '@/hooks/useDisclosure';
import DeleteRecordsDialog from '../../DataHealth/DeleteRecordsDialog';

/** Offers to delete all records of `job`'s kind on its dates, including those of other imports. */
export default function DeleteDatesLink({ job, store }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <Row>
      <TextLink
        requiresNetwork
        label={t('import.result.deleteDates')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <DeleteRecordsDialog
          store={store}
          initialKind={job.kind}
          initialRange={{ from: job.firstDate, to: job.lastDate }}
          onClose={dialog.close}
        />
      )}
    </Row>
  );
}
