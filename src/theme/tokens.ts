import { Platform, type TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  pageTitle: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700', letterSpacing: -0.2 },
  header: { fontSize: 18, lineHeight: 23, fontWeight: '700' },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  control: { fontSize: 15, lineHeight: 21 },
  section: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  chip: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  subtitle: { fontSize: 13, lineHeight: 18 },
  code: {
    fontSize: 13,
    lineHeight: 19,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
  tab: { fontSize: 10, lineHeight: 13, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SIZES = {
  touchTarget: 44,
  headerButton: 48,
  tabBar: 60,
  button: 52,
  chip: 36,
  ring: 24,
  row: 64,
  formRow: 50,
  icon: 20,
};

export const RADII = { card: 28, smallCard: 22, sheet: 32, tile: 12, valueChip: 8, capsule: 999 };

export const GUTTERS = { card: 16, list: 18, sheet: 20 };

export const SHADOWS = {
  card: '0 1px 6px rgba(0, 0, 0, 0.04)',
  floating: '0 1px 12px rgba(0, 0, 0, 0.07)',
  thumb: '0 1px 3px rgba(0, 0, 0, 0.2)',
};

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** The largest scale that the layouts hold. iOS offers up to 3.6. */
export const MAX_FONT_SCALE = 2;
/** Headers and the tab bar have a fixed height, so their text scales less than content does. */
export const MAX_BAR_FONT_SCALE = 1.3;
