import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment-timezone';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { InputDialog } from '@/common';
import { DATE_FORMAT, MAX_YEAR, MIN_YEAR } from '@/utils/dates';

const FORMATS_BY_MODE = { date: DATE_FORMAT, time: 'HH:mm' };

/** Values are wall-clock text and the picker runs in UTC, so the device's zone never shifts them. */
function getNativeProps({
  mode,
  value,
  maxDate = `${MAX_YEAR}-12-31`,
  onChange,
}) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: moment.utc(value, FORMATS_BY_MODE[mode]).toDate(),
    onValueChange: (_event, date) =>
      onChange(moment.utc(date).format(FORMATS_BY_MODE[mode])),
    ...(mode === 'date' && {
      minimumDate: moment.utc(`${MIN_YEAR}-01-01`).toDate(),
      maximumDate: moment.utc(maxDate).endOf('day').toDate(),
    }),
  };
}

function AndroidPicker({ onClose, onChange, ...props }) {
  const openPicker = useEffectEvent(() => {
    const confirmValue = value => {
      onClose();
      onChange(value);
    };
    DateTimePickerAndroid.open({
      ...getNativeProps({ ...props, onChange: confirmValue }),
      onDismiss: onClose,
    });
  });
  useEffect(() => {
    openPicker();
  }, []);
  return null;
}

function IosPicker({ mode, maxDate, ...dialogProps }) {
  return (
    <InputDialog
      {...dialogProps}
      renderInput={(value, onChange) => (
        <NativeDateTimePicker
          {...getNativeProps({ mode, value, maxDate, onChange })}
          display="spinner"
          themeVariant="light"
        />
      )}
    />
  );
}

/**
 * The platform's picker, open while mounted. Takes `{title, mode, value, maxDate, onChange,
 * onClose}`; `value` is `YYYY-MM-DD` in mode `date` and `HH:mm` in mode `time`.
 */
export default function DateTimePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidPicker {...props} />
  ) : (
    <IosPicker {...props} />
  );
}
