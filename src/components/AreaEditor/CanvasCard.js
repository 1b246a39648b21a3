import clamp from 'lodash/clamp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  CardHeader,
  CardSection,
  Column,
  IconButton,
  Note,
  Row,
  Text,
} from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { AREA_TYPE_DEFINITIONS, AREA_TYPES } from '@/utils/areas';
import FloorPlanFrame from '../FloorPlan/FloorPlanFrame';
import AreaCanvas from './AreaCanvas';
import styles from './styles';
import { useEditorLayout } from './useEditorLayout';
import { MAX_ZOOM, MIN_ZOOM } from './viewport';

const ZOOM_STEP = 0.5;

function ZoomControl({ zoom, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const changeZoom = step => onChange(clamp(zoom + step, MIN_ZOOM, MAX_ZOOM));
  return (
    <Row gap={0} style={styles.zoomControl}>
      <IconButton
        variant="plain"
        icon="minus"
        label={t('areaEditor.zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => changeZoom(-ZOOM_STEP)}
      />
      <Text
        variant="small"
        weight="medium"
        align="center"
        style={styles.zoomValue}
      >
        {t('units.percent', { value: format.number(zoom * 100) })}
      </Text>
      <IconButton
        variant="plain"
        icon="plus"
        label={t('areaEditor.zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => changeZoom(ZOOM_STEP)}
      />
    </Row>
  );
}

export default function CanvasCard({ store, draft, tool, ...canvasProps }) {
  const { t } = useTranslation();
  const { isPhone, isShort } = useEditorLayout();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const hint = t(`areaEditor.hints.${tool}`);

  return (
    <Card fill isFlush>
      {!isPhone && !isShort && (
        <CardSection>
          <CardHeader title={t('floorPlan.title')} subtitle={hint}>
            <Row gap={6}>
              {AREA_TYPES.map(type => (
                <Badge
                  key={type}
                  label={t(`areas.types.${type}`)}
                  {...AREA_TYPE_DEFINITIONS[type]}
                />
              ))}
            </Row>
          </CardHeader>
        </CardSection>
      )}
      <Column fill style={styles.canvasMargin}>
        <FloorPlanFrame store={store}>
          {frame => (
            <AreaCanvas
              {...frame}
              {...canvasProps}
              areas={draft.areas}
              selectedArea={draft.selectedArea}
              zoom={zoom}
              isDrawing={tool === 'draw'}
              onSelect={draft.selectArea}
              onChangeRect={draft.changeRect}
              onZoom={setZoom}
            />
          )}
        </FloorPlanFrame>
      </Column>
      {!isShort && (
        <CardSection style={styles.canvasFooter}>
          <Row justify="space-between">
            <Note style={styles.shrink}>
              {isPhone ? hint : t('areaEditor.limits')}
            </Note>
            <ZoomControl zoom={zoom} onChange={setZoom} />
          </Row>
        </CardSection>
      )}
    </Card>
  );
}
