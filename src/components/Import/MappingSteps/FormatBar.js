import { useTranslation } from 'react-i18next';
import { IconButton, Row, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useDisclosure } from '@/hooks/useDisclosure';
import FirstRowReading from './FirstRowReading';
import FormatSelect from './FormatSelect';
import OptionsDialog from './OptionsDialog';
import styles from './styles';

/** Shows how the first row was read, beside the controls that change it. */
export default function FormatBar(props) {
  const { file, conversion, onFormatChange } = props;
  const { t } = useTranslation();
  const { isPhone, isWide } = useBreakpoint();
  const dialog = useDisclosure();
  const { detections, formats, rows } = conversion;
  const dateDetection = detections.find(({ category }) => category === 'date');

  const reading = rows?.length > 0 && (
    <FirstRowReading
      row={rows[0]}
      currency={file.store.currency}
      style={isPhone ? styles.phoneReading : styles.reading}
    />
  );
  const optionsButton = (
    <>
      <IconButton
        icon="cog-outline"
        label={t('import.options.title')}
        disabled={detections.length === 0}
        onPress={dialog.open}
      />
      {dialog.isOpen && <OptionsDialog {...props} onClose={dialog.close} />}
    </>
  );

  if (isPhone) {
    return (
      <>
        {reading}
        {optionsButton}
      </>
    );
  }
  return (
    <Row gap="md" style={styles.formatBar}>
      {dateDetection && isWide && (
        <Text variant="small" weight="medium">
          {t('import.columns.dateFormat')}
        </Text>
      )}
      {dateDetection && (
        <FormatSelect
          isLabelHidden
          table={file.table}
          detection={dateDetection}
          formats={formats}
          style={styles.formatSelect}
          onChange={onFormatChange}
        />
      )}
      {optionsButton}
      {reading}
    </Row>
  );
}
