import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { GridText } from './HeatCell';
import styles from './styles';

const MIN_HOUR_COLUMN_WIDTH = 44;
const HOUR_ROW_HEIGHT = 22;
const PHONE_HOUR_ROW_HEIGHT = 34;

/** Merges each run of closed hours of one weekday into one slot of `hourCount` hours. */
function listSlots(cells) {
  const slots = [];
  for (const cell of cells) {
    const isClosed =
      !cell.isOpen && cell.traffic === null && cell.sales === null;
    const lastSlot = slots.at(-1);
    if (isClosed && lastSlot?.isClosed) {
      lastSlot.hourCount += 1;
    } else {
      slots.push({ cell, isClosed, hourCount: 1 });
    }
  }
  return slots;
}

function ClosedBlock({ isNarrow }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('peakHours.closed')}
      style={[styles.cell, styles.closedCell]}
    >
      {isNarrow ? (
        <Icon name="lock-outline" size={16} color="textMuted" />
      ) : (
        <GridText>{t('peakHours.closed')}</GridText>
      )}
    </View>
  );
}

function GridTitle({ style, ...textProps }) {
  return (
    <View style={[styles.title, style]}>
      <GridText {...textProps} />
    </View>
  );
}

/** Lays out the API's `cells` with a row for each weekday, or a column where the hours do not fit across. */
export default function HeatGrid({ hours, cells, renderCell }) {
  const format = useFormat();
  const { isPhone } = useBreakpoint();
  const [size, onLayout] = useLayoutSize();
  const slotCount = hours.length + 1;
  const isTransposed = size
    ? slotCount * MIN_HOUR_COLUMN_WIDTH > size.width
    : isPhone;
  const layoutStyles = isTransposed
    ? {
        grid: [
          styles.across,
          {
            height:
              slotCount * (isPhone ? PHONE_HOUR_ROW_HEIGHT : HOUR_ROW_HEIGHT),
          },
        ],
        hourTitles: styles.hourTitleColumn,
        hourTitle: styles.fill,
        weekday: styles.fill,
        weekdayTitle: styles.columnTitle,
      }
    : {
        hourTitles: styles.hourTitleRow,
        hourTitle: styles.columnTitle,
        weekday: styles.weekdayRow,
        weekdayTitle: styles.rowTitle,
      };

  return (
    <View style={layoutStyles.grid} onLayout={onLayout}>
      <View aria-hidden style={layoutStyles.hourTitles}>
        <View style={layoutStyles.weekdayTitle} />
        {hours.map(hour => (
          <GridTitle key={hour} style={layoutStyles.hourTitle}>
            {format.shortHour(hour)}
          </GridTitle>
        ))}
      </View>
      {chunk(cells, hours.length).map(weekdayCells => (
        <View key={weekdayCells[0].weekday} style={layoutStyles.weekday}>
          <GridTitle
            color="text"
            weight="medium"
            style={layoutStyles.weekdayTitle}
          >
            {format.weekday(weekdayCells[0].weekday, 'shortWeekday')}
          </GridTitle>
          {listSlots(weekdayCells).map(({ cell, isClosed, hourCount }) => (
            <View key={cell.hour} style={{ flex: hourCount }}>
              {isClosed ? (
                <ClosedBlock
                  isNarrow={isTransposed ? isPhone : hourCount === 1}
                />
              ) : (
                renderCell(cell)
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
