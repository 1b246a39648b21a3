import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { TextLink } from '@/common';
import { ROUTES } from '@/navigation/routes';
import { filtersChanged, selectionChanged } from '@/store/filters/filtersSlice';
import { useListRecommendationsQuery } from '@/store/recommendations/recommendationsApi';

/** Opens the store's tips for `range`. It shows only when one of them concerns the area. */
export default function TipLink({ storeId, areaId, range }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { currentData } = useListRecommendationsQuery({
    storeIds: [storeId],
    ...range,
  });

  function openTips() {
    dispatch(selectionChanged(storeId));
    dispatch(filtersChanged({ range }));
    navigation.navigate(ROUTES.tips);
  }

  return currentData?.items.some(tip => tip.areaId === areaId) ? (
    <TextLink
      icon="lightbulb-on-outline"
      label={t('heatMap.seeTip')}
      onPress={openTips}
    />
  ) : null;
}
