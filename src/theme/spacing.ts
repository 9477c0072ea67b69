// A 4-point scale, and the shapes built on it.

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 12, card: 16, dialog: 20, sheet: 24, round: 999 } as const;

export const size = {
  touch: 44,
  button: 48,
  field: 56,
  rail: 232,
  readingColumn: 720,
  listPane: '48%',
  /** From this width, tabs become a rail and queues show list and detail together. */
  wideScreen: 900,
} as const;
