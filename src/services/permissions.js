import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

/** Android 12L, the last version with READ_EXTERNAL_STORAGE. */
const LAST_STORAGE_PERMISSION_API_LEVEL = 32;

/**
 * Resolves with whether the app may read the files that the user picks. It prompts only where
 * the platform has such a permission; elsewhere the system picker itself grants access.
 */
export async function requestFileAccess() {
  if (
    Platform.OS !== 'android' ||
    Platform.Version > LAST_STORAGE_PERMISSION_API_LEVEL
  ) {
    return true;
  }
  return (
    (await request(PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE)) ===
    RESULTS.GRANTED
  );
}

export function openAppSettings() {
  return openSettings('application');
}
