import { useTranslation } from 'react-i18next';
import { Field, Row, SegmentedControl, TextField } from '@/common';
import { useFormat } from '@/hooks/useFormat';
import { AREA_TYPES } from '@/utils/areas';
import styles from './styles';

const RECT_KEYS = ['x', 'y', 'w', 'h'];

/** The fields of the selected area. Each keystroke goes into the draft. */
export default function AreaFields({ draft, isReadOnly }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, name, type, rect, rectTexts } = draft.selectedArea;
  const errors = draft.errorsById[id] ?? {};

  return (
    <>
      <TextField
        key={id}
        selectTextOnFocus
        label={t('areaEditor.name')}
        value={name}
        error={errors.name}
        readOnly={isReadOnly}
        returnKeyType="done"
        onChange={text => draft.changeName(id, text)}
      />
      <Field label={t('areas.type')}>
        <SegmentedControl
          label={t('areas.type')}
          options={AREA_TYPES.map(value => ({
            value,
            label: t(`areas.types.${value}`),
          }))}
          value={type}
          disabled={isReadOnly}
          onChange={value => draft.changeType(id, value)}
        />
      </Field>
      <Field label={t('areaEditor.position')} error={errors.rect?.message}>
        <Row wrap align="flex-end">
          {RECT_KEYS.map(key => (
            <TextField
              key={`${id}.${key}`}
              selectTextOnFocus
              label={t(`areaEditor.rect.${key}`)}
              inputMode="decimal"
              maxLength={7}
              value={rectTexts?.[key] ?? format.number(rect[key] * 100, 2)}
              isInvalid={errors.rect?.keys.includes(key)}
              readOnly={isReadOnly}
              returnKeyType="done"
              style={styles.rectField}
              onChange={text => draft.changeRectText(id, key, text)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
