import isEqual from 'lodash/isEqual';
import random from 'lodash/random';
import range from 'lodash/range';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AREA_TYPES } from '@/utils/areas';
import {
  applyEdits,
  EMPTY_HISTORY,
  listChangedIds,
  recordEdit,
  redoEdit,
  undoEdit,
} from './areaEdits';
import {
  findRectError,
  getNameKey,
  getTypedRect,
  validateAreas,
} from './areaRules';

/** Returns a version 4 UUID. Hermes has no `crypto`, and an area's id is no secret. */
function createAreaId() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    random(15).toString(16),
  );
}

/** Holds the unsaved edits of `storedAreas`, their undo history and the selection. */
export function useAreaDraft(storedAreas) {
  const { t } = useTranslation();
  const [history, setHistory] = useState(EMPTY_HISTORY);
  const [selectedId, selectArea] = useState(null);
  const [newAreaType, setNewAreaType] = useState(AREA_TYPES[0]);
  const areas = useMemo(
    () => applyEdits(storedAreas, history.edits),
    [storedAreas, history.edits],
  );
  const errorsById = useMemo(() => validateAreas(areas), [areas]);
  const findArea = id => areas.find(area => area.id === id);

  function updateArea(id, fields, mergeKey) {
    const area = { ...findArea(id), ...fields };
    setHistory(previous => recordEdit(previous, id, area, mergeKey));
  }

  function findUnusedName() {
    const nameKeys = new Set(areas.map(area => getNameKey(area.name)));
    return range(1, areas.length + 2)
      .map(number => t('areaEditor.defaultName', { number }))
      .find(name => !nameKeys.has(getNameKey(name)));
  }

  return {
    areas,
    errorsById,
    changedIds: listChangedIds(storedAreas, history.edits),
    selectedArea: findArea(selectedId),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    selectArea,
    undoEdit: () => setHistory(undoEdit),
    redoEdit: () => setHistory(redoEdit),
    addArea(rect) {
      const id = createAreaId();
      updateArea(id, { id, name: findUnusedName(), type: newAreaType, rect });
      selectArea(id);
    },
    deleteArea: id => setHistory(previous => recordEdit(previous, id, null)),
    changeName: (id, name) => updateArea(id, { name }, `${id}.name`),
    changeType(id, type) {
      updateArea(id, { type });
      setNewAreaType(type);
    },
    changeRect(id, rect) {
      const area = findArea(id);
      if (area && !isEqual(rect, getTypedRect(area))) {
        updateArea(id, { rect, rectTexts: undefined });
      }
    },
    /** The plan shows the last valid rectangle while the typed one is invalid. */
    changeRectText(id, key, text) {
      const area = findArea(id);
      const rectTexts = { ...area.rectTexts, [key]: text };
      const typedRect = getTypedRect({ ...area, rectTexts });
      const rect = findRectError(typedRect) ? area.rect : typedRect;
      updateArea(id, { rect, rectTexts }, `${id}.${key}`);
    },
  };
}
