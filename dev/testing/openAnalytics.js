import { buildStore } from '../fakeOperations/stores';
import { pressControl, renderApp } from './renderApp';

/** Starts the app with one store, and opens a segment of the Analytics tab. */
export async function openAnalytics(segmentName, options) {
  const app = await renderApp({ stores: [buildStore()], ...options });
  await pressControl('Analytics', 'tab');
  await pressControl(new RegExp(segmentName), 'tab');
  return app;
}

/** Opens the picker chip of the setting `title`, and picks an option. */
export async function pickChipOption(title, optionName) {
  await pressControl(new RegExp(`^${title}:`));
  await pressControl(optionName, 'radio');
}

export async function pickRangePreset(presetName) {
  await pickChipOption('Date range', presetName);
  await pressControl('Apply');
}
