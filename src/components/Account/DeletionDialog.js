import { useDispatch } from 'react-redux';
import { FormDialog, Note } from '@/common';
import { useAction } from '@/hooks/useAction';
import { sessionEnded } from '@/store/session/sessionSlice';
import CurrentPasswordField from './CurrentPasswordField';

/**
 * Asks for the password below `children`, sends `form`'s values with the mutation trigger
 * `sendDeletion`, and ends the session with `endReason`.
 */
export default function DeletionDialog({
  form,
  title,
  warning,
  sendDeletion,
  endReason,
  onClose,
  children,
}) {
  const dispatch = useDispatch();

  const deletion = useAction(
    async values => {
      await sendDeletion(values).unwrap();
      dispatch(sessionEnded({ reason: endReason }));
    },
    { form },
  );

  return (
    <FormDialog
      form={form}
      action={deletion}
      width={440}
      title={title}
      submitLabel={title}
      submitVariant="destructive"
      onClose={onClose}
    >
      <Note isBoxed tone="warning" icon="alert-outline">
        {warning}
      </Note>
      {children}
      <CurrentPasswordField form={form} returnKeyType="done" />
    </FormDialog>
  );
}
