import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  Button,
  CardSection,
  Divider,
  EmptyState,
  Field,
  Note,
  Row,
  SearchableSelectField,
  SegmentedControl,
} from '@/common';
import { IMPORT_KINDS } from '@/csv/fields';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@/csv/limits';
import { describeRefusal } from '@/csv/messages';
import { TEMPLATES } from '@/csv/templates';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useCsvExport } from '@/hooks/useCsvExport';
import ImportHistory from '../History/ImportHistory';
import StepCard, { StepButton } from '../StepCard/StepCard';
import KindConflictDialog from './KindConflictDialog';
import styles from './styles';
import { useFilePicker } from './useFilePicker';

const ICONS_BY_KIND = { traffic: 'walk', pos: 'receipt-text-outline' };

export default function FileStep({
  stores,
  store,
  kind,
  onStoreChange,
  onKindChange,
  onLoad,
  onSelectJob,
}) {
  const { t } = useTranslation();
  const { isPhone, isWide } = useBreakpoint();
  const csvExport = useCsvExport();
  const { pickFile, isReading, refusal, kindConflict } = useFilePicker({
    stores,
    store,
    kind,
    onLoad,
  });
  const [isStoreErrorShown, setIsStoreErrorShown] = useState(false);

  const chooseButton = (
    <StepButton
      requiresNetwork
      icon="file-delimited-outline"
      label={t('import.file.choose')}
      isLoading={isReading}
      onPress={store ? pickFile : () => setIsStoreErrorShown(true)}
    />
  );

  return (
    <StepCard
      step="file"
      title={t('import.file.title')}
      details={[t('import.file.subtitle')]}
      footer={isPhone && chooseButton}
    >
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.growing}
      >
        <CardSection gap="lg" style={isWide && styles.growing}>
          <Row wrap gap="lg" align="flex-start">
            <SearchableSelectField
              icon="storefront-outline"
              label={t('import.file.store')}
              placeholder={t('import.file.storePlaceholder')}
              hint={stores.length > 1 ? t('import.file.storeHint') : undefined}
              error={
                isStoreErrorShown && !store
                  ? 'import.file.storeRequired'
                  : undefined
              }
              options={stores.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={store?.id}
              style={styles.field}
              onChange={onStoreChange}
            />
            <Field label={t('import.file.kind')} style={styles.field}>
              <SegmentedControl
                label={t('import.file.kind')}
                options={IMPORT_KINDS.map(value => ({
                  value,
                  label: t(`import.kinds.${value}`),
                  icon: ICONS_BY_KIND[value],
                }))}
                value={kind}
                style={styles.kindControl}
                onChange={onKindChange}
              />
            </Field>
          </Row>
          {refusal && (
            <Note isBoxed tone="negative">
              {t('import.file.refused', {
                fileName: refusal.fileName,
                reason: describeRefusal(t, refusal.error),
              })}
            </Note>
          )}
          <View style={styles.filePanel}>
            <EmptyState
              isBare
              icon="tray-arrow-up"
              tone="primary"
              title={t(`import.file.titles.${kind}`)}
              message={t(`import.file.descriptions.${kind}`)}
            >
              {!isPhone && chooseButton}
              <Button
                variant="secondary"
                icon="tray-arrow-down"
                label={t(`import.file.templates.${kind}`)}
                onPress={() =>
                  csvExport.run({
                    fileName: `${kind}-template.csv`,
                    rows: TEMPLATES[kind],
                  })
                }
              />
            </EmptyState>
          </View>
          <Note>
            {t('import.file.limits', {
              rowLimit: MAX_ROW_COUNT,
              sizeLimit: MAX_FILE_MEGABYTES,
            })}
          </Note>
        </CardSection>
        {!isWide && (
          <>
            <Divider />
            <ImportHistory onSelectJob={onSelectJob} />
          </>
        )}
      </ScrollView>
      {kindConflict && (
        <KindConflictDialog {...kindConflict} onChoose={onLoad} />
      )}
    </StepCard>
  );
}
