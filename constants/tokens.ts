export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const FONT = { medium: 'SpaceGrotesk-Medium', bold: 'SpaceGrotesk-Bold' } as const;

/** The least size of anything that is tapped. */
export const TOUCH = 44;
export const MAX_WIDTH = 640;
export const PRESSED_OPACITY = 0.55;
/** A second tap within this time of the first is taken for a slip. */
export const DOUBLE_TAP_MS = 400;
/** Keys and displays follow the system's font size this far. */
export const MAX_FONT_SCALE = 1.3;

export interface Surfaces {
  page: string;
  /** The header, tab bar and sheets. */
  bar: string;
  card: string;
  text: string;
}

export const LIGHT: Surfaces = { page: '#F0F4F8', bar: '#FFFFFF', card: '#FFFFFF', text: '#0B1120' };
export const DARK: Surfaces = { page: '#0B1120', bar: '#131D35', card: '#1A2540', text: '#F0F4FF' };

export const NAVY = '#0F172A';
export const SLATE = '#64748B';
export const DANGER = '#EF4444';
export const WARNING = '#F59E0B';
export const SCRIM = 'rgba(0, 0, 0, 0.55)';

export const FIRST_PALETTE = {
  background: '#F0F4F8',
  displayText: '#0B1120',
  numberKey: '#FFFFFF',
  operatorKey: '#DBEAFE',
  accent: '#2563EB',
};

export const FIRST_DARK_PALETTE: typeof FIRST_PALETTE = {
  background: DARK.page,
  displayText: DARK.text,
  numberKey: DARK.card,
  operatorKey: '#1E3A6E',
  accent: '#3B82F6',
};
