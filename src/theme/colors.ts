const sharedColors = {
  transparent: 'transparent',
  feature: '#233A68',
  featureAccent: '#5BE58B',
  featureDanger: '#FCA5A5',
  featureOverlay: 'rgba(255, 255, 255, 0.12)',
  featureOrnament: 'rgba(255, 255, 255, 0.06)',
  onFeature: '#FFFFFF',
  onFeatureSecondary: '#C3D0EA',
  onFeatureAccent: '#06210F',
  highlight: '#F59E0B',
  backdrop: 'rgba(6, 10, 18, 0.6)',
  shadow: 'rgba(13, 19, 32, 0.28)',
  paper: '#FFFFFF',
  ink: '#16223D',
};

export const lightColors = {
  ...sharedColors,
  background: '#F6F8F6',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF2EE',
  border: '#E2E9E4',
  text: '#16223D',
  textSecondary: '#566B5E',
  primary: '#1B7A33',
  primaryTint: '#E3F3E7',
  primarySoft: '#AFD0B8',
  onPrimary: '#FFFFFF',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B02A37',
  dangerTint: '#FDE8EA',
  info: '#0A58CA',
  infoTint: '#DBEAFE',
  purple: '#6D28D9',
  purpleTint: '#F3E8FF',
};

export const darkColors: typeof lightColors = {
  ...sharedColors,
  background: '#0D1320',
  surface: '#171F30',
  surfaceMuted: '#202A3F',
  border: '#27324A',
  text: '#F1F5F9',
  textSecondary: '#9FB0C3',
  primary: '#4ADE80',
  primaryTint: '#15352A',
  primarySoft: '#29624C',
  onPrimary: '#06210F',
  warning: '#FCD34D',
  warningTint: '#3A2F14',
  danger: '#FCA5A5',
  dangerTint: '#42202A',
  info: '#93C5FD',
  infoTint: '#1A2F52',
  purple: '#C4B5FD',
  purpleTint: '#2E2552',
};

export type ColorName = keyof typeof lightColors;

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger' | 'info' | 'purple';

/** Each pair has a contrast of at least 4.5 in both themes. */
export const TONES: Record<Tone, { color: ColorName; tint: ColorName }> = {
  neutral: { color: 'textSecondary', tint: 'surfaceMuted' },
  primary: { color: 'primary', tint: 'primaryTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  info: { color: 'info', tint: 'infoTint' },
  purple: { color: 'purple', tint: 'purpleTint' },
};
