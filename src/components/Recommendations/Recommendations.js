import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { HeaderButton, ListSkeleton, Note, Page, QueryView } from '@/common';
import { useStoreSelection } from '@/hooks/useStoreSelection';
import { useToday } from '@/hooks/useToday';
import { ROUTES } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getVisibleData } from '@/store/api/getVisibleData';
import { selectFilters } from '@/store/filters/filtersSlice';
import { useListRecommendationsQuery } from '@/store/recommendations/recommendationsApi';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import { resolveRange } from '@/utils/dateRanges';
import EventEffectPanel from '../EventEffect/EventEffectPanel';
import NoRecommendations from './NoRecommendations';
import RecommendationsToolbar from './RecommendationsToolbar';
import TipGrid from './TipGrid';

export default function Recommendations() {
  const { t } = useTranslation();
  const { openManageSection } = useAppNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const filters = useSelector(selectFilters);
  const { stores, storeIds } = useStoreSelection(filters.selectionId);
  const today = useToday(stores);
  const range = resolveRange(filters.range, today);
  const query = useListRecommendationsQuery({ storeIds, ...range });
  const [selectedKind, setSelectedKind] = useState(null);
  const [openedEvent, setOpenedEvent] = useState(null);

  const allTips = getVisibleData(query)?.items ?? [];
  const hasTips = allTips.length > 0;
  // A kind without tips in the current range has no chip, so it does not filter.
  const kind = allTips.some(tip => tip.kind === selectedKind)
    ? selectedKind
    : null;

  return (
    <Page
      query={query}
      isScrollable={!hasTips}
      title={t('tips.title')}
      subtitle={
        hasTips
          ? t('tips.count', { count: allTips.length })
          : t('tips.subtitle')
      }
      actions={
        isAdmin && (
          <HeaderButton
            variant="secondary"
            icon="format-list-checks"
            label={t('tips.editRules')}
            onPress={() => openManageSection(ROUTES.rules)}
          />
        )
      }
      toolbar={
        stores.length > 0 && (
          <RecommendationsToolbar
            tips={allTips}
            kind={kind}
            today={today}
            onKindChange={setSelectedKind}
          />
        )
      }
      panel={
        openedEvent && (
          <EventEffectPanel
            isModal
            event={openedEvent}
            onClose={() => setOpenedEvent(null)}
          />
        )
      }
    >
      <QueryView fill={hasTips} query={query} skeleton={<ListSkeleton />}>
        {report =>
          hasTips ? (
            <>
              {report.skippedStoreCount > 0 && (
                <Note>
                  {t('tips.skippedStores', {
                    count: report.skippedStoreCount,
                    dayCount: report.requiredDayCount,
                  })}
                </Note>
              )}
              {report.totalCount > allTips.length && (
                <Note>
                  {t('tips.truncated', { totalCount: report.totalCount })}
                </Note>
              )}
              <TipGrid
                key={kind}
                query={query}
                tips={kind ? allTips.filter(tip => tip.kind === kind) : allTips}
                range={range}
                onOpenEvent={setOpenedEvent}
              />
            </>
          ) : (
            <NoRecommendations report={report} />
          )
        }
      </QueryView>
    </Page>
  );
}
