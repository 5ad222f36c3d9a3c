export const spacing = { 0: 0, 2: 2, 4: 4, 8: 8, 12: 12, 16: 16, 24: 24, 32: 32, 48: 48 } as const;

export const sizes = {
  band: 6,
  avatar: 40,
  target: 44,
  field: 48,
  tab: 56,
  row: 62,
  illustration: 80,
  textarea: 96,
  column: 640,
} as const;

export const radii = { none: 0, cell: 8, field: 12, button: 16, card: 24, full: 9999 } as const;

export const durationsMs = { short: 180, long: 300 } as const;
