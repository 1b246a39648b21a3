/** The area types in display order. Each has the label `areas.types.<type>`. */
export const AREA_TYPE_DEFINITIONS = {
  department: { icon: 'view-dashboard-outline', tone: 'info' },
  aisle: { icon: 'view-column-outline', tone: 'positive' },
  display: { icon: 'star-four-points-outline', tone: 'warning' },
};

export const AREA_TYPES = Object.keys(AREA_TYPE_DEFINITIONS);

/** An area's minimum width and height, as a fraction of the plan's. */
export const MIN_AREA_SIZE = 0.02;
