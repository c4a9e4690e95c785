@import './theme.css';
@import './controls.css';

main {
  display: grid;
  align-content: center;
  gap: 16px;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px 8px;
}

.stack {
  display: grid;
  gap: 12px;
}

.hero {
  display: grid;
  gap: 24px;
  padding: 24px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text);
  font-size: 1.5rem;
  font-weight: 800;
}

.artwork {
  width: calc(100% + 48px);
  margin: -24px -24px 0;
}

p {
  color: var(--text-muted);
  overflow-wrap: anywhere;
}

strong {
  color: var(--text);
  font-weight: 600;
}

a {
  color: var(--accent);
}

h2 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.2;
}

.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius-xl);
  background: var(--surface);
}

.error {
  padding: 12px 16px;
  border-radius: var(--radius-md);
  background: var(--warning-tint);
  color: var(--text);
}
