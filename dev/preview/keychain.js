const STORAGE_KEY = 'floorsight.session';

export async function readSession() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY));
}

export async function writeSession(session) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export async function deleteSession() {
  localStorage.removeItem(STORAGE_KEY);
}
