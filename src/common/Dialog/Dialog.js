import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useWindowBreakpoint } from '@/hooks/useBreakpoint';
import { IconButton } from '../Button/Button';
import Overlay from '../Overlay/Overlay';
import { Row } from '../Stack/Stack';
import Text from '../Text/Text';
import styles from './styles';

/**
 * A centred dialog, or a bottom sheet on a phone; open while mounted. `isFlush` leaves the
 * body's padding and scrolling to `children`.
 */
export default function Dialog({
  title,
  width = 520,
  footer,
  isFlush,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { isPhone, pagePadding } = useWindowBreakpoint();
  const padding = { paddingHorizontal: pagePadding };

  return (
    <Overlay
      label={title}
      placement={isPhone ? 'bottom' : 'center'}
      width={width}
      onClose={onClose}
    >
      <Row style={[styles.header, padding]}>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          variant="plain"
          icon="close"
          label={t('actions.close')}
          style={styles.closeButton}
          onPress={onClose}
        />
      </Row>
      {isFlush ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={[styles.body, padding]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Row wrap gap="md" justify="flex-end" style={[styles.footer, padding]}>
          {footer}
        </Row>
      )}
    </Overlay>
  );
}
