import { useTranslation } from 'react-i18next';
import { Button, Card, CardHeader, Row, UploadProgress } from '@/common';

/** The two sources of a plan. `upload` comes from `useFloorPlanUpload`. */
export function SourceButtons({ upload }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        requiresNetwork
        icon="file-image-outline"
        label={t('floorPlan.chooseFile')}
        disabled={upload.isRunning}
        onPress={upload.pickDocument}
      />
      <Button
        requiresNetwork
        variant="secondary"
        icon="image-multiple-outline"
        label={t('floorPlan.choosePhoto')}
        disabled={upload.isRunning}
        onPress={upload.pickPhoto}
      />
    </>
  );
}

export function ReplaceButton({ upload, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <Button
      requiresNetwork
      variant="secondary"
      icon="image-outline"
      label={t('floorPlan.replace')}
      disabled={upload.isRunning}
      onPress={upload.replacePrompt.open}
      {...buttonProps}
    />
  );
}

/**
 * The prompt that `ReplaceButton` opens, and the upload's progress. The prompt is no dialog,
 * because iOS cannot present a picker from a modal that is closing.
 */
export default function FloorPlanUpload({ upload }) {
  const { t } = useTranslation();
  if (!upload.replacePrompt.isOpen) {
    return <UploadProgress upload={upload} />;
  }
  return (
    <Card isInset>
      <CardHeader
        title={t('floorPlan.replace')}
        subtitle={t('floorPlan.replaceMessage')}
      />
      <Row wrap>
        <SourceButtons upload={upload} />
        <Button
          variant="plain"
          label={t('floorPlan.keep')}
          onPress={upload.replacePrompt.close}
        />
      </Row>
    </Card>
  );
}
