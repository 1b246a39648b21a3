import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { Badge, Column, Icon, Text } from '@/common';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useFormat } from '@/hooks/useFormat';
import { MISSING_VALUE } from '@/localization/numberFormats';
import { getLocalDate } from '@/utils/dates';
import { describeRegister } from './describeRegister';
import styles from './styles';

function renderText(text, { detail, ...textProps } = {}) {
  return (
    <Column fill>
      <Text variant="small" numberOfLines={2} {...textProps}>
        {text}
      </Text>
      {detail ? (
        <Text
          variant="caption"
          color="textMuted"
          align={textProps.align}
          numberOfLines={2}
        >
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

/** Returns the table's columns. A phone shows the register and the item count on a second line. */
export function useReceiptColumns({
  store: { currency, timeZone },
  hasSeveralDates,
  selectedId,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone } = useBreakpoint();

  return compact([
    {
      key: 'time',
      title: t('transactions.time'),
      flex: hasSeveralDates ? 1 : 0.8,
      renderCell: ({ time }) =>
        renderText(format.time(time, timeZone), {
          weight: 'medium',
          detail: hasSeveralDates && format.date(getLocalDate(time, timeZone)),
        }),
    },
    {
      key: 'receiptNo',
      title: t('transactions.receipt'),
      flex: 1.6,
      renderCell: ({ receiptNo, register }) =>
        renderText(receiptNo, {
          detail: isPhone && register && describeRegister(register, t),
        }),
    },
    !isPhone && {
      key: 'register',
      title: t('transactions.register'),
      renderCell: ({ register }) =>
        renderText(describeRegister(register, t), { color: 'textMuted' }),
    },
    !isPhone && {
      key: 'area',
      title: t('transactions.area'),
      flex: 1.6,
      renderCell: ({ id, areaName }) =>
        areaName ? (
          <Badge
            label={areaName}
            style={id === selectedId && styles.selectedBadge}
          />
        ) : (
          renderText(MISSING_VALUE, { color: 'textMuted' })
        ),
    },
    !isPhone && {
      key: 'itemCount',
      title: t('transactions.items'),
      flex: 0.55,
      align: 'right',
      renderCell: ({ itemCount }) => format.number(itemCount),
    },
    {
      key: 'total',
      title: t('transactions.total'),
      flex: isPhone ? 1.6 : 1.3,
      align: 'right',
      renderCell: ({ total, itemCount }) =>
        renderText(format.money(total, currency), {
          weight: 'semiBold',
          align: 'right',
          detail:
            isPhone &&
            itemCount !== null &&
            t('transactions.itemCount', { count: itemCount }),
        }),
    },
    !isPhone && {
      key: 'chevron',
      width: 20,
      renderCell: ({ id }) => (
        <Icon
          name="chevron-right"
          color={id === selectedId ? 'primary' : 'borderStrong'}
        />
      ),
    },
  ]);
}
