// A browser has no file permission. Set this localStorage key to `denied` to preview a denial.
const FILE_ACCESS_KEY = 'floorsight.fileAccess';

export async function requestFileAccess() {
  return localStorage.getItem(FILE_ACCESS_KEY) !== 'denied';
}

/** Acts like a user who turns the permission on in Settings. */
export async function openAppSettings() {
  localStorage.removeItem(FILE_ACCESS_KEY);
}
