import { createApiClient } from '@/api/client';
import GlyphIcon from '../GlyphIcon';
import DateTimePicker from './DateTimePicker';
import * as documents from './documents';
import Image from './Image';
import * as images from './images';
import * as keychain from './keychain';
import * as permissions from './permissions';
import { shareCsvFile } from './shareCsvFile';
import * as uploads from './uploads';
import Video from './Video';

export function createBrowserServices() {
  return {
    apiClient: createApiClient(window.FLOORSIGHT_API_URL),
    copyText: text => navigator.clipboard.writeText(text),
    createWebSocket: url => new WebSocket(url),
    DateTimePicker,
    documents,
    getLocaleTags: () => navigator.languages,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    Icon: GlyphIcon,
    Image,
    images,
    keychain,
    permissions,
    shareCsvFile,
    uploads,
    Video,
  };
}
