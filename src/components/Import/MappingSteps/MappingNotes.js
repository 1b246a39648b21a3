import { useTranslation } from 'react-i18next';
import { Button, CardSection, Icon, Note, Row, Text } from '@/common';
import { parseDate } from '@/csv/dates';
import { findColumns } from '@/csv/fields';
import {
  describeQuestion,
  describeRefusal,
  getColumnName,
} from '@/csv/messages';
import { parseNumber } from '@/csv/numbers';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import styles from './styles';

const MAX_EXAMPLE_DIGIT_COUNT = 3;
const VISIBLE_COLUMN_COUNT = 5;

function Question({ table, question, onFormatChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, columnIndex, candidates = [], example } = question;

  function describeAnswer(candidate) {
    const name = t(`import.formats.${candidate}`);
    const date = code === 'ambiguousDate' && parseDate(example.text, candidate);
    const number =
      code === 'ambiguousNumber' && parseNumber(example.text, candidate);
    if (!date && !number) {
      return name;
    }
    const reading = date
      ? format.date(date)
      : format.number(Number(number), MAX_EXAMPLE_DIGIT_COUNT);
    return t('import.columns.answer', { reading, format: name });
  }

  return (
    <CardSection role="alert" style={styles.question}>
      <Row align="flex-start">
        <Icon name="help-circle-outline" color="warning" />
        <Text weight="medium" color="warning" style={styles.shrinking}>
          {describeQuestion(t, table, question)}
        </Text>
      </Row>
      {candidates.length > 0 && (
        <Row wrap>
          {candidates.map(candidate => (
            <Button
              key={candidate}
              variant="secondary"
              label={describeAnswer(candidate)}
              onPress={() => onFormatChange(columnIndex, candidate)}
            />
          ))}
        </Row>
      )}
    </CardSection>
  );
}

/** The open question and the remarks above the mapping. */
export default function MappingNotes({
  file,
  fields,
  conversion: { question, refusal },
  onFormatChange,
}) {
  const { t } = useTranslation();
  const { isWide } = useBreakpoint();
  const doorCount = findColumns(fields, 'sensorVisitors').length;
  const mappedNames = fields.flatMap((field, index) =>
    field ? [getColumnName(t, file.table, index)] : [],
  );
  const notes = [
    refusal && { tone: 'negative', text: describeRefusal(t, refusal) },
    doorCount > 1 && {
      tone: 'info',
      text: t('import.columns.doorCount', { doorCount }),
    },
    isWide &&
      doorCount <= 1 &&
      fields.length > VISIBLE_COLUMN_COUNT && {
        tone: 'info',
        text: t('import.columns.overflow', {
          columnCount: fields.length,
          names: mappedNames.join(', '),
        }),
      },
    file.savedMapping && {
      tone: 'neutral',
      text: t('import.columns.remembered'),
    },
  ].filter(Boolean);

  return (
    <>
      {question && (
        <Question
          table={file.table}
          question={question}
          onFormatChange={onFormatChange}
        />
      )}
      {notes.length > 0 && (
        <CardSection gap="sm" style={styles.notes}>
          {notes.map(({ tone, text }) => (
            <Note key={tone} tone={tone}>
              {text}
            </Note>
          ))}
        </CardSection>
      )}
    </>
  );
}
