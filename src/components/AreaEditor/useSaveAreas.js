import union from 'lodash/union';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '@/api/ApiError';
import { useAction } from '@/hooks/useAction';
import { useApplyAreaChangesMutation } from '@/store/areas/areasApi';
import { showErrorToast, showSuccessToast } from '@/utils/toast';
import { buildAreaChanges } from './areaEdits';

/** Returns the action that saves `draft`, with the `changeCount` that it would send. */
export function useSaveAreas(storeId, draft, onSaved) {
  const { t } = useTranslation();
  const [applyAreaChanges] = useApplyAreaChangesMutation();
  // The server may have applied a request whose response was lost. Its areas are sent again
  // even when their edits have been undone since.
  const [unconfirmedIds, setUnconfirmedIds] = useState([]);
  const ids = union(draft.changedIds, unconfirmedIds);

  const action = useAction(async () => {
    const invalidId = ids.find(id => draft.errorsById[id]);
    if (invalidId) {
      draft.selectArea(invalidId);
      showErrorToast(t('areaEditor.fixErrors'));
      return;
    }
    try {
      await applyAreaChanges({
        id: storeId,
        ...buildAreaChanges(draft.areas, ids),
      }).unwrap();
    } catch (error) {
      if (isTransientError(error)) {
        setUnconfirmedIds(ids);
      }
      throw error;
    }
    showSuccessToast(t('areaEditor.saved'));
    onSaved();
  });

  return { ...action, changeCount: ids.length };
}
