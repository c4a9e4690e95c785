.sheet[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 480px;
  max-height: calc(100dvh - 24px);
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: var(--radius-lg) var(--radius-lg) 0 0;
  background: var(--surface);
  color: var(--text);
  overflow-wrap: anywhere;
}

.sheet::backdrop {
  @palette dark scrim;
  background: var(--scrim);
}

.sheet-header {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 24px 16px 8px;
}

.sheet-header button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--surface-muted);
}

.sheet-content,
.entry-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.sheet-content {
  padding: 8px 16px 24px;
  overflow-y: auto;
  overscroll-behavior: contain;
}

.metrics.paired > div {
  flex-basis: 40%;
  min-width: max-content;
}

.passage {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.fields label {
  flex: auto;
}

.entry-form label :is(input:not([type='radio']), select) {
  background: var(--surface);
  font-weight: 600;
}

.entry-form label input:not([type='radio']) {
  appearance: none;
  font-size: 1.5rem;
}

@media (min-width: 640px) {
  .sheet[open] {
    margin: auto;
    border-radius: var(--radius-lg);
  }
}
