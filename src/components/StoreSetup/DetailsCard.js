import moment from 'moment-timezone';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardHeader,
  FormField,
  Row,
  SearchableSelectField,
} from '@/common';
import styles from './styles';

const TIME_ZONE_OPTIONS = moment.tz
  .names()
  .map(name => ({ value: name, label: name.replaceAll('_', ' ') }));

export default function DetailsCard({ form }) {
  const { t } = useTranslation();
  const currencyOptions = useMemo(
    () =>
      Object.entries(t('currencies', { returnObjects: true })).map(
        ([code, name]) => ({ value: code, label: `${code}, ${name}` }),
      ),
    [t],
  );

  return (
    <Card>
      <CardHeader title={t('storeSetup.details')} />
      <FormField
        form={form}
        name="name"
        label={t('storeSetup.name')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Row wrap gap="md" align="flex-start">
        <FormField
          form={form}
          name="timeZone"
          as={SearchableSelectField}
          icon="earth"
          label={t('storeSetup.timeZone')}
          options={TIME_ZONE_OPTIONS}
          style={styles.halfField}
        />
        <FormField
          form={form}
          name="currency"
          as={SearchableSelectField}
          icon="cash-multiple"
          label={t('storeSetup.currency')}
          options={currencyOptions}
          style={styles.halfField}
        />
      </Row>
    </Card>
  );
}
