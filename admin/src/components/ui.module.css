.page {
  display: grid;
  gap: 16px;
  max-width: 720px;
  margin: 0 auto;
  padding: 32px 16px;
}

.page h1 {
  font-size: min(2.25rem, 44px);
  line-height: 1.2;
}

.page h1 em {
  color: var(--accent-ink);
  font-style: normal;
}

.card {
  display: grid;
  gap: 16px;
  padding: 16px;
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 12px;
}

.card h2 {
  font-size: min(1.375rem, 34px);
}

.card img {
  max-width: 100%;
  max-height: 320px;
  border-radius: 8px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--target);
  padding: 0 16px;
  background: var(--inset);
  border: 1px solid var(--line);
  border-radius: 8px;
  color: var(--ink);
  font-weight: 600;
  cursor: pointer;
}

.button:disabled {
  opacity: 0.45;
  cursor: default;
}

.filled {
  composes: button;
}

.filled,
.button[aria-pressed='true'] {
  background: var(--accent-fill);
  color: var(--on-fill);
}

.destructive {
  composes: button;
  background: var(--bad-fill);
  color: var(--on-fill);
}

.field {
  display: grid;
  flex: 1 1 240px;
  gap: 4px;
  color: var(--soft-ink);
  font-size: 0.875rem;
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: var(--target);
  padding: 0 16px;
  background: var(--inset);
  border: 1px solid var(--faint);
  border-radius: 8px;
  color: var(--ink);
  font-size: 1rem;
  font-weight: 400;
}

.chip {
  align-self: center;
  padding: 2px 12px;
  background: var(--accent-wash);
  border: 1px solid;
  border-radius: 999px;
  color: var(--accent-ink);
  font-size: 0.875rem;
  font-weight: 600;
}

.soft {
  color: var(--soft-ink);
}

.fault {
  color: var(--bad);
}
