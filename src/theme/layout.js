export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};

export const radii = {
  bar: 4,
  cell: 6,
  label: 8,
  control: 12,
  card: 12,
  dialog: 20,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  control: 48,
  rail: 96,
  tabBar: 60,
  detailPanel: 360,
  wideDetailPanel: 672,
};

/** Minimum window widths. */
export const breakpoints = { tablet: 600, wide: 1024 };

export const shadows = {
  segment: { boxShadow: '0 1px 3px rgba(2, 21, 38, 0.14)' },
  toast: { boxShadow: '0 6px 16px rgba(2, 21, 38, 0.2)' },
  bottomSheet: { boxShadow: '0 -4px 16px rgba(2, 21, 38, 0.14)' },
  dialog: { boxShadow: '0 16px 40px rgba(2, 21, 38, 0.25)' },
};
