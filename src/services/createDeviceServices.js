import Icon from '@react-native-vector-icons/material-design-icons/static';
import { setStringAsync } from 'expo-clipboard';
import Config from 'react-native-config';
import { getLocales, getTimeZone } from 'react-native-localize';
import { createApiClient } from '@/api/client';
import DateTimePicker from './DateTimePicker';
import * as documents from './documents';
import Image from './Image';
import * as images from './images';
import * as keychain from './keychain';
import * as permissions from './permissions';
import { shareCsvFile } from './shareCsvFile';
import * as uploads from './uploads';
import Video from './Video';

export function createDeviceServices() {
  return {
    apiClient: createApiClient(Config.API_URL),
    copyText: setStringAsync,
    createWebSocket: url => new WebSocket(url),
    DateTimePicker,
    documents,
    getLocaleTags: () => getLocales().map(locale => locale.languageTag),
    getTimeZone,
    Icon,
    Image,
    images,
    keychain,
    permissions,
    shareCsvFile,
    uploads,
    Video,
  };
}
