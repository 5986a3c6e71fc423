:root {
  color-scheme: light dark;
  --page: light-dark(#ffffff, #0a0b14);
  --bar: light-dark(#f8f8fd, #111320);
  --inset: light-dark(#f0f0f8, #1a1d2e);
  --card: light-dark(#ffffff, #0d0e18);
  --line: light-dark(#e5e7eb, #1e2038);
  --ink: light-dark(#1a1b2e, #e2e8f0);
  --soft-ink: light-dark(#4b5563, #94a3b8);
  --faint: light-dark(#6b7280, #64748b);
  --accent-ink: light-dark(#4f46e5, #818cf8);
  --accent-wash: light-dark(#6366f11f, #6366f126);
  --accent-fill: #4f46e5;
  --bad: light-dark(#b91c1c, #f87171);
  --bad-fill: #dc2626;
  --on-fill: #ffffff;
  --target: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.5 'Noto Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

button,
input {
  font: inherit;
}
