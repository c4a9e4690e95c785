form label {
  display: grid;
  gap: 4px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

input:not([type='radio']),
select,
.button {
  width: 100%;
  border: 1px solid var(--control-border);
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 1.0625rem;
}

input:not([type='radio']),
select {
  min-height: 52px;
  padding: 0 12px;
  border-radius: var(--radius-md);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  border-radius: var(--radius-pill);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled {
  opacity: 0.65;
}

.button.primary {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
}

.button.danger {
  border: 0;
  background: var(--danger-tint);
  color: var(--danger);
}
