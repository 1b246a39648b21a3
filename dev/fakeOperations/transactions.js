import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import { getStoreDate } from './clips';

export function buildTransaction(fields) {
  return {
    id: '1',
    storeId: 'store-1',
    receiptNo: 'HM-1',
    register: '1',
    time: '2027-01-09T14:36:12Z',
    total: 90.75,
    itemCount: 8,
    lines: [],
    clips: [],
    ...fields,
  };
}

/** A test gives `state.transactions`, and the figures of every summary in `state.transactionTotals`. */
export function createTransactionOperations(state) {
  function selectTransactions({
    storeId,
    from,
    to,
    register,
    search = '',
    clipId,
  }) {
    return orderBy(state.transactions, 'time', 'desc').filter(transaction => {
      const date = getStoreDate(state, transaction.storeId, transaction.time);
      return (
        transaction.storeId === storeId &&
        (!from || (from <= date && date <= to)) &&
        (!register || transaction.register === register) &&
        (!clipId || transaction.clips.some(({ id }) => id === clipId)) &&
        transaction.receiptNo.toLowerCase().includes(search.toLowerCase())
      );
    });
  }

  return {
    listTransactions({ cursor, limit, ...filter }) {
      const transactions = selectTransactions(filter);
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + limit;
      return {
        items: transactions.slice(startIndex, endIndex),
        nextCursor:
          endIndex < transactions.length ? String(endIndex) : undefined,
      };
    },
    getTransactionSummary: filter => ({
      transactions: null,
      sales: null,
      avgBasket: null,
      ...state.transactionTotals,
      registers: uniq(
        selectTransactions({ ...filter, register: undefined }).map(
          ({ register }) => register,
        ),
      ).sort(),
    }),
  };
}
