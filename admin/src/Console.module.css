.bar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 8px 16px;
  background: var(--bar);
  border-bottom: 1px solid var(--line);
}

.bar a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--target);
  padding: 0 16px;
  border-radius: 8px;
  color: var(--soft-ink);
  font-weight: 600;
  text-decoration: none;
}

.bar a[aria-current] {
  background: var(--accent-wash);
  color: var(--accent-ink);
  text-decoration: underline;
  text-underline-offset: 0.4em;
}

.bar button {
  margin-left: auto;
}
