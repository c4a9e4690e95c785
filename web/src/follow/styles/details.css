.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-md);
  background: var(--surface);
  overflow-wrap: anywhere;
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
}

.card-header h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

.next-stop {
  flex-flow: row wrap;
  gap: 12px 24px;
  border-color: transparent;
  background: var(--accent-tint);
}

.next-stop > :first-child {
  flex-grow: 1;
}

.next-stop b {
  font-size: 1.5rem;
  line-height: 1.25;
  letter-spacing: -0.015em;
}

.profile {
  width: 100%;
  height: 168px;
  overflow: visible;
  stroke-linejoin: round;
}

.profile text {
  fill: var(--text-muted);
  font-size: 12px;
}

.profile .grid-line {
  stroke: var(--border);
}

.profile .area {
  fill: currentColor;
  fill-opacity: 0.16;
}

.profile .line {
  fill: none;
  stroke: currentColor;
  stroke-width: 2.5;
}

.profile .ahead {
  color: var(--control-border);
}

.profile .covered {
  color: var(--accent);
}

.profile .checkpoint {
  fill: var(--surface);
  stroke: var(--text);
  stroke-width: 1.5;
}

.profile .runner {
  fill: var(--accent);
  stroke: var(--surface);
  stroke-width: 3;
}

.stops {
  container-type: inline-size;
  padding: 0;
  list-style: none;
}

.stops li {
  --marker-size: 1.75rem;
  position: relative;
}

.stop {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) max-content;
  gap: 0 12px;
  width: 100%;
  min-height: 44px;
  text-align: left;
}

.stop > span > * {
  display: block;
}

.stop-time {
  text-align: right;
}

.stop-schedule {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 8px;
  grid-column: 2 / -1;
}

.badge {
  margin-left: 4px;
  padding: 1px 8px;
  border-radius: var(--radius-pill);
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 600;
}

/* With enlarged text, the time moves below the name. */
@container (max-width: 15rem) {
  .stop {
    grid-template-columns: auto minmax(0, 1fr);
    row-gap: 4px;
  }

  .stop-time {
    grid-column: 2;
    text-align: left;
  }
}

.stops li:not(:last-child) {
  padding-bottom: 16px;
}

.stops li:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: calc(var(--marker-size) + 4px) auto -4px calc(var(--marker-size) / 2 - 1px);
  width: 2px;
  background: var(--border);
}

.stop-marker {
  display: grid;
  place-items: center;
  width: var(--marker-size);
  height: var(--marker-size);
  margin-top: 4px;
  border: 2px solid var(--control-border);
  border-radius: 50%;
  font-size: 0.75rem;
  font-weight: 600;
}

.stops li[data-state='passed']::before,
[data-state='passed'] .stop-marker {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

[data-state='next'] .stop-marker {
  border-color: var(--accent);
  box-shadow: 0 0 0 4px var(--accent-tint);
}

[data-state='next'] strong {
  color: var(--accent);
}

.footnote {
  display: grid;
  gap: 8px;
  padding: 0 16px 8px;
}

.footnote strong {
  user-select: all;
}
