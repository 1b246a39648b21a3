import { useTranslation } from 'react-i18next';
import { PickerChip, Row, SearchField, StorePickerChip } from '@/common';
import { listEventTypeOptions } from '@/utils/events';
import styles from './styles';

export default function EventsToolbar({ filters, onChange }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <PickerChip
        icon="shape-outline"
        title={t('events.type')}
        options={[
          { value: null, label: t('events.allTypes'), icon: 'shape-outline' },
          ...listEventTypeOptions(t),
        ]}
        value={filters.type}
        style={styles.filter}
        onChange={type => onChange({ ...filters, type })}
      />
      <StorePickerChip
        value={filters.selectionId}
        style={styles.filter}
        onChange={selectionId => onChange({ ...filters, selectionId })}
      />
      <SearchField
        label={t('actions.search')}
        value={filters.searchText}
        style={styles.search}
        onChange={searchText => onChange({ ...filters, searchText })}
      />
    </Row>
  );
}
