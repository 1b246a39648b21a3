import max from 'lodash/max';
import min from 'lodash/min';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Column,
  Field,
  FormDialog,
  FormField,
  Icon,
  Row,
  Text,
  Touchable,
} from '@/common';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { nameSchema } from '@/utils/formSchemas';
import styles from './styles';

const MODES = ['replace', 'add'];

function createSchema(needsSensorName) {
  return z.discriminatedUnion(
    'mode',
    [
      z.object({ mode: z.literal('replace') }),
      z.object({
        mode: z.literal('add'),
        ...(needsSensorName && { sensorName: nameSchema }),
      }),
    ],
    'import.overlap.choiceRequired',
  );
}

function ModeField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <Field isLabelHidden {...fieldProps}>
      <Column role="radiogroup" aria-label={fieldProps.label} gap="sm">
        {MODES.map(mode => (
          <Touchable
            key={mode}
            role="radio"
            aria-label={t(`import.overlap.${mode}`)}
            accessibilityHint={t(`import.overlap.${mode}Hint`)}
            aria-checked={mode === value}
            style={[
              styles.overlapOption,
              mode === value && styles.selectedOverlapOption,
            ]}
            onPress={() => onChange(mode)}
          >
            <Row gap="md" align="flex-start">
              <Icon
                name={mode === value ? 'radiobox-marked' : 'radiobox-blank'}
                color={mode === value ? 'primary' : 'borderStrong'}
              />
              <Column fill>
                <Text weight="semiBold">{t(`import.overlap.${mode}`)}</Text>
                <Text variant="small" color="textMuted">
                  {t(`import.overlap.${mode}Hint`)}
                </Text>
              </Column>
            </Row>
          </Touchable>
        ))}
      </Column>
    </Field>
  );
}

/** Asks whether a file replaces the stored traffic of `overlaps` (`{store, dates}`) or adds to it. */
export default function OverlapDialog({
  overlaps,
  needsSensorName,
  onAnswer,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(createSchema(needsSensorName), {
    mode: '',
    sensorName: '',
  });
  const action = useAction(
    ({ mode, sensorName }) =>
      onAnswer({ replaceExisting: mode === 'replace', sensorName }),
    { form },
  );

  const allDates = overlaps.flatMap(overlap => overlap.dates);
  const dates = format.dateRange({ from: min(allDates), to: max(allDates) });
  const message =
    overlaps.length === 1
      ? t('import.overlap.oneStore', {
          store: overlaps[0].store.name,
          count: allDates.length,
          dates,
        })
      : t('import.overlap.severalStores', {
          storeCount: overlaps.length,
          dates,
        });

  return (
    <FormDialog
      title={t('import.overlap.title')}
      form={form}
      action={action}
      submitLabel={t('import.start')}
      onClose={onClose}
    >
      <Text color="textMuted">{message}</Text>
      <FormField
        form={form}
        name="mode"
        as={ModeField}
        label={t('import.overlap.choice')}
      />
      {needsSensorName && form.watch('mode') === 'add' && (
        <FormField
          form={form}
          name="sensorName"
          label={t('import.overlap.sensorName')}
          hint={t('import.overlap.sensorNameHint')}
          returnKeyType="done"
          onSubmitEditing={action.run}
        />
      )}
    </FormDialog>
  );
}
