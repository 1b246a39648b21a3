import { addToDate, getLocalDate } from '@/utils/dates';
import { ORGANISATION } from './accounts';
import { createCollection } from './collection';

const CUTOFF = { date: '2027-01-02', time: '15:45' };

export function buildStore(fields) {
  return {
    id: 'store-1',
    orgId: ORGANISATION.id,
    name: 'Harbor Mall',
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
    openingHours: [1, 2, 3, 4, 5, 6].map(weekday => ({
      weekday,
      open: '09:00',
      close: '21:00',
    })),
    createdAt: '2024-01-01T00:00:00Z',
    ...fields,
  };
}

export function buildTotals(fields) {
  return {
    traffic: null,
    sales: null,
    transactions: null,
    conversion: null,
    avgDwellSec: null,
    avgBasket: null,
    ...fields,
  };
}

/** The fields that the store list and the dashboard share, for a store without data. */
function buildEmptyDay(store) {
  const today = getLocalDate(Date.now(), store.timeZone);
  return {
    today,
    comparisonDate: addToDate(today, -7),
    comparisonTotals: buildTotals(),
    changePercent: buildTotals(),
    conversionChangePoints: null,
    incompleteDayCount: 0,
    lastTrafficAt: null,
    lastReceiptAt: null,
    latestDataDate: null,
    isTrafficSilent: false,
    isPosSilent: false,
    opening: { status: 'open', time: '21:00' },
    hasDailyTotalsOnly: false,
    hourlyPoints: [],
  };
}

/**
 * A test gives figures in `state.overviewsByStoreId` (fields of a store list item) and
 * `state.dashboardsByDate` (fields of a dashboard). Every other figure is null.
 */
export function createStoreOperations(state) {
  const stores = createCollection(state, 'stores', buildStore);
  const groups = createCollection(state, 'storeGroups', fields => fields);

  function selectStores([groupId] = []) {
    return groupId
      ? groups.get({ id: groupId }).storeIds.map(id => stores.get({ id }))
      : state.stores;
  }

  return {
    getStoreDirectory: stores.list,
    getStore: stores.get,
    createStore: stores.create,
    updateStore: stores.update,
    deleteStore: stores.delete,
    listStoreGroups: groups.list,
    createStoreGroup: groups.create,
    updateStoreGroup: groups.update,
    deleteStoreGroup: groups.delete,
    listStores: ({ storeIds }) => ({
      items: selectStores(storeIds).map(store => ({
        ...store,
        ...buildEmptyDay(store),
        todayTotals: buildTotals(),
        cutoffs: { traffic: CUTOFF, receipts: CUTOFF },
        ...state.overviewsByStoreId?.[store.id],
      })),
      summary: {
        totals: buildTotals(),
        comparisonTotals: buildTotals(),
        changePercent: buildTotals(),
        conversionChangePoints: null,
        incompleteDayCount: 0,
        currency: 'EUR',
        currencies: [{ code: 'EUR', storeCount: state.stores.length }],
      },
    }),
    getDashboard({ id, date }) {
      const store = stores.get({ id });
      const figures = state.dashboardsByDate?.[date];
      return {
        ...buildEmptyDay(store),
        date,
        currency: store.currency,
        totals: buildTotals(),
        hasData: Boolean(figures),
        hasOnlyAreaTraffic: false,
        areas: [],
        ...figures,
      };
    },
  };
}
