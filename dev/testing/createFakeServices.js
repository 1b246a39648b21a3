import { TextInput } from 'react-native';
import GlyphIcon from '../GlyphIcon';

/** A test picks a value by changing the text of `date-time-picker`. */
function DateTimePicker({ value, onChange, onClose }) {
  function pickValue(newValue) {
    onClose();
    onChange(newValue);
  }
  return (
    <TextInput
      testID="date-time-picker"
      value={value}
      onChangeText={pickValue}
    />
  );
}

export function createFakeServices({ apiClient, session, locale }) {
  let storedSession = session;
  return {
    apiClient,
    DateTimePicker,
    documents: {
      pickDocument: jest.fn(async () => null),
      readDocument: jest.fn(),
    },
    getLocaleTags: () => [locale],
    getTimeZone: () => 'America/New_York',
    Icon: GlyphIcon,
    keychain: {
      readSession: async () => storedSession,
      async writeSession(newSession) {
        storedSession = newSession;
      },
      async deleteSession() {
        storedSession = null;
      },
    },
    shareCsvFile: jest.fn(async () => {}),
  };
}
