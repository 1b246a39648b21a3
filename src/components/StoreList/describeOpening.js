function isAlwaysOpen(openingHours) {
  return (
    openingHours.length === 7 &&
    openingHours.every(
      ({ open, close }) => open === close && open === openingHours[0].open,
    )
  );
}

/** Returns "Open until 21:00" and the like for the API's `opening` of a store with `openingHours`. */
export function describeOpening(
  { opening: { status, time }, openingHours },
  t,
  format,
) {
  return isAlwaysOpen(openingHours)
    ? t('stores.opening.alwaysOpen')
    : t(`stores.opening.${status}`, { time: time && format.clockTime(time) });
}
