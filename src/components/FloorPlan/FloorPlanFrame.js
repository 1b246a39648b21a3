import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Note, Row, TextLink } from '@/common';
import { useFileSource } from '@/hooks/useFileSource';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/services/ServicesContext';
import { fitPlan } from './planLayout';
import styles from './styles';

/**
 * Measures the space for a store's plan and renders `children({image, planBox})`, which must put
 * `image` in a view at `planBox`. With `maxHeight` the frame is as high as the plan needs;
 * without, it fills its parent.
 */
export default function FloorPlanFrame({ store, maxHeight, children }) {
  const { t } = useTranslation();
  const { Image } = useServices();
  const source = useFileSource(store.floorPlanFileId);
  const [failedSource, setFailedSource] = useState(null);
  const [frameSize, onLayout] = useLayoutSize();
  const hasFailed = failedSource === source;
  const aspectRatio = store.floorPlanWidth / store.floorPlanHeight;
  const frameStyle = maxHeight
    ? {
        height: Math.min(
          maxHeight,
          (frameSize?.width ?? Infinity) / aspectRatio,
        ),
      }
    : styles.fill;

  const image = !hasFailed && (
    <Image
      source={source}
      label={t('floorPlan.imageLabel', { name: store.name })}
      onError={() => setFailedSource(source)}
    />
  );

  return (
    <>
      {hasFailed && (
        <Row justify="center">
          <Note tone="warning" style={styles.shrink}>
            {t('floorPlan.loadFailed')}
          </Note>
          <TextLink
            requiresNetwork
            label={t('actions.tryAgain')}
            onPress={() => setFailedSource(null)}
          />
        </Row>
      )}
      <View testID="floor-plan-frame" style={frameStyle} onLayout={onLayout}>
        {frameSize?.height > 0 &&
          children({ image, planBox: fitPlan(aspectRatio, frameSize) })}
      </View>
    </>
  );
}
