export const TABS = {
  calculator: { route: 'index', href: '/', icon: 'calculator', accent: '#3B82F6' },
  currency: { route: 'currency', href: '/currency', icon: 'cash', accent: '#059669' },
  base: { route: 'base', href: '/base', icon: 'code-slash', accent: '#7C3AED' },
  units: { route: 'units', href: '/units', icon: 'resize', accent: '#14B8A6' },
  settings: { route: 'settings', href: '/settings', icon: 'settings', accent: '#6366F1' },
} as const;

export type TabName = keyof typeof TABS;
export type KeypadTab = Exclude<TabName, 'settings'>;

export const TAB_NAMES = Object.keys(TABS) as TabName[];
