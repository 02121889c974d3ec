:root {
  color-scheme: light dark;
  --text: light-dark(#111113, #ededef);
  --secondary-text: light-dark(#5e5e66, #a1a1a8);
  --surface: light-dark(#fff, #22252c);
  --fill: light-dark(rgb(0 0 0 / 6%), rgb(255 255 255 / 9%));
  --fill-strong: light-dark(rgb(0 0 0 / 16%), rgb(255 255 255 / 22%));
  --system-background: light-dark(#eef0f8, #14161b);
  --system-accent: light-dark(#3a5ba9, #aec6ff);
}

body {
  margin: 0;
  color: var(--text);
  font:
    14px/20px Inter,
    sans-serif;
}

/* No specificity, so that these resets never override the app's own styles. */
:where(h1, h2, p) {
  margin: 0;
}

:where(h1:not([class])) {
  font-size: 28px;
  font-weight: 600;
  line-height: 34px;
  letter-spacing: -0.02em;
}

:where(button:not([type])) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.note {
  color: var(--secondary-text);
  font-size: 12px;
  line-height: 18px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  text-align: left;

  &[role='switch']::after {
    content: '';
    flex: none;
    width: 40px;
    height: 24px;
    border-radius: 12px;
    background: radial-gradient(circle, var(--surface) 8px, transparent 8.75px) 0 0 / 24px 24px
      no-repeat var(--fill-strong);
    transition: background 0.15s;
  }

  &[aria-checked='true']::after {
    background-color: var(--system-accent);
    background-position-x: 16px;
  }
}
