export const colors = {
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f1f5f9',
  border: '#e2e8f0',
  outline: '#8492a6',
  heading: '#0f172a',
  body: '#1e293b',
  label: '#475569',
  muted: '#64748b',
  pale: '#cbd5e1',
  primary: '#4f46e5',
  primaryTint: '#eef2ff',
  primarySoft: '#a5b4fc',
  success: '#047857',
  warning: '#b45309',
  danger: '#dc2626',
  white: '#ffffff',
  black: '#000000',
  onPrimary: '#e0e7ff',
  ghost: 'rgba(255, 255, 255, 0.16)',
  faint: 'rgba(255, 255, 255, 0.08)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  tabBar: '#081625',
  tabActive: '#1e2b3c',
  tabIdle: '#94a3b8',
  call: '#0d1117',
  callStatus: '#4a9eff',
  sky: '#dbeafe',
  indigoGlow: '#6366f1',
  emeraldGlow: '#10b981',
};

/** Text colours with the tint that each is legible on. */
export const tones = {
  primary: { color: colors.primary, tint: colors.primaryTint },
  neutral: { color: colors.label, tint: colors.inset },
  waiting: { color: '#c2410c', tint: '#fff4e5' },
  underway: { color: '#5b21b6', tint: '#ede9fe' },
  done: { color: '#166534', tint: '#dcfce7' },
  refused: { color: '#b91c1c', tint: '#fee2e2' },
  success: { color: '#15803d', tint: '#f0fdf4' },
  error: { color: '#b91c1c', tint: '#fef2f2' },
  warning: { color: '#b45309', tint: '#fffbeb' },
  info: { color: '#0369a1', tint: '#f0f9ff' },
};

export const gradients = {
  card: ['#1d4ed8', '#4338ca', '#1e40af'],
  assistantHeader: ['#5a70d0', '#764ba2'],
  assistantButton: ['#676cd1', '#4e56cc'],
  booking: ['#0f766e', '#0c857b'],
  signIn: ['#0f172a', '#1e293b', '#000000'],
  urgent: ['#b91c1c', '#991b1b'],
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export const radius = { control: 12, row: 16, card: 20, hero: 24, sheet: 32, pill: 999 };
export const TARGET = 44;
export const TAB_BAR_HEIGHT = 68;

export const shadows = {
  header: { boxShadow: '0 2px 4px rgba(15, 23, 42, 0.05)' },
  card: { boxShadow: '0 6px 18px rgba(79, 70, 229, 0.09)' },
  floating: { boxShadow: '0 4px 12px rgba(78, 86, 204, 0.4)' },
};

export const type = {
  figure: { size: 34, weight: 800, color: 'heading' },
  title: { size: 24, weight: 700, color: 'heading' },
  section: { size: 18, weight: 800, color: 'heading' },
  row: { size: 16, weight: 700, color: 'heading' },
  strong: { size: 15, weight: 600, color: 'heading' },
  body: { size: 15, weight: 400, color: 'body' },
  small: { size: 13, weight: 400, color: 'label' },
  label: { size: 13, weight: 600, color: 'label' },
  caption: { size: 12, weight: 600, color: 'label' },
  overline: { size: 12, weight: 700, color: 'label', capitals: true },
};

const ARABIC_FACES = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold', 800: 'Bold' };

/** The font, size and line height of a text variant. Arabic has its own face and no capitals. */
export function fontOf(variant, language) {
  const { size, weight, capitals } = type[variant];
  if (language === 'ar') {
    const fontFamily = `IBMPlexSansArabic-${ARABIC_FACES[weight]}`;
    return { fontFamily, fontSize: size, lineHeight: Math.round(size * 1.55) };
  }
  return {
    fontSize: size,
    fontWeight: String(weight),
    lineHeight: Math.round(size * 1.35),
    ...(capitals && { textTransform: 'uppercase', letterSpacing: 0.8 }),
  };
}
