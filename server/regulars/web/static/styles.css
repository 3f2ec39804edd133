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
  --fill-on-inverse: rgb(246 244 238 / 15%);
  --accent: #cdeb4b;
  --text-on-accent: #1d2418;
  --accent-soft: #edf6c4;
  --accent-text: #55660a;
  --border: #8f927f;
  --success: #1e6b34;
  --success-soft: #e2f2e4;
  --danger: #b42318;
  --danger-soft: #fde7e4;
  --warning: #7a5200;
  --warning-soft: #fff0c7;
  --selected: #1d2418;
  --text-on-selected: #f6f4ee;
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
    --warning: #f5cd6b;
    --warning-soft: #3a2e10;
    --selected: #f2f2ea;
    --text-on-selected: #1d2418;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 16px 16px 48px;
  background: var(--background);
  color: var(--text-primary);
  font: 500 1rem/1.4 Manrope, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main, form, .card, .introduction {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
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
  min-height: 44px;
  margin-bottom: 12px;
  font-size: 1.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.introduction { margin: 20px 0 12px; }
.secondary, .caption { color: var(--text-secondary); }
.caption { font-size: 0.8125rem; }
.caption a { color: inherit; font-weight: inherit; }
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
.icon-circle.small { flex: none; width: 40px; height: 40px; margin: 0; }
.icon-circle.small .icon { width: 18px; }

.notice {
  display: flex;
  align-items: flex-start;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--warning-soft);
  color: var(--warning);
}

.notice .icon { height: 1.4rem; }
.notice.success { background: var(--success-soft); color: var(--success); }
.notice.danger { background: var(--danger-soft); color: var(--danger); }

body.document { max-width: 44rem; line-height: 1.55; }
.document main { margin-top: 32px; }
.document h2 { margin-top: 16px; }
.document ul { padding-left: 20px; }
.document li + li { margin-top: 8px; }
