/** Returns "Open until 21:00" and the like for the API's `opening`. */
export function describeOpening({ status, time }, t, format) {
  return t(`stores.opening.${status}`, {
    time: time && format.clockTime(time),
  });
}
