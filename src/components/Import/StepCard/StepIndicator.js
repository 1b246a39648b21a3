import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import styles from './styles';

const STEPS = ['file', 'columns', 'result'];

function StepMarker({ number, isCurrent, isCompleted }) {
  return (
    <View
      style={[
        styles.marker,
        isCurrent && styles.currentMarker,
        isCompleted && styles.completedMarker,
      ]}
    >
      {isCompleted ? (
        <Icon name="check" size={16} color="positive" />
      ) : (
        <Text
          variant="small"
          weight="semiBold"
          color={isCurrent ? 'onNavy' : 'textMuted'}
        >
          {number}
        </Text>
      )}
    </View>
  );
}

export default function StepIndicator({ step: currentStep }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const currentIndex = STEPS.indexOf(currentStep);

  return (
    <Row
      accessible
      role="img"
      aria-label={t('import.steps.position', {
        number: currentIndex + 1,
        total: STEPS.length,
        name: t(`import.steps.${currentStep}`),
      })}
      gap={isPhone ? 'xs' : 'sm'}
    >
      {STEPS.map((step, index) => (
        <Fragment key={step}>
          {index > 0 && !isPhone && (
            <View
              style={[
                styles.connector,
                index <= currentIndex && styles.completedConnector,
              ]}
            />
          )}
          <StepMarker
            number={index + 1}
            isCurrent={index === currentIndex}
            isCompleted={index < currentIndex}
          />
          {!isPhone && (
            <Text
              weight={index === currentIndex ? 'semiBold' : 'medium'}
              color={index > currentIndex ? 'textMuted' : 'text'}
            >
              {t(`import.steps.${step}`)}
            </Text>
          )}
        </Fragment>
      ))}
    </Row>
  );
}
