import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useWindowBreakpoint } from '@/hooks/useBreakpoint';
import { isRangeTooLong, resolveRange } from '@/utils/dateRanges';
import { countDays, getStartOf } from '@/utils/dates';
import Button from '../Button/Button';
import Dialog from '../Dialog/Dialog';
import Note from '../Note/Note';
import { Column, Row } from '../Stack/Stack';
import Text from '../Text/Text';
import PresetList from './PresetList';
import RangeCalendar from './RangeCalendar';
import RangeFields from './RangeFields';
import styles from './styles';

/** A running range shows the current month, since its later months have no data. */
function getLastVisibleMonth({ from, to }, today) {
  return getStartOf(from <= today && today < to ? today : to, 'month');
}

/**
 * Picks a range: `value` is `{preset}` or `{from, to}`, and `today` is the stores' date.
 * `renderRangeNote({from, to})` can add a line below the day count. With `eventFilter`
 * (`{storeIds}`), the days that have an event get a dot.
 */
export default function DateRangeDialog({
  value,
  today,
  eventFilter,
  renderRangeNote,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const { isPhone, isWide, pagePadding } = useWindowBreakpoint();
  const [draft, setDraft] = useState(value);
  const range = resolveRange(draft, today);
  const [lastVisibleMonth, setLastVisibleMonth] = useState(
    getLastVisibleMonth(range, today),
  );
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);
  const isTooLong = isRangeTooLong(range);

  function replaceDraft(newDraft) {
    setDraft(newDraft);
    setIsChoosingEnd(false);
    setLastVisibleMonth(
      getLastVisibleMonth(resolveRange(newDraft, today), today),
    );
  }

  function selectDate(date) {
    const [from, to] = [isChoosingEnd ? range.from : date, date].sort();
    setDraft({ from, to });
    setIsChoosingEnd(!isChoosingEnd);
  }

  function applyDraft() {
    onClose();
    onChange(draft);
  }

  const footer = (
    <>
      <Column fill={!isPhone} style={isPhone && styles.phoneSummary}>
        {isTooLong ? (
          <Note tone="negative">{t('errors.rangeTooLong')}</Note>
        ) : (
          <Text variant="small" weight="semiBold">
            {t('dateRange.dayCount', { count: countDays(range) })}
          </Text>
        )}
        {!isTooLong && renderRangeNote?.(range)}
      </Column>
      {eventFilter && isWide && (
        <Row gap={6} style={styles.eventLegend}>
          <View style={styles.eventDot} />
          <Text variant="caption" color="textMuted">
            {t('dateRange.eventDay')}
          </Text>
        </Row>
      )}
      <Button
        variant="secondary"
        label={t('actions.cancel')}
        style={isPhone && styles.phoneButton}
        onPress={onClose}
      />
      <Button
        label={t('actions.apply')}
        disabled={isTooLong}
        style={isPhone && styles.phoneButton}
        onPress={applyDraft}
      />
    </>
  );

  return (
    <Dialog
      isFlush
      title={t('dateRange.title')}
      width={isWide ? 908 : 560}
      footer={footer}
      onClose={onClose}
    >
      <ScrollView contentContainerStyle={isWide && styles.wideBody}>
        <PresetList
          preset={draft.preset}
          onSelect={preset => replaceDraft(preset ? { preset } : range)}
        />
        <Column
          fill={isWide}
          gap="sm"
          style={[styles.editor, { paddingHorizontal: pagePadding }]}
        >
          <RangeFields range={range} today={today} onChange={replaceDraft} />
          <RangeCalendar
            range={range}
            today={today}
            eventFilter={eventFilter}
            lastMonth={lastVisibleMonth}
            monthCount={isWide ? 2 : 1}
            onMonthChange={setLastVisibleMonth}
            onSelect={selectDate}
          />
        </Column>
      </ScrollView>
    </Dialog>
  );
}
