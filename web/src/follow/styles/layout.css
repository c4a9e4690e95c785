body {
  --top-bar-height: 68px;
  max-width: 1600px;
  margin: 0 auto;
}

b {
  font-weight: 800;
  word-spacing: 0.08em;
}

strong {
  font-weight: 600;
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: var(--top-bar-height);
  padding: 12px 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.0625rem;
  font-weight: 800;
}

.top-bar .brand {
  margin-right: auto;
}

/* The time zone, on a line of its own, labels every time below it. */
@media (max-width: 640px) {
  .segments + .segments {
    flex-basis: 100%;
  }
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}

.segments {
  display: flex;
  min-width: 0;
  padding: 0;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.segments label {
  position: relative;
  flex: auto;
  color: inherit;
  font-size: inherit;
}

.segments input {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: var(--radius-pill);
  appearance: none;
  background: none;
  cursor: pointer;
}

.segments span {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border-radius: var(--radius-pill);
  font-weight: 600;
  text-align: center;
}

.segments :checked + span {
  background: var(--text);
  color: var(--background);
  forced-color-adjust: none;
}

.segments label:active,
button:active {
  opacity: 0.7;
}

.message {
  width: min(100% - 16px, 460px);
  margin: 8vh auto 32px;
}

.message img {
  display: block;
  width: 100%;
  height: auto;
}

.message div {
  display: grid;
  gap: 12px;
  padding: 8px 24px 32px;
}

.message p {
  color: var(--text-muted);
  font-size: 1.0625rem;
}

.race {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 0 8px 16px;
}

.details {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 0 8px;
}

@media (min-width: 900px) {
  .race {
    grid-template-columns: minmax(0, 1fr) minmax(0, 440px);
    align-items: start;
    padding-left: 16px;
  }
}
