import { colors } from '@/theme';

/** The SVG attributes of each kind of series, for charts, legends and tooltips. */
export const MARK_STYLES = {
  line: {
    fill: 'none',
    stroke: colors.brand,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
  },
  comparisonLine: {
    fill: 'none',
    stroke: colors.comparison,
    strokeWidth: 1.5,
    strokeDasharray: '5 4',
  },
  ring: { r: 4, fill: colors.surface, stroke: colors.brand, strokeWidth: 2 },
  band: { fill: colors.brandPartial, fillOpacity: 0.7 },
  bar: { fill: colors.brand },
  partialBar: { fill: colors.brandPartial, stroke: colors.brand },
  comparisonBar: {
    fill: colors.comparisonFill,
    stroke: colors.comparison,
    strokeDasharray: '3 2',
  },
};
