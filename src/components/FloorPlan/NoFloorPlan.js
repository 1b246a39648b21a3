import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { EmptyState } from '@/common';
import { selectIsAdmin } from '@/store/session/sessionSlice';
import { SourceButtons } from './FloorPlanUpload';

export default function NoFloorPlan({ upload }) {
  const { t } = useTranslation();
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <EmptyState
      isBare
      icon="floor-plan"
      tone="primary"
      title={t('floorPlan.missing')}
      message={t(isAdmin ? 'floorPlan.uploadHint' : 'floorPlan.askAdmin')}
    >
      {isAdmin && <SourceButtons upload={upload} />}
    </EmptyState>
  );
}
