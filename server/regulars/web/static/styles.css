@font-face {
  font-family: Manrope;
  font-weight: 500;
  font-display: swap;
  src: url('Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  font-display: swap;
  src: url('Manrope-Bold.ttf');
}

:root {
  --background: #f6f4ee;
  --surface: #ffffff;
  --surface-muted: #ece8de;
  --surface-inverse: #1d2418;
  --text-primary: #1d2418;
  --text-secondary: #626757;
  --text-on-inverse: #f6f4ee;
  --text-on-inverse-secondary: #bfc5b2;
  --accent: #cdeb4b;
  --text-on-accent: #1d2418;
  --accent-soft: #edf6c4;
  --accent-text: #55660a;
  --border: #8f927f;
  --success: #1e6b34;
  --success-soft: #e2f2e4;
  --danger: #b42318;
  --danger-soft: #fde7e4;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #11140e;
    --surface: #1c2118;
    --surface-muted: #2a3024;
    --surface-inverse: #2a3320;
    --text-primary: #f2f2ea;
    --text-secondary: #a9af9c;
    --accent-soft: #2c3612;
    --accent-text: #cdeb4b;
    --border: #6f7563;
    --success: #8fdca2;
    --success-soft: #17321f;
    --danger: #ff9c90;
    --danger-soft: #3d1b17;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 24px 16px 48px;
  background: var(--background);
  color: var(--text-primary);
  font: 500 1rem/1.4 Manrope, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main, form, .card, .introduction {
  display: grid;
  gap: 12px;
}

h1, h2 {
  letter-spacing: -0.02em;
  line-height: 1.16;
  text-wrap: balance;
}

h1 { font-size: 2.125rem; }
h2 { font-size: 1.25rem; }
a { color: var(--accent-text); font-weight: 700; }

:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 32px;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.introduction { margin-bottom: 12px; }
.secondary, .caption { color: var(--text-secondary); }
.caption { font-size: 0.8125rem; }
.centered { text-align: center; text-wrap: balance; }
.multiline { white-space: pre-line; }

.overline {
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.card {
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 1.125rem;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-circle {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 4px;
  border-radius: 50%;
  background: var(--accent-soft);
  color: var(--accent-text);
}

.icon-circle .icon { width: 28px; }

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 999px;
  background: var(--surface-muted);
  color: var(--text-primary);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active { opacity: 0.7; }
.button.primary { background: var(--accent); color: var(--text-on-accent); }
.button.danger { background: var(--danger-soft); color: var(--danger); }
.button.large { min-height: 64px; font-size: 1.25rem; }

.field {
  display: grid;
  gap: 4px;
  font-size: 0.8125rem;
  font-weight: 700;
}

.field input {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: 500 1rem Manrope, system-ui, sans-serif;
}

.field-error { color: var(--danger); font-size: 0.8125rem; }

body.document { max-width: 44rem; line-height: 1.55; }
.document h2 { margin-top: 16px; }
.document ul { padding-left: 20px; }
.document li + li { margin-top: 8px; }
