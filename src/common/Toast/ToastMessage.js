import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { describeError } from '@/utils/describeError';
import { hideToast } from '@/utils/toast';
import Button from '../Button/Button';
import Icon from '../Icon/Icon';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import styles from './styles';

export default function ToastMessage({
  title,
  titleKey,
  error,
  isSuccess,
  onRetry,
}) {
  const { t } = useTranslation();
  const titleText = title ?? t(titleKey);
  const errorText = error && describeError(t, error);
  useAnnouncement(compact([titleText, errorText]).join('. '));

  return (
    <Row role="alert" gap="md" style={styles.toast}>
      <Icon
        name={isSuccess ? 'check-circle' : 'alert-circle'}
        color={isSuccess ? 'onNavyPositive' : 'onNavyNegative'}
      />
      <Column fill>
        <Text weight="semiBold" color="onNavy">
          {titleText}
        </Text>
        {error && (
          <Text variant="caption" color="onNavyMuted">
            {errorText}
          </Text>
        )}
      </Column>
      {onRetry && (
        <Button
          variant="secondary"
          label={t('actions.retry')}
          onPress={onRetry}
        />
      )}
      <Touchable
        aria-label={t('actions.dismiss')}
        style={styles.dismissButton}
        onPress={hideToast}
      >
        <Icon name="close" color="onNavyMuted" />
      </Touchable>
    </Row>
  );
}
