import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Button from '../Button/Button';
import IconTile from '../IconTile/IconTile';
import OfflineNote from '../OfflineBanner/OfflineNote';
import Overlay from '../Overlay/Overlay';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

/** A question with two answers, open while mounted. The defaults suit a deletion on the server. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'trash-can-outline',
  tone = 'negative',
  requiresNetwork = true,
  isLoading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} placement="center" width={420} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.confirmBody}
      >
        <IconTile icon={icon} tone={tone} size={48} />
        <Column gap={6}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </Column>
        {children}
        {requiresNetwork && <OfflineNote />}
        <Row wrap gap="md">
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            style={styles.answer}
            onPress={onClose}
          />
          <Button
            variant={tone === 'negative' ? 'destructive' : 'primary'}
            label={confirmLabel}
            requiresNetwork={requiresNetwork}
            isLoading={isLoading}
            style={styles.answer}
            onPress={() => onConfirm()}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}
