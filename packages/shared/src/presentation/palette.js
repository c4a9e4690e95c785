// The colours of the app, the web pages and the crew sheet.

// Strava's orange, darkened until white text on it has a contrast of 4.5.
const BRAND_COLORS = {strava: '#CC4200', onStrava: '#FFFFFF'};

const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F5F6F3',
  surface: '#FFFFFF',
  surfaceMuted: '#E9ECE7',
  surfaceInverse: '#12241D',
  accentTint: '#DCF0E5',
  warningTint: '#FBEED2',
  dangerTint: '#FCE7E4',
  text: '#131A17',
  textMuted: '#55615B',
  accent: '#0A6B4A',
  warning: '#845200',
  danger: '#B3261E',
  info: '#1F4FA3',
  onAccent: '#FFFFFF',
  switchThumb: '#FFFFFF',
  controlBorder: '#76827B',
  border: '#DADFD8',
  scrim: 'rgba(6, 12, 9, 0.6)',
  // From the steepest descent to the steepest climb.
  grades: ['#1F4FA3', '#3F86C4', '#7C8781', '#A87F00', '#C2570C', '#B0231F', '#6B1746'],
};

const DARK_COLORS = {
  ...BRAND_COLORS,
  background: '#0B0F0D',
  surface: '#161C19',
  surfaceMuted: '#222A26',
  surfaceInverse: '#172E25',
  accentTint: '#27351A',
  warningTint: '#382C12',
  dangerTint: '#3D1D1A',
  text: '#F1F5F2',
  textMuted: '#A2AFA8',
  accent: '#BDEB5A',
  warning: '#F3BE55',
  danger: '#FF9186',
  info: '#86C3EE',
  onAccent: '#12241D',
  switchThumb: '#F1F5F2',
  controlBorder: '#75837B',
  border: '#2F3934',
  scrim: 'rgba(0, 0, 0, 0.7)',
  grades: ['#5C8DF0', '#86C3EE', '#8E9A93', '#F5DC6B', '#F7A440', '#F2664B', '#D9489A'],
};

export const PALETTE = {light: LIGHT_COLORS, dark: DARK_COLORS};
