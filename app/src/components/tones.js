/** Colour token names for each status tone. */
export const TONES = {
  neutral: {foreground: 'textMuted', background: 'surfaceMuted'},
  accent: {foreground: 'accent', background: 'accentTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  danger: {foreground: 'danger', background: 'dangerTint'},
};
