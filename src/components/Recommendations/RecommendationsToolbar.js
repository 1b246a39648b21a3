import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  Column,
  DateRangeChip,
  FilterChip,
  Row,
  Spacer,
  StorePickerChip,
  Toolbar,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import {
  filtersChanged,
  selectFilters,
  selectionChanged,
} from '@/store/filters/filtersSlice';
import { RULE_KINDS } from '@/utils/rules';

export default function RecommendationsToolbar({
  tips,
  kind,
  today,
  onKindChange,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isWide } = useBreakpoint();
  const filters = useSelector(selectFilters);
  const countsByKind = countBy(tips, 'kind');

  const kindChips = tips.length > 0 && (
    <>
      <FilterChip
        label={t('tips.all')}
        count={tips.length}
        isSelected={!kind}
        onPress={() => onKindChange(null)}
      />
      {RULE_KINDS.filter(option => countsByKind[option]).map(option => (
        <FilterChip
          key={option}
          label={t(`rules.kinds.${option}.name`)}
          count={countsByKind[option]}
          isSelected={option === kind}
          onPress={() => onKindChange(option)}
        />
      ))}
    </>
  );
  const pickerChips = (
    <>
      <StorePickerChip
        value={filters.selectionId}
        onChange={selectionId => dispatch(selectionChanged(selectionId))}
      />
      <DateRangeChip
        value={filters.range}
        today={today}
        onChange={range => dispatch(filtersChanged({ range }))}
      />
    </>
  );

  return isWide ? (
    <Row wrap>
      {kindChips}
      {kindChips && <Spacer />}
      <Row>{pickerChips}</Row>
    </Row>
  ) : (
    <Column gap="sm">
      <Toolbar>{pickerChips}</Toolbar>
      {kindChips && <Toolbar>{kindChips}</Toolbar>}
    </Column>
  );
}
