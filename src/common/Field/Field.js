import { useTranslation } from 'react-i18next';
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
  return (
    <Column gap={6} style={style}>
      {!isLabelHidden && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Note tone="negative">{t([error, 'errors.invalidValue'])}</Note>
      ) : null}
      {!error && hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
