const sharedColors = {
  accent: '#10b981',
  onAccent: '#06110d',
  accentTint: '#10b98125',
  accentHighlight: '#ffffff59',
  errorTint: '#f8717120',
  controlThumb: '#ffffff',
  switchTrack: '#0d9568',
  scrim: '#00000099',
  shadow: '#00000047',
};

export const darkColors = {
  ...sharedColors,
  page: '#081014',
  panel: '#0d171c',
  raised: '#132028',
  tabBar: '#050b0e',
  text: '#f3fbfa',
  textSecondary: '#a2b4b8',
  textTertiary: '#7a8f95',
  divider: '#1d2b32',
  inputBorder: '#486b7c',
  accentText: '#10b981',
  chart: '#10b981',
  favorite: '#fb7185',
  warning: '#f59e0b',
  // Opaque, because translucent amber turns khaki on the green card of the viewer's log.
  warningTint: '#33260f',
  error: '#f87171',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  ...sharedColors,
  page: '#ffffff',
  panel: '#f4f4f5',
  raised: '#e4e4e7',
  tabBar: '#fcfcfc',
  text: '#18181b',
  textSecondary: '#52525b',
  textTertiary: '#63636b',
  divider: '#e4e4e7',
  inputBorder: '#8a8a95',
  accentText: '#0a7350',
  chart: '#0d9568',
  favorite: '#e11d48',
  warning: '#92400e',
  warningTint: '#fdecc8',
  error: '#b91c1c',
};

/** Backgrounds of avatars and artwork placeholders. Text on them is `onAccent`. */
export const IDENTITY_COLORS = [
  '#e8a887',
  '#a98be8',
  '#87c7e8',
  '#87e8c4',
  '#e8d187',
  '#e887b0',
  '#b4e087',
  '#93a4f0',
] as const;

export function getIdentityColor(id: string | number): string {
  const checksum = [...String(id)].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_COLORS[checksum % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}

/** Appends an alpha channel to a six-digit hex `color`. `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
