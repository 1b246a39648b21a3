import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { useListEventMarkersQuery } from '@/store/events/eventsApi';
import { addToDate, getEndOf, MAX_YEAR, MIN_YEAR } from '@/utils/dates';
import { IconButton } from '../Button/Button';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import MonthGrid from './MonthGrid';
import styles from './styles';

/** Shows `monthCount` months side by side. A month is given as its first date. */
export default function RangeCalendar({
  lastMonth,
  monthCount,
  eventFilter,
  onMonthChange,
  ...gridProps
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const months = times(monthCount, index =>
    addToDate(lastMonth, index + 1 - monthCount, 'month'),
  );
  const markersQuery = useListEventMarkersQuery(
    { ...eventFilter, from: months[0], to: getEndOf(lastMonth, 'month') },
    { skip: !eventFilter },
  );
  const stepMonth = step => onMonthChange(addToDate(lastMonth, step, 'month'));

  return (
    <Row gap="xxxl" align="flex-start">
      {months.map((month, index) => (
        <Column key={index} fill>
          <Row justify="space-between">
            <View style={styles.monthArrow}>
              {index === 0 && (
                <IconButton
                  variant="plain"
                  icon="chevron-left"
                  label={t('dateRange.previousMonth')}
                  disabled={month <= `${MIN_YEAR}-01-01`}
                  onPress={() => stepMonth(-1)}
                />
              )}
            </View>
            <Text weight="semiBold">{format.date(month, 'monthYear')}</Text>
            <View style={styles.monthArrow}>
              {month === lastMonth && (
                <IconButton
                  variant="plain"
                  icon="chevron-right"
                  label={t('dateRange.nextMonth')}
                  disabled={month >= `${MAX_YEAR}-12-01`}
                  onPress={() => stepMonth(1)}
                />
              )}
            </View>
          </Row>
          <MonthGrid
            month={month}
            events={markersQuery.data?.items ?? []}
            {...gridProps}
          />
        </Column>
      ))}
    </Row>
  );
}
