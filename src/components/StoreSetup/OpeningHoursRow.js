import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';
import { Column, DateTimeField, Note, Row, Switch, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { closesNextDay } from './storeFormValues';
import styles from './styles';

export default function OpeningHoursRow({ day, onChange }) {
  const { t } = useTranslation();
  const { isPhone, cardPadding } = useBreakpoint();
  const weekday = useFormat().weekday(day.weekday);

  const renderTimeField = (name, label) => (
    <DateTimeField
      isLabelHidden
      mode="time"
      label={label}
      value={day[name]}
      style={styles.timeField}
      onChange={time => onChange({ ...day, [name]: time })}
    />
  );

  return (
    <Row wrap style={[styles.dayRow, { paddingHorizontal: cardPadding }]}>
      <Row gap="md" style={styles.dayStatus}>
        <Text weight="medium" style={styles.weekday}>
          {upperFirst(weekday)}
        </Text>
        <Switch
          label={t('storeSetup.openOn', { weekday })}
          value={day.isOpen}
          onChange={isOpen => onChange({ ...day, isOpen })}
        />
        <Text variant="small" color="textMuted" style={styles.switchLabel}>
          {t(day.isOpen ? 'storeSetup.open' : 'storeSetup.closed')}
        </Text>
      </Row>
      {day.isOpen && (
        <Column gap="xs" style={styles.dayHours}>
          <Row>
            {renderTimeField('open', t('storeSetup.opensAt', { weekday }))}
            <Text variant="small" color="textMuted">
              {t('storeSetup.to')}
            </Text>
            {renderTimeField('close', t('storeSetup.closesAt', { weekday }))}
          </Row>
          {closesNextDay(day) && <Note>{t('storeSetup.closesNextDay')}</Note>}
        </Column>
      )}
      {!day.isOpen && !isPhone && (
        <Column align="center" style={[styles.dayHours, styles.closedDay]}>
          <Text variant="small" color="textMuted">
            {t('storeSetup.closedAllDay')}
          </Text>
        </Column>
      )}
    </Row>
  );
}
