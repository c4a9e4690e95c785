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

.segments {
  display: flex;
  padding: 0;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--surface-muted);
}

.segments label {
  position: relative;
  flex: 1;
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
  white-space: nowrap;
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
