export type Hue = 'blue' | 'amber' | 'green' | 'violet' | 'red' | 'gray';

export interface Palette {
  colorScheme: 'light' | 'dark';
  canvas: string;
  surface: string;
  mutedSurface: string;
  selectedFill: string;
  text: string;
  secondaryText: string;
  /** Below 4.5:1 on a muted or tinted fill; use `secondaryText` there. */
  mutedText: string;
  primary: string;
  onPrimary: string;
  border: string;
  /** Row dividers and progress tracks, visible on `surface` and on `mutedSurface`. */
  divider: string;
  /** The background of a search match. */
  highlight: string;
  danger: string;
  link: string;
  switchTrack: { on: string; off: string };
  switchThumb: string;
  hues: Record<Hue, { fill: string; accent: string }>;
  /** Indexed by task priority. */
  priorities: [string, string, string, string];
}

/** The colours that text and icons can have. */
export type ContentColor =
  'text' | 'secondaryText' | 'mutedText' | 'primary' | 'onPrimary' | 'danger' | 'link';

export const LIGHT_PALETTE: Palette = {
  colorScheme: 'light',
  canvas: '#f9fafb',
  surface: '#ffffff',
  mutedSurface: '#f3f4f6',
  selectedFill: '#ebebee',
  text: '#111827',
  secondaryText: '#374151',
  mutedText: '#6b7280',
  primary: '#0f172a',
  onPrimary: '#ffffff',
  border: '#e5e7eb',
  divider: '#e5e7eb',
  highlight: '#fff3cd',
  danger: '#dc2626',
  link: '#2563eb',
  switchTrack: { on: '#374151', off: '#d1d5db' },
  switchThumb: '#ffffff',
  hues: {
    blue: { fill: '#e0ebff', accent: '#3672f4' },
    amber: { fill: '#fff3cd', accent: '#b7791f' },
    green: { fill: '#d9f5d6', accent: '#2f9e44' },
    violet: { fill: '#ece2fe', accent: '#7c3aed' },
    red: { fill: '#fee2e2', accent: '#dc2626' },
    gray: { fill: '#ebebee', accent: '#4b5563' },
  },
  priorities: ['#8b919c', '#b7791f', '#f2540f', '#dc2626'],
};

export const DARK_PALETTE: Palette = {
  colorScheme: 'dark',
  canvas: '#101010',
  surface: '#1f1f1f',
  mutedSurface: '#2c2c2e',
  selectedFill: '#323236',
  text: '#f3f4f6',
  secondaryText: '#d1d5db',
  mutedText: '#9ca3af',
  primary: '#e2e8f0',
  onPrimary: '#0f172a',
  border: '#333338',
  divider: 'rgba(255, 255, 255, 0.09)',
  highlight: '#5c4514',
  danger: '#f87171',
  link: '#60a5fa',
  switchTrack: { on: '#2f9e44', off: '#4b4b52' },
  switchThumb: '#ffffff',
  hues: {
    blue: { fill: '#17233d', accent: '#60a5fa' },
    amber: { fill: '#33280f', accent: '#f5b033' },
    green: { fill: '#14301a', accent: '#4ade80' },
    violet: { fill: '#281c42', accent: '#b794f6' },
    red: { fill: '#3b1717', accent: '#f87171' },
    gray: { fill: '#323236', accent: '#d1d5db' },
  },
  priorities: ['#8b919c', '#f5b033', '#f2540f', '#f87171'],
};

export const RECORDER_COLORS = { active: '#ff453a', inactive: '#4b4b52', onActive: '#ffffff' };

export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.4)';

export const LOGO_COLORS = { background: '#0f172a', sail: '#f5b033', hull: '#ffffff' };

export function getPriorityColor(palette: Palette, priority: number): string {
  return palette.priorities[priority] ?? palette.priorities[0];
}
