import { useTranslation } from 'react-i18next';
import { Card, CardHeader, CardSection, TextLink } from '@/common';
import OpeningHoursRow from './OpeningHoursRow';
import { copyMondayToWeekdays, sumWeeklyHours } from './storeFormValues';

export default function OpeningHoursCard({ value: days, onChange }) {
  const { t } = useTranslation();
  const replaceDay = newDay =>
    onChange(days.map(day => (day.weekday === newDay.weekday ? newDay : day)));

  return (
    <Card isFlush>
      <CardSection>
        <CardHeader
          title={t('storeSetup.openingHours')}
          subtitle={t('storeSetup.weeklyHours', {
            count: sumWeeklyHours(days),
          })}
        >
          <TextLink
            icon="content-copy"
            label={t('storeSetup.copyMonday')}
            onPress={() => onChange(copyMondayToWeekdays(days))}
          />
        </CardHeader>
      </CardSection>
      {days.map(day => (
        <OpeningHoursRow key={day.weekday} day={day} onChange={replaceDay} />
      ))}
    </Card>
  );
}
