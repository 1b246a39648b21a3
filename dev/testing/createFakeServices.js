import uniqueId from 'lodash/uniqueId';
import { useImperativeHandle, useState } from 'react';
import { TextInput, View } from 'react-native';
import GlyphIcon from '../GlyphIcon';
import { createFakeWebSocket } from './createFakeWebSocket';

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

function Image({ label, ...props }) {
  return <View {...props} accessible role="img" aria-label={label} />;
}

/** A test reads the props of `video`, with `lastSeekSec`, and fires its events. */
function Video({ ref, ...props }) {
  const [lastSeekSec, setLastSeekSec] = useState();
  useImperativeHandle(ref, () => ({ seek: setLastSeekSec }));
  return <View {...props} testID="video" lastSeekSec={lastSeekSec} />;
}

export function createFakeServices({ apiClient, session, locale }) {
  let storedSession = session;
  return {
    apiClient,
    copyText: jest.fn(async () => {}),
    createWebSocket: jest.fn(createFakeWebSocket),
    DateTimePicker,
    documents: {
      pickDocument: jest.fn(async () => null),
      readDocument: jest.fn(),
    },
    getLocaleTags: () => [locale],
    getTimeZone: () => 'America/New_York',
    Icon: GlyphIcon,
    Image,
    images: {
      pickPhoto: jest.fn(async () => null),
      clearImageCache: jest.fn(async () => {}),
    },
    keychain: {
      readSession: async () => storedSession,
      async writeSession(newSession) {
        storedSession = newSession;
      },
      async deleteSession() {
        storedSession = null;
      },
    },
    permissions: {
      requestFileAccess: jest.fn(async () => true),
      openAppSettings: jest.fn(async () => {}),
    },
    shareCsvFile: jest.fn(async () => {}),
    uploads: {
      sendFile: jest.fn(async () => ({
        status: 201,
        body: { fileId: uniqueId('upload-') },
      })),
      releaseFile: jest.fn(async () => {}),
    },
    Video,
  };
}
