import { buildStore } from '../fakeOperations/stores';
import { pressControl, renderApp } from './renderApp';

/** Starts the app with one store, and follows its dashboard's button `linkName`. */
export async function openStoreScreen(linkName, options) {
  const app = await renderApp({ stores: [buildStore()], ...options });
  await pressControl(/Harbor Mall/);
  await pressControl(linkName);
  return app;
}
