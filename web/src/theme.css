/* The app's design tokens (app/src/theme/tokens.js) and base styles, for every web page. */
@import '@fontsource/archivo/400.css';
@import '@fontsource/archivo/600.css';
@import '@fontsource/archivo/800.css';

:root {
  color-scheme: light dark;
  --background: #f5f6f3;
  --surface: #ffffff;
  --surface-muted: #e9ece7;
  --surface-inverse: #12241d;
  --accent-tint: #dcf0e5;
  --warning-tint: #fbeed2;
  --danger-tint: #fce7e4;
  --text: #131a17;
  --text-muted: #55615b;
  --accent: #0a6b4a;
  --warning: #845200;
  --danger: #b3261e;
  --on-accent: #ffffff;
  --control-border: #76827b;
  --border: #dadfd8;
  --radius-md: 16px;
  --radius-lg: 24px;
  --radius-xl: 36px;
  --radius-pill: 999px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0f0d;
    --surface: #161c19;
    --surface-muted: #222a26;
    --surface-inverse: #172e25;
    --accent-tint: #27351a;
    --warning-tint: #382c12;
    --danger-tint: #3d1d1a;
    --text: #f1f5f2;
    --text-muted: #a2afa8;
    --accent: #bdeb5a;
    --warning: #f3be55;
    --danger: #ff9186;
    --on-accent: #12241d;
    --control-border: #75837b;
    --border: #2f3934;
  }
}

/* The dark lead card. Its content uses the dark colours in both schemes. */
.hero {
  --warning-tint: #382c12;
  --text: #f1f5f2;
  --text-muted: #a2afa8;
  --accent: #bdeb5a;
  --warning: #f3be55;
  --on-accent: #12241d;
  overflow: hidden;
  border-radius: var(--radius-xl);
  background: var(--surface-inverse);
  color: var(--text);
}

*,
*::before,
*::after {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    400 0.9375rem/1.4 Archivo,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

.label {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.067em;
  text-transform: uppercase;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
