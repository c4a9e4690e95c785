.overview {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

.summary {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px 24px 28px;
}

.summary h1 {
  margin-top: 4px;
  font-size: 1.5rem;
}

.status::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: currentColor;
}

[data-signal='live'] .status,
.accent {
  color: var(--accent);
}

[data-signal='lost'] .status {
  color: var(--warning);
}

.notice:empty {
  position: absolute;
}

.notice:not(:empty) {
  padding: 12px 16px;
  border-radius: var(--radius-md);
  background: var(--warning-tint);
}

.notice strong {
  color: var(--warning);
}

.metrics {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
}

.metrics:empty {
  display: none;
}

.metrics > div {
  flex-grow: 1;
}

.metrics b {
  font-size: 1.5rem;
  letter-spacing: -0.02em;
}

.lead-metric {
  flex-basis: 100%;
}

.lead-metric b {
  margin-right: 4px;
  font-size: 3.5rem;
  line-height: 1.1;
}

.lead-metric span {
  color: var(--text-muted);
  font-size: 1.0625rem;
  font-weight: 600;
  white-space: nowrap;
}

progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  appearance: none;
  background: color-mix(in srgb, var(--text) 16%, transparent);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  border-radius: var(--radius-pill);
  background: var(--accent);
}

progress::-moz-progress-bar {
  background: var(--accent);
}

@media (min-width: 900px) {
  .overview {
    position: sticky;
    top: 16px;
    min-height: calc(100vh - var(--top-bar-height) - 16px);
  }

  .summary {
    padding: 16px 32px 32px;
  }

  .overview h1 {
    font-size: 2rem;
  }
}

@media (min-width: 1200px) {
  .overview .metrics dd,
  .overview .metrics dd b {
    line-height: 1.1;
  }

  .overview .metrics dd b {
    font-size: 2.5rem;
  }

  .overview .lead-metric {
    flex-basis: auto;
  }
}
