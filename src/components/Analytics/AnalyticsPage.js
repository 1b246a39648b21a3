import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Button,
  CurrencyChip,
  Dialog,
  ExportButton,
  HeaderButton,
  Page,
  Row,
  SegmentedControl,
  Spacer,
  StorePickerChip,
  Toolbar,
} from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useDisclosure } from '@/hooks/useDisclosure';
import { selectionChanged } from '@/store/filters/filtersSlice';
import styles from './styles';
import { useAnalyticsFilters } from './useAnalyticsFilters';

/** In a lower window, at normal text size, several toolbar rows would leave the report no room. */
const MIN_HEIGHT_FOR_WRAPPING = 560;
const ICONS_BY_SEGMENT = {
  trend: 'chart-line',
  year: 'chart-bar',
  ranking: 'podium',
  peakHours: 'clock-outline',
};

function FilterButton({ children }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  return (
    <>
      <HeaderButton
        icon="filter-variant"
        label={t('analytics.filters')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <Dialog
          title={t('analytics.filters')}
          footer={
            <Button
              label={t('actions.done')}
              style={styles.growing}
              onPress={dialog.close}
            />
          }
          onClose={dialog.close}
        >
          {children}
        </Dialog>
      )}
    </>
  );
}

/**
 * The `Page` of a segment. The toolbar holds the store picker, `controls`, `secondaryControls`
 * and `viewControls`. On a phone, the picker and `secondaryControls` move into a dialog, and
 * `filterLabels` names their values. `buildExportFile(report)` adds the export button, which
 * `hasData` enables.
 */
export default function AnalyticsPage({
  query,
  controls,
  secondaryControls,
  viewControls,
  filterLabels = [],
  hasData,
  buildExportFile,
  ...pageProps
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isPhone, isWide } = useBreakpoint();
  const { height, fontScale } = useWindowDimensions();
  const { segment, selection, changeFilters } = useAnalyticsFilters();

  const segmentControl = (
    <SegmentedControl
      isNavigation
      label={t('tabs.analytics')}
      options={Object.entries(ICONS_BY_SEGMENT).map(([value, icon]) => ({
        value,
        icon,
        label: t(`${value}.title`),
      }))}
      value={segment}
      onChange={value => changeFilters({ segment: value })}
    />
  );
  const storeChip = (
    <StorePickerChip
      value={selection.id}
      onChange={selectionId => dispatch(selectionChanged(selectionId))}
    />
  );
  const currencyChip = query.data && (
    <CurrencyChip
      currencies={query.data.currencies}
      value={query.data.currency}
      onChange={currency => changeFilters({ currency })}
    />
  );

  function renderToolbar() {
    if (isPhone) {
      return (
        <>
          {segmentControl}
          <Toolbar>
            {controls}
            {viewControls}
          </Toolbar>
        </>
      );
    }
    const chips = (
      <>
        {storeChip}
        {controls}
        {secondaryControls}
        {currencyChip}
        {isWide && <Spacer />}
        {viewControls}
      </>
    );
    return height / fontScale < MIN_HEIGHT_FOR_WRAPPING ? (
      <Toolbar>
        {!isWide && segmentControl}
        {chips}
      </Toolbar>
    ) : (
      <>
        {!isWide && segmentControl}
        <Row wrap>{chips}</Row>
      </>
    );
  }

  return (
    <Page
      {...pageProps}
      query={query}
      title={t('tabs.analytics')}
      subtitle={
        isPhone
          ? [selection.label, ...filterLabels].join(' · ')
          : t(`${segment}.subtitle`)
      }
      actions={
        <>
          {buildExportFile && (
            <ExportButton
              disabled={!hasData || !query.currentData}
              getFile={() => buildExportFile(query.currentData)}
            />
          )}
          {isPhone && (
            <FilterButton>
              {storeChip}
              {secondaryControls}
              {currencyChip}
            </FilterButton>
          )}
          {isWide && segmentControl}
        </>
      }
      toolbar={renderToolbar()}
    />
  );
}
