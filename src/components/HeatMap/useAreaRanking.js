import max from 'lodash/max';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { createHeatScale } from '@/utils/heatScale';
import { sortRows } from '@/utils/sortRows';

/** What the colours can show. Each has its text under `heatMap.measures.<key>`. */
const VALUE_GETTERS_BY_MEASURE = {
  traffic: area => area.totals.traffic,
  dwell: area => area.totals.avgDwellSec,
  trafficDensity: area => area.trafficDensity,
  dwellDensity: area => area.dwellDensity,
};

/**
 * Returns the colour `scale` of `measure`, and the `areas` of `areaType` (null for all) in its
 * descending order. Each area gets a `value` and a `valueText` and, unless `value` is null, a
 * `rank`, a `color` and its `fraction` of the highest value.
 */
export function useAreaRanking(allAreas, areaType, measure) {
  const { t } = useTranslation();
  const format = useFormat();

  return useMemo(() => {
    const getValue = VALUE_GETTERS_BY_MEASURE[measure];
    const areas = (allAreas ?? []).filter(
      area => !areaType || area.type === areaType,
    );
    const maxValue = max(areas.map(getValue));
    const scale = createHeatScale([maxValue]);

    function formatValue(value) {
      if (measure === 'dwell') {
        return format.duration(value);
      }
      const text = format.number(value, value < 100 ? 2 : 0);
      return measure === 'dwellDensity'
        ? t('units.seconds', { seconds: text })
        : text;
    }

    function rankArea(area, index) {
      const value = getValue(area);
      if (value === null) {
        return { ...area, value, valueText: t('heatMap.noValue') };
      }
      return {
        ...area,
        value,
        valueText: formatValue(value),
        rank: index + 1,
        color: scale.getColors(value).backgroundColor,
        fraction: value > 0 ? value / maxValue : 0,
      };
    }

    return {
      measure,
      scale,
      formatValue,
      hasValues: maxValue !== undefined,
      areas: sortRows(areas, getValue, true).map(rankArea),
    };
  }, [allAreas, areaType, format, measure, t]);
}
