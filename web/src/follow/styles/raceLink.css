body:has(.race-link) {
  max-width: 1080px;
}

.race-link .summary {
  position: relative;
  margin: 0 -8px;
  padding: 24px;
  overflow-wrap: anywhere;
}

.race-link h1 {
  font-size: 1.0625rem;
  font-weight: 600;
  letter-spacing: 0;
}

.lead {
  display: grid;
  gap: 12px;
  margin-top: 4px;
}

.lead h2,
.statement b,
.sheet h2 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.statement p {
  color: var(--text-muted);
}

.race-link .hero .lead-metric b {
  margin: 0;
  color: var(--accent);
  font-size: min(56px, 16vw);
  white-space: nowrap;
}

.race-link .lead-metric span {
  margin-right: 2px;
}

.race-link .hero .metrics .caption {
  font-size: 0.9375rem;
}

.race-link .metrics {
  column-gap: 16px;
}

.progress-card .lead-metric b {
  font-size: 1.5rem;
}

.caption.warning {
  color: var(--warning);
  font-weight: 600;
}

.entry-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
}

.entry-buttons .button {
  flex: auto;
  width: auto;
  padding: 0 16px;
}

.entry-buttons .primary {
  flex-grow: 4;
}

.button.compact {
  width: auto;
  min-height: 44px;
  padding: 4px 16px;
  font-size: 0.9375rem;
}

.later-stop {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding-top: 16px;
  border-top: 1px solid color-mix(in srgb, var(--text) 16%, transparent);
  text-align: left;
}

.later-stop > span {
  display: grid;
}

.note {
  padding: 12px 16px;
  border-radius: var(--radius-md);
  background: var(--accent-tint);
  font-size: 1.0625rem;
  font-weight: 600;
  white-space: pre-line;
}

.items {
  padding: 0;
  font-size: 1.0625rem;
  list-style: none;
}

.items li {
  padding: 8px 0;
}

.items li + li {
  border-top: 1px solid var(--border);
}

.location {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.location span {
  user-select: all;
}

.map-card,
.map-card #map {
  border-radius: var(--radius-md);
  isolation: isolate;
}

.last-entry {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: -4px 0;
}

.last-entry:empty {
  position: absolute;
}

.last-entry button {
  flex: none;
  min-width: 44px;
  min-height: 44px;
  color: var(--accent);
  font-weight: 600;
}

/* Two times then fit side by side, which keeps In on the first screen. */
@media (max-width: 359px) {
  .race-link .summary {
    gap: 12px;
  }

  .race-link .metrics > :not(.lead-metric) b {
    font-size: 1.25rem;
  }

  .race-link .hero .metrics > :not(.lead-metric) .caption {
    font-size: 0.8125rem;
  }
}

@media (min-width: 900px) {
  .race.race-link {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
