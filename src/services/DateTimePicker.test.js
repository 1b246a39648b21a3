import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildStore } from '../../dev/fakeOperations/stores';
import {
  flushUpdates,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKERS_BY_PLATFORM = {
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    async pickInstant(instant) {
      act(() => this.getProps().onValueChange({}, instant));
      await flushUpdates();
    },
  },
  ios: {
    getProps: () => screen.UNSAFE_getByType('NativeDateTimePicker').props,
    async pickInstant(instant) {
      fireEvent(
        screen.UNSAFE_getByType('NativeDateTimePicker'),
        'valueChange',
        {},
        instant,
      );
      await pressControl('Done');
    },
  },
};

describe.each(Object.entries(PICKERS_BY_PLATFORM))(
  'on %s',
  (platform, picker) => {
    let platformOverride;

    beforeEach(async () => {
      platformOverride = jest.replaceProperty(Platform, 'OS', platform);
      await renderApp({ stores: [buildStore()], services: { DateTimePicker } });
      await pressControl(/Harbor Mall/);
      await pressControl(/^Today/);
    });
    afterEach(() => platformOverride.restore());

    test('the picker opens on the current value, in UTC', () => {
      expect(picker.getProps()).toMatchObject({
        timeZoneName: 'UTC',
        value: new Date('2027-01-09T00:00:00Z'),
      });
    });

    test('the picked instant is read in UTC', async () => {
      await picker.pickInstant(new Date('2026-12-24T23:30:00Z'));

      expect(screen.getByText(/^Thu,? 24 Dec 2026$/)).toBeOnTheScreen();
    });
  },
);
