import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../Button/Button';
import { Column } from '../Stack/Stack';
import Dialog from './Dialog';

/** Edits a draft of `value` with `renderInput(draft, setDraft)`, and reports it on Done. */
export default function InputDialog({
  title,
  value,
  renderInput,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(value);

  function confirmDraft() {
    onClose();
    onChange(draft);
  }

  return (
    <Dialog
      title={title}
      width={400}
      footer={<Button label={t('actions.done')} onPress={confirmDraft} />}
      onClose={onClose}
    >
      <Column align="center">{renderInput(draft, setDraft)}</Column>
    </Dialog>
  );
}
