import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import { createResponseError } from '@/api/ApiError';
import { addToDate, countDays } from '@/utils/dates';
import { buildStore, buildTotals } from './stores';

export function buildArea(fields) {
  return {
    id: 'area-1',
    storeId: 'store-1',
    name: 'Aisle 1',
    type: 'aisle',
    rect: { x: 0.1, y: 0.1, w: 0.2, h: 0.4 },
    ...fields,
  };
}

export function buildStoreWithPlan(fields) {
  return buildStore({
    floorPlanFileId: 'plan-1',
    floorPlanWidth: 1600,
    floorPlanHeight: 1000,
    ...fields,
  });
}

/** A test gives figures in `state.areaFiguresById` and `state.heatMap`. Every other figure is null. */
export function createAreaOperations(state) {
  const listAreas = ({ id }) => ({
    items: sortBy(state.areas, 'name').filter(area => area.storeId === id),
  });

  return {
    listAreas,
    applyAreaChanges({ id, saved, deletedIds }) {
      const savedAreas = saved.map(area => ({ ...area, storeId: id }));
      const areas = unionBy(savedAreas, state.areas, 'id').filter(
        area => !deletedIds.includes(area.id),
      );
      if (
        uniqBy(areas, area => area.storeId + area.name).length < areas.length
      ) {
        throw createResponseError(409, { code: 'areaNameTaken' });
      }
      state.areas = sortBy(areas, 'name');
      return listAreas({ id });
    },
    getHeatMap: ({ id, from, to }) => ({
      currency: 'EUR',
      comparisonFrom: addToDate(from, -countDays({ from, to })),
      comparisonTo: addToDate(from, -1),
      storeTotals: buildTotals(),
      incompleteDayCount: 0,
      latestDataDate: null,
      areas: listAreas({ id }).items.map(area => ({
        id: area.id,
        name: area.name,
        type: area.type,
        rect: area.rect,
        totals: buildTotals(),
        comparisonTotals: buildTotals(),
        changePercent: buildTotals(),
        conversionChangePoints: null,
        incompleteDayCount: 0,
        trafficDensity: null,
        dwellDensity: null,
        ...state.areaFiguresById?.[area.id],
      })),
      ...state.heatMap,
    }),
  };
}
