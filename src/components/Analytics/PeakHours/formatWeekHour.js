/** "Sat 13:00 – 14:00". */
export function formatWeekHour({ weekday, hour }, format) {
  return `${format.weekday(weekday, 'shortWeekday')} ${format.hour(hour)} – ${format.hour(hour + 1)}`;
}
