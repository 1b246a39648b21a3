import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Button,
  Card,
  Column,
  IconButton,
  Page,
  SegmentedControl,
  Spacer,
  SwitchChip,
  Toolbar,
} from '@/common';
import { useIsBlockedOffline } from '@/hooks/useIsBlockedOffline';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import FloorPlanUpload, { ReplaceButton } from '../FloorPlan/FloorPlanUpload';
import NoFloorPlan from '../FloorPlan/NoFloorPlan';
import { useFloorPlanUpload } from '../FloorPlan/useFloorPlanUpload';
import AreaPanel from './AreaPanel';
import CanvasCard from './CanvasCard';
import styles from './styles';
import { useEditorLayout } from './useEditorLayout';
import { useAreaDraft } from './useAreaDraft';
import { useSaveAreas } from './useSaveAreas';

const ICONS_BY_TOOL = { select: 'cursor-move', draw: 'vector-square-plus' };

export default function EditorPage({ store, storedAreas }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone, isWide, isLandscape, cardGap } = useEditorLayout();
  const draft = useAreaDraft(storedAreas);
  const upload = useFloorPlanUpload(store.id);
  const [tool, setTool] = useState(storedAreas.length > 0 ? 'select' : 'draw');
  const [isSnapping, setIsSnapping] = useState(true);
  const save = useSaveAreas(store.id, draft, () => {
    allowLeaving();
    navigation.goBack();
  });
  const hasChanges = save.changeCount > 0;
  const { allowLeaving, discardDialog } = useLeaveGuard(
    hasChanges || upload.isRunning,
  );
  const isReadOnly = useIsBlockedOffline(true) || save.isRunning;
  const hasPlan = Boolean(store.floorPlanFileId);

  function addArea(rect) {
    draft.addArea(rect);
    setTool('select');
  }

  const status = hasChanges
    ? t('areaEditor.changeCount', { count: save.changeCount })
    : t('areas.count', { count: draft.areas.length });
  const historyButtons = (
    <>
      <Button
        variant="secondary"
        icon="undo"
        label={t('areaEditor.undo')}
        isIconOnly={isPhone}
        disabled={!draft.canUndo || isReadOnly}
        onPress={draft.undoEdit}
      />
      <IconButton
        icon="redo"
        label={t('areaEditor.redo')}
        disabled={!draft.canRedo || isReadOnly}
        onPress={draft.redoEdit}
      />
    </>
  );
  const toolbar = (
    <Toolbar>
      {hasPlan && (
        <SegmentedControl
          label={t('areaEditor.tool')}
          options={Object.entries(ICONS_BY_TOOL).map(([value, icon]) => ({
            value,
            icon,
            label: t(`areaEditor.tools.${value}`),
          }))}
          value={tool}
          onChange={setTool}
        />
      )}
      {isPhone && historyButtons}
      {hasPlan && (
        <>
          <SwitchChip
            label={t('areaEditor.snap')}
            value={isSnapping}
            onChange={setIsSnapping}
          />
          <Spacer />
          <ReplaceButton upload={upload} style={styles.toolbarButton} />
        </>
      )}
    </Toolbar>
  );
  const panel = (
    <AreaPanel draft={draft} isReadOnly={isReadOnly} onAdd={addArea} />
  );

  return (
    <Page
      title={t('areaEditor.title')}
      subtitle={`${store.name} · ${status}`}
      isScrollable={false}
      hasAccountButton={false}
      actions={
        <>
          {!isPhone && historyButtons}
          <Button
            requiresNetwork
            icon={isPhone ? undefined : 'check'}
            label={t('actions.save')}
            disabled={!hasChanges || upload.isRunning}
            isLoading={save.isRunning}
            onPress={() => save.run()}
          />
        </>
      }
      toolbar={(hasPlan || isPhone) && toolbar}
      panel={isWide && panel}
      onBack={navigation.goBack}
    >
      <FloorPlanUpload upload={upload} />
      <Column fill gap={cardGap} style={isLandscape && styles.row}>
        {hasPlan ? (
          <CanvasCard
            store={store}
            draft={draft}
            tool={tool}
            isSnapping={isSnapping}
            isReadOnly={isReadOnly}
            onDraw={addArea}
          />
        ) : (
          <Card fill isFlush>
            <ScrollView contentContainerStyle={styles.grow}>
              <NoFloorPlan upload={upload} />
            </ScrollView>
          </Card>
        )}
        {!isWide && panel}
      </Column>
      {discardDialog}
    </Page>
  );
}
