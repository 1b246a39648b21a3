/** The recommendation rules by kind, in display order. Their text is under `rules.kinds.<kind>`. */
export const RULE_DEFINITIONS = {
  highTrafficLowConversion: {
    icon: 'filter-outline',
    tone: 'negative',
    defaultThreshold: 5,
    maxThreshold: 100,
  },
  dwellDrop: {
    icon: 'timer-outline',
    tone: 'warning',
    defaultThreshold: 15,
    maxThreshold: 100,
  },
  eventLift: {
    icon: 'calendar-star',
    tone: 'positive',
    defaultThreshold: 10,
    maxThreshold: 1000,
  },
};

export const RULE_KINDS = Object.keys(RULE_DEFINITIONS);
