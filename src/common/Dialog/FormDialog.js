import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '@/hooks/useDisclosure';
import Button from '../Button/Button';
import OfflineNote from '../OfflineBanner/OfflineNote';
import Dialog from './Dialog';
import DiscardDialog from './DiscardDialog';

/** A dialog that submits `form` through `action` (from `useAction`) and asks before discarding it. */
export default function FormDialog({
  form,
  action,
  submitLabel,
  submitVariant,
  onClose,
  children,
  ...dialogProps
}) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const discardDialog = useDisclosure();
  const requestClose = isDirty ? discardDialog.open : onClose;

  return (
    <Dialog
      {...dialogProps}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('actions.cancel')}
            onPress={requestClose}
          />
          <Button
            requiresNetwork
            variant={submitVariant}
            label={submitLabel}
            isLoading={action.isRunning}
            onPress={action.run}
          />
        </>
      }
      onClose={requestClose}
    >
      <OfflineNote />
      {children}
      {discardDialog.isOpen && (
        <DiscardDialog onDiscard={onClose} onClose={discardDialog.close} />
      )}
    </Dialog>
  );
}
