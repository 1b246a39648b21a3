import { createApiClient } from '@/api/client';
import GlyphIcon from '../GlyphIcon';
import DateTimePicker from './DateTimePicker';
import * as documents from './documents';
import * as keychain from './keychain';
import { shareCsvFile } from './shareCsvFile';

export function createBrowserServices() {
  return {
    apiClient: createApiClient(window.FLOORSIGHT_API_URL),
    DateTimePicker,
    documents,
    getLocaleTags: () => navigator.languages,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    Icon: GlyphIcon,
    keychain,
    shareCsvFile,
  };
}
