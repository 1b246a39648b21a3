import { useTranslation } from 'react-i18next';
import {
  DateRangeChip,
  PickerChip,
  Row,
  SegmentedControl,
  Spacer,
  SwitchChip,
  Toolbar,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { AREA_TYPE_DEFINITIONS, AREA_TYPES } from '@/utils/areas';
import { METRIC_ICONS } from '@/utils/metrics';
import styles from './styles';

export default function HeatMapToolbar({
  range,
  today,
  options,
  onChangeRange,
  onChangeOptions,
}) {
  const { t } = useTranslation();
  const { isPhone, isWide } = useBreakpoint();

  const rangeChip = (
    <DateRangeChip
      {...(isPhone && { icon: null })}
      value={range}
      today={today}
      style={!isWide && styles.grow}
      onChange={onChangeRange}
    />
  );
  const metricControl = (
    <SegmentedControl
      label={t('heatMap.metric')}
      options={[
        {
          value: 'traffic',
          label: t('metrics.traffic'),
          icon: METRIC_ICONS.traffic,
        },
        {
          value: 'dwell',
          label: t('areas.dwell'),
          icon: METRIC_ICONS.avgDwellSec,
        },
      ]}
      value={options.metric}
      onChange={metric => onChangeOptions({ metric })}
    />
  );
  const filters = (
    <>
      <PickerChip
        icon={isPhone ? undefined : 'shape-outline'}
        title={t('heatMap.areaType')}
        options={[
          { value: null, label: t('heatMap.allTypes'), icon: 'shape-outline' },
          ...AREA_TYPES.map(value => ({
            value,
            label: t(`heatMap.types.${value}`),
            icon: AREA_TYPE_DEFINITIONS[value].icon,
          })),
        ]}
        value={options.areaType}
        onChange={areaType => onChangeOptions({ areaType })}
      />
      <SwitchChip
        label={t('heatMap.density')}
        value={options.isDensity}
        onChange={isDensity => onChangeOptions({ isDensity })}
      />
    </>
  );

  return isWide ? (
    <Row wrap>
      {rangeChip}
      {filters}
      <Spacer />
      {metricControl}
    </Row>
  ) : (
    <>
      <Row wrap>
        {rangeChip}
        {metricControl}
      </Row>
      <Toolbar>{filters}</Toolbar>
    </>
  );
}
