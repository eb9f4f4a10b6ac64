/** Colours over photos and in the black gallery, the same in every theme. */
const mediaColors = { media: '#000000', onMedia: '#FFFFFF', mediaOverlay: 'rgba(0, 0, 0, 0.72)' };

export const lightPalette = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#F3F4F6',
  onSurface: '#1A1A2E',
  onSurfaceVariant: '#5B6270',
  outline: '#E5E7EB',
  primary: '#6C2BD9',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EDE9FE',
  success: '#047857',
  successContainer: '#E7F8F1',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorContainer: '#FEE2E2',
  header: '#6C2BD9',
  onHeader: '#FFFFFF',
  headerContainer: '#5A23B8',
  inverseSurface: '#1A1A2E',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#C4B5FD',
  backdrop: 'rgba(11, 15, 26, 0.5)',
  ...mediaColors,
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  background: '#0B0F1A',
  surface: '#141926',
  surfaceVariant: '#1E2536',
  onSurface: '#F9FAFB',
  onSurfaceVariant: '#A3ACBD',
  outline: '#2A3247',
  primary: '#A78BFA',
  onPrimary: '#1A1033',
  primaryContainer: '#2A2050',
  success: '#34D399',
  successContainer: '#0C2E25',
  warning: '#FBBF24',
  warningContainer: '#35270A',
  error: '#F87171',
  onError: '#1F0708',
  errorContainer: '#3A1618',
  header: '#2A2050',
  onHeader: '#F9FAFB',
  headerContainer: '#1D163B',
  inverseSurface: '#EDE9FE',
  inverseOnSurface: '#1A1A2E',
  inversePrimary: '#5A23B8',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  ...mediaColors,
};

/** Every text pair has a contrast ratio of at least 7:1. */
export const garagePalette: Palette = {
  background: '#000000',
  surface: '#111111',
  surfaceVariant: '#222222',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#E5E5E5',
  outline: '#8A8A8A',
  primary: '#FFD60A',
  onPrimary: '#000000',
  primaryContainer: '#332B00',
  success: '#6EE7B7',
  successContainer: '#06281D',
  warning: '#FDBA74',
  warningContainer: '#331A00',
  error: '#FCA5A5',
  onError: '#000000',
  errorContainer: '#330A0A',
  header: '#000000',
  onHeader: '#FFFFFF',
  headerContainer: '#222222',
  inverseSurface: '#FFFFFF',
  inverseOnSurface: '#000000',
  inversePrimary: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.8)',
  ...mediaColors,
};

/** A text colour with its tinted background, for badges, icon squares and notices. */
export const TONES = {
  neutral: { content: 'onSurfaceVariant', container: 'surfaceVariant' },
  primary: { content: 'primary', container: 'primaryContainer' },
  success: { content: 'success', container: 'successContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
  solid: { content: 'onPrimary', container: 'primary' },
} satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
