export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  border: '#E2E8F0',
  focusBorder: '#1B9BD7',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#5B6B82',
  primary: '#0E7BB0',
  onPrimary: '#FFFFFF',
  link: '#0B6E9F',
  primaryTint: '#E6F3FA',
  banner: '#0E7BB0',
  onBanner: '#FFFFFF',
  codeCard: '#F4C24B',
  onCodeCard: '#0F172A',
  codeChip: '#FDF0CC',
  onCodeChip: '#0F172A',
  success: '#1F7A38',
  successTint: '#E7F6EC',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  danger: '#C81E1E',
  onDanger: '#FFFFFF',
  dangerTint: '#FEF2F2',
  selectedSegment: '#FFFFFF',
  switchTrack: '#8494AB',
  switchThumb: '#FFFFFF',
  toast: '#0F172A',
  onToast: '#FFFFFF',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#0B1220',
  surface: '#151E2E',
  border: '#273449',
  focusBorder: '#5CC0F0',
  text: '#F1F5F9',
  textSecondary: '#B4C0D3',
  textMuted: '#93A3BA',
  primary: '#5CC0F0',
  onPrimary: '#04202F',
  link: '#5CC0F0',
  primaryTint: '#12304A',
  banner: '#12304A',
  onBanner: '#FFFFFF',
  codeCard: '#F4C24B',
  onCodeCard: '#0F172A',
  codeChip: '#33290F',
  onCodeChip: '#F4C24B',
  success: '#6EDB94',
  successTint: '#12301F',
  warning: '#FCD34D',
  warningTint: '#33290F',
  danger: '#FCA5A5',
  onDanger: '#3B1619',
  dangerTint: '#3B1619',
  selectedSegment: '#475569',
  switchTrack: '#5B6B82',
  switchThumb: '#FFFFFF',
  toast: '#F1F5F9',
  onToast: '#0F172A',
};

/** The logo and the map pins are the same in both colour schemes. */
export const brandColors = {
  blue: '#0E7BB0',
  yellow: '#F4C24B',
  white: '#FFFFFF',
};

export type Tone = 'info' | 'success' | 'warning' | 'danger';

export const toneColors: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  info: { foreground: 'link', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
