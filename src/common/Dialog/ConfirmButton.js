import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import Button from '../Button/Button';
import ConfirmDialog from './ConfirmDialog';

/** It owns the action, so that cancelling also withdraws a pending Retry. */
function ActionConfirmation({ onConfirm, onClose, ...dialogProps }) {
  const action = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      isLoading={action.isRunning}
      onConfirm={action.run}
      onClose={onClose}
    />
  );
}

/** A `Button` that awaits `onConfirm()` after a `ConfirmDialog` with the props `confirmation`. */
export default function ConfirmButton({
  confirmation,
  onConfirm,
  ...buttonProps
}) {
  const dialog = useDisclosure();
  return (
    <>
      <Button
        requiresNetwork
        variant="destructiveOutline"
        {...buttonProps}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ActionConfirmation
          {...confirmation}
          onConfirm={onConfirm}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
