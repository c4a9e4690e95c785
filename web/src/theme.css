/* Design tokens and base styles for every web page. vite.config.js expands `@palette`. */
@import '@fontsource/archivo/latin-400.css';
@import '@fontsource/archivo/latin-600.css';
@import '@fontsource/archivo/latin-800.css';

:root {
  color-scheme: light dark;
  @palette light;
  --radius-md: 16px;
  --radius-lg: 24px;
  --radius-xl: 36px;
  --radius-pill: 999px;
}

@media (prefers-color-scheme: dark) {
  :root {
    @palette dark;
  }
}

/* The dark lead card. Its content uses the dark colours in both schemes. */
.hero {
  @palette dark warningTint text textMuted accent warning onAccent;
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
