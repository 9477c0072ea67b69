// Wording that features share.

/** "E214 · 2 days", without the parts that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
