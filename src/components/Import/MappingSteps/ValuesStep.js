import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardHeader,
  CardSection,
  Column,
  Icon,
  Row,
  SearchableSelectField,
  Text,
} from '@/common';
import { applyTarget, getAssignmentKey, NO_AREA } from '@/csv/assignments';
import { getColumnName } from '@/csv/messages';
import StepCard, { StepButton } from '../StepCard/StepCard';
import styles from './styles';

function listOptionsByField(t, { kind, stores, areaNames }) {
  const leaveOutLabel = t('import.values.leaveOut');
  return {
    store: [
      { value: null, label: leaveOutLabel },
      ...stores.map(({ id, name }) => ({ value: id, label: name })),
    ],
    area: [
      { value: null, label: t('import.values.unassigned') },
      { value: NO_AREA, label: t(`import.values.noArea.${kind}`) },
      ...areaNames.map(name => ({ value: name, label: name })),
    ],
    filter: [
      { value: true, label: t('import.values.include') },
      { value: false, label: leaveOutLabel },
    ],
  };
}

function AssignmentRow({
  assignment: { value, rowCount, target },
  options,
  onChange,
}) {
  const { t } = useTranslation();
  const name = value || t('import.values.empty');
  const isImported = target !== null && target !== false;
  return (
    <CardSection style={styles.listRow}>
      <Row gap="md" style={styles.assignment}>
        <Column fill>
          <Text weight="medium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('import.rowCount', { count: rowCount })}
          </Text>
        </Column>
        <SearchableSelectField
          isLabelHidden
          label={t('import.values.targetFor', { value: name })}
          options={options}
          value={target}
          accessory={
            isImported && (
              <Icon name="check-circle" size={18} color="positive" />
            )
          }
          style={styles.listSelect}
          onChange={onChange}
        />
      </Row>
    </CardSection>
  );
}

/** Assigns the values of the store, area and filter columns that need the user's review. */
export default function ValuesStep({
  file,
  choices: { targets },
  conversion,
  submitAction,
  onChange,
  onBack,
}) {
  const { t } = useTranslation();
  const optionsByField = listOptionsByField(t, file);
  const assignments = useMemo(
    () => conversion.assignments.filter(({ needsReview }) => needsReview),
    [conversion.assignments],
  );

  const renderAssignment = ({ item, index }) => (
    <>
      {assignments[index - 1]?.columnIndex !== item.columnIndex && (
        <CardSection style={styles.listHeader}>
          <CardHeader
            title={t(`import.values.titles.${item.field}`, {
              column: getColumnName(t, file.table, item.columnIndex),
            })}
            subtitle={t(`import.values.hints.${item.field}`)}
          />
        </CardSection>
      )}
      <AssignmentRow
        assignment={applyTarget(item, targets)}
        options={optionsByField[item.field]}
        onChange={target =>
          onChange({
            targets: { ...targets, [getAssignmentKey(item)]: target },
          })
        }
      />
    </>
  );

  const footer = (
    <>
      <StepButton
        variant="secondary"
        label={t('actions.back')}
        disabled={submitAction.isRunning}
        onPress={onBack}
      />
      <StepButton
        requiresNetwork
        label={t('import.start')}
        isLoading={submitAction.isRunning}
        onPress={submitAction.run}
      />
    </>
  );

  return (
    <StepCard
      step="columns"
      title={file.name}
      details={[
        t(`import.kinds.${file.kind}`),
        t('import.rowCount', { count: conversion.rows.length }),
      ]}
      footer={footer}
    >
      <FlashList
        nestedScrollEnabled
        data={assignments}
        renderItem={renderAssignment}
        keyboardShouldPersistTaps="handled"
      />
    </StepCard>
  );
}
