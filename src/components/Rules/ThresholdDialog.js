import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDialog, FormField, Note } from '@/common';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useEntityForm } from '@/hooks/useSchemaForm';
import { requiredTextSchema } from '@/utils/formSchemas';
import { RULE_DEFINITIONS } from '@/utils/rules';

/** Takes either decimal separator. Three decimals are refused, since "1,000" is ambiguous. */
function createSchema(maxThreshold) {
  return z.object({
    threshold: requiredTextSchema
      .regex(/^\d*[.,]?\d{1,2}$/, 'errors.invalidThreshold')
      .transform(text => Number(text.replace(',', '.')))
      .pipe(z.number().max(maxThreshold, 'errors.thresholdTooLarge')),
  });
}

export default function ThresholdDialog({
  rule: { kind, threshold },
  saveRule,
  onClose,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { defaultThreshold, maxThreshold } = RULE_DEFINITIONS[kind];
  const decimalSeparator = format.number(0.5, 1).includes(',') ? ',' : '.';
  const form = useEntityForm(createSchema(maxThreshold), {
    threshold: String(threshold).replace('.', decimalSeparator),
  });

  const save = useAction(
    async (values, idempotencyKey) => {
      await saveRule(values, idempotencyKey);
      onClose();
    },
    { form },
  );

  return (
    <FormDialog
      form={form}
      action={save}
      title={t(`rules.kinds.${kind}.name`)}
      submitLabel={t('actions.save')}
      onClose={onClose}
    >
      <FormField
        autoFocus
        selectTextOnFocus
        form={form}
        name="threshold"
        inputMode="decimal"
        label={t(`rules.kinds.${kind}.field`)}
        returnKeyType="done"
        onSubmitEditing={save.run}
      />
      <Note>
        {t('rules.thresholdRange', { defaultThreshold, maxThreshold })}
      </Note>
    </FormDialog>
  );
}
