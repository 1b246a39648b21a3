import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import Note from '../Note/Note';
import { Column } from '../Stack/Stack';
import Text from '../Text/Text';

/** A control with its label above, and its `error` (a translation key) or `hint` below. */
export default function Field({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  children,
}) {
  const { t } = useTranslation();
  const errorText = error && t([error, 'errors.invalidValue']);
  useAnnouncement(errorText);

  return (
    <Column gap={6} style={style}>
      {!isLabelHidden && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? <Note tone="negative">{errorText}</Note> : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
