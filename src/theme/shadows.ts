export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.1)' },
  raised: { boxShadow: '0 6px 18px rgba(15, 23, 42, 0.22)' },
} as const;
