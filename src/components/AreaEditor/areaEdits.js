import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import { getTypedRect } from './areaRules';

// `edits` maps the id of each area that the user touched to its new value, or to null for a
// deletion. The other areas follow the server, so a save never reverts or deletes them.

export const EMPTY_HISTORY = { past: [], edits: {}, future: [] };

/** Consecutive edits with the same `mergeKey`, such as keystrokes in one field, are one undo step. */
export function recordEdit(history, id, area, mergeKey) {
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  return {
    past: isMerged ? history.past : [...history.past, history.edits],
    edits: { ...history.edits, [id]: area },
    future: [],
    mergeKey,
  };
}

export function undoEdit(history) {
  const { past, edits, future } = history;
  return past.length > 0
    ? {
        past: past.slice(0, -1),
        edits: past.at(-1),
        future: [edits, ...future],
      }
    : history;
}

export function redoEdit(history) {
  const { past, edits, future } = history;
  return future.length > 0
    ? { past: [...past, edits], edits: future[0], future: future.slice(1) }
    : history;
}

export function applyEdits(storedAreas, edits) {
  return Object.values({ ...keyBy(storedAreas, 'id'), ...edits }).filter(
    Boolean,
  );
}

function convertToSavedArea(area) {
  return area
    ? {
        id: area.id,
        name: area.name.trim(),
        type: area.type,
        rect: getTypedRect(area),
      }
    : null;
}

export function listChangedIds(storedAreas, edits) {
  const storedAreasById = keyBy(storedAreas, 'id');
  return Object.keys(edits).filter(
    id =>
      !isEqual(
        convertToSavedArea(edits[id]),
        convertToSavedArea(storedAreasById[id]),
      ),
  );
}

/** Returns the request that makes the server's areas with `ids` match `areas`. */
export function buildAreaChanges(areas, ids) {
  const areasById = keyBy(areas, 'id');
  const [savedIds, deletedIds] = partition(ids, id => areasById[id]);
  return {
    saved: savedIds.map(id => convertToSavedArea(areasById[id])),
    deletedIds,
  };
}
