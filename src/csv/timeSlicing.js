const SLICE_DURATION_MS = 16;

export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Like `Array.prototype.forEach`, but yields to the event loop about once per frame. */
export async function forEachInSlices(items, callback) {
  let index = 0;
  const runSlice = () => {
    const deadline = Date.now() + SLICE_DURATION_MS;
    for (; index < items.length && Date.now() < deadline; index += 1) {
      callback(items[index], index);
    }
  };
  while (index < items.length) {
    await yieldToEventLoop();
    runSlice();
  }
}

/** Like `Array.prototype.map`, but yields to the event loop about once per frame. */
export async function mapInSlices(items, callback) {
  const results = [];
  await forEachInSlices(items, (item, index) => {
    results.push(callback(item, index));
  });
  return results;
}
