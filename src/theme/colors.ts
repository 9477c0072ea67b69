// The light and dark palettes. Each tone is a text colour with the tint that it stands on.

export const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  line: '#E5E7EB',
  fieldLine: '#8A919E',
  text: '#111827',
  secondary: '#4B5563',
  muted: '#6B7280',
  brand: '#0D7377',
  brandPressed: '#0B5F62',
  onBrand: '#FFFFFF',
  danger: '#B91C1C',
  accent: '#FF8F00',
  onAccent: '#111827',
  header: '#0D7377',
  headerEnd: '#084B4D',
  onHeader: '#FFFFFF',
  headerButton: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  lightbox: '#000000',
  tones: {
    brand: { text: '#0D7377', tint: '#E6F7F7' },
    success: { text: '#047857', tint: '#D1FAE5' },
    warning: { text: '#92400E', tint: '#FEF3C7' },
    danger: { text: '#B91C1C', tint: '#FEE2E2' },
    info: { text: '#1D4ED8', tint: '#DBEAFE' },
    neutral: { text: '#4B5563', tint: '#F3F4F6' },
  },
};

export type Palette = typeof light;
export type Tone = keyof Palette['tones'];
export type ColorName = Exclude<keyof Palette, 'tones'>;

export const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  fieldLine: '#718096',
  text: '#F9FAFB',
  secondary: '#CBD5E1',
  muted: '#A3B1C4',
  brand: '#14B8A6',
  brandPressed: '#2DD4BF',
  onBrand: '#032324',
  danger: '#FCA5A5',
  header: '#0B5F62',
  headerEnd: '#063738',
  tones: {
    brand: { text: '#5EEAD4', tint: '#0C3F42' },
    success: { text: '#6EE7B7', tint: '#064E3B' },
    warning: { text: '#FCD34D', tint: '#4D320B' },
    danger: { text: '#FCA5A5', tint: '#581C22' },
    info: { text: '#A5CDFE', tint: '#1E3672' },
    neutral: { text: '#CBD5E1', tint: '#2C3A4F' },
  },
};
