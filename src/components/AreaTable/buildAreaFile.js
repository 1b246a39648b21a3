const METRICS = ['traffic', 'avgDwellSec', 'transactions', 'conversion'];

/** Returns the area table of a store's dashboard as `ExportButton` takes it. */
export function buildAreaFile(t, store, { areas, date }) {
  return {
    fileName: `floorsight-areas-${date}.csv`,
    rows: [
      ['store', 'date', 'area', 'type', ...METRICS].map(key =>
        t(`areaTable.csv.${key}`),
      ),
      ...areas.map(area => [
        store.name,
        date,
        area.name,
        t(`areas.types.${area.type}`),
        ...METRICS.map(metric => area.totals[metric]),
      ]),
    ],
  };
}
