export const COLORS = {
  heading: '#0f172a',
  body: '#1e293b',
  label: '#475569',
  border: '#e2e8f0',
  inset: '#f1f5f9',
  white: '#ffffff',
};

export const TONES = {
  primary: { solid: '#4f46e5', tint: '#eef2ff' },
  success: { solid: '#047857', tint: '#dcfce7' },
  warning: { solid: '#b45309', tint: '#fffbeb' },
  danger: { solid: '#b91c1c', tint: '#fee2e2' },
  muted: { solid: '#64748b', tint: '#f1f5f9' },
};

export const TYPE = {
  title: { font: 'bold', size: 21, color: COLORS.heading },
  figure: { font: 'bold', size: 19, color: COLORS.heading },
  heading: { font: 'bold', size: 12.5, color: COLORS.heading },
  strong: { font: 'bold', size: 10, color: COLORS.heading },
  body: { font: 'regular', size: 10, color: COLORS.body },
  muted: { font: 'regular', size: 10, color: COLORS.label },
  column: { font: 'bold', size: 8.5, color: COLORS.label },
  caption: { font: 'regular', size: 8.5, color: COLORS.label },
};

export const lineHeight = style => style.size * 1.55;

export const PAGE = { width: 595.28, height: 841.89, margin: 44, top: 96, bottom: 780 };
export const WIDTH = PAGE.width - 2 * PAGE.margin;
export const GAP = 14;
