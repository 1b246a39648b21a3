import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { filtersChanged, selectionChanged } from '@/store/filters/filtersSlice';

/** Returns the `{label, open}` of the screen that shows what a tip reports. */
export function useTipLink(
  { storeId, areaId, eventId, eventName },
  range,
  onOpenEvent,
) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { openStoreScreen } = useAppNavigation();

  if (eventId) {
    return {
      label: t('tips.links.effect'),
      open: () => onOpenEvent({ id: eventId, name: eventName }),
    };
  }
  if (areaId) {
    return {
      label: t('tips.links.heatMap'),
      open: () =>
        openStoreScreen(ROUTES.heatMap, { storeId, areaId, ...range }),
    };
  }
  return {
    label: t('tips.links.trend'),
    open() {
      dispatch(selectionChanged(storeId));
      dispatch(
        filtersChanged({
          segment: 'trend',
          metric: 'avgDwellSec',
          compare: 'previousPeriod',
        }),
      );
      navigation.navigate(ROUTES.analytics);
    },
  };
}
