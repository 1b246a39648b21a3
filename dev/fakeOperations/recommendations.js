import { ORGANISATION } from './accounts';
import { createCollection } from './collection';

export function buildRule(fields) {
  return {
    id: 'rule-1',
    orgId: ORGANISATION.id,
    kind: 'dwellDrop',
    threshold: 15,
    enabled: true,
    ...fields,
  };
}

/** A test gives the tips in `state.recommendations` (fields of a recommendation list). */
export function createRecommendationOperations(state) {
  const rules = createCollection(state, 'rules', buildRule);
  return {
    listRules: rules.list,
    createRule: rules.create,
    updateRule: rules.update,
    listRecommendations: () => ({
      items: [],
      totalCount: state.recommendations?.items?.length ?? 0,
      requiredDayCount: 7,
      evaluatedStoreCount: state.stores.length,
      skippedStoreCount: 0,
      ...state.recommendations,
    }),
  };
}
