import compact from 'lodash/compact';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';
import { Column, FilterChip, PickerChip, Row, SearchField } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { describeClip } from '@/utils/clips';
import { describeRegister } from './describeRegister';
import RangeStepper from './RangeStepper';
import styles from './styles';

/** Shows the range, or the search or clip that overrides it until its chip is pressed. */
function PeriodControl({ store, filter }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clip, params } = filter;

  if (!params.search && !clip) {
    return (
      <RangeStepper
        value={filter.range}
        today={filter.today}
        onChange={filter.setRange}
      />
    );
  }
  const label = params.search
    ? t('transactions.searchingAllDates')
    : describeClip(clip, store.timeZone, format);
  return (
    <FilterChip
      isSelected
      role="checkbox"
      icon="close"
      label={label}
      onPress={
        params.search ? () => filter.setSearchText('') : filter.clearClip
      }
    />
  );
}

export default function ReceiptToolbar({ store, filter, registers }) {
  const { t } = useTranslation();
  const { isPhone } = useBreakpoint();
  const { register } = filter.params;
  const registerOptions = [
    { value: undefined, label: t('transactions.allRegisters') },
    ...compact(union(registers, [register])).map(value => ({
      value,
      label: describeRegister(value, t),
    })),
  ];

  return (
    <Row wrap>
      <Column style={isPhone ? styles.phonePeriod : styles.period}>
        <PeriodControl store={store} filter={filter} />
      </Column>
      <PickerChip
        icon={isPhone ? undefined : 'cash-register'}
        title={t('transactions.register')}
        options={registerOptions}
        value={register}
        style={styles.registerChip}
        onChange={filter.setRegister}
      />
      <SearchField
        label={t('transactions.search')}
        value={filter.searchText}
        style={styles.search}
        onChange={filter.setSearchText}
      />
    </Row>
  );
}
