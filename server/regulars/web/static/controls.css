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

.button.compact { flex: none; width: auto; min-height: 44px; padding: 8px 16px; }
.button.icon-only { width: 44px; min-height: 44px; padding: 0; background: none; }
.button:active { opacity: 0.7; }
.button.primary { background: var(--accent); color: var(--text-on-accent); }
.button.danger { background: var(--danger-soft); color: var(--danger); }
.button.large { min-height: 64px; font-size: 1.25rem; }

.field { display: grid; gap: 6px; }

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

.field input[aria-invalid] { border-color: var(--danger); }
.field-error { margin-top: -6px; color: var(--danger); font-size: 0.8125rem; }

.answers { display: flex; flex-wrap: wrap; gap: 10px; }

.answers .button {
  display: flex;
  flex: 1 1 0;
  justify-content: center;
  gap: 8px;
  min-width: max-content;
  padding: 8px 16px;
}

.answers .button.selected { background: var(--selected); color: var(--text-on-selected); }

.selected .icon {
  width: 26px;
  padding: 5px;
  border-radius: 50%;
  background: var(--accent);
  color: var(--text-on-accent);
}

.stepper { display: flex; align-items: center; gap: 8px; }
.stepper .button { width: 44px; min-height: 44px; padding: 0; }
.stepper .button:disabled { opacity: 0.4; cursor: default; }
.stepper output { min-width: 24px; font-weight: 700; text-align: center; }

.switch {
  flex: none;
  width: 48px;
  height: 28px;
  padding: 3px;
  border-radius: 14px;
  appearance: none;
  background: var(--surface-muted);
  cursor: pointer;
}

.switch::before {
  display: block;
  width: 22px;
  height: 22px;
  border-radius: 50%;
  background: var(--border);
  content: '';
}

.switch:checked { background: var(--accent); }
.switch:checked::before { margin-left: auto; background: var(--text-on-accent); }

.choice { width: 100%; border-width: 0; background: none; font: inherit; text-align: start; cursor: pointer; }
.list > .choice + .choice { border-top-width: 1px; }
.choice:active { opacity: 0.7; }
.choice:disabled { opacity: 0.5; cursor: default; }

.choice-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border: 2px solid var(--border);
  border-radius: 50%;
  color: transparent;
}

.choice-mark .icon { width: 16px; }
[aria-pressed='true'] > .choice-mark, .choice-mark:checked { border-color: var(--accent); background: var(--accent); color: var(--text-on-accent); }
input.choice-mark { margin: 0; appearance: none; cursor: pointer; }
input.choice-mark:disabled { cursor: default; }
input.choice-mark:disabled:not(:checked) { opacity: 0.4; }

input.choice-mark::before {
  width: 6px;
  height: 12px;
  margin-top: -3px;
  border: solid currentColor;
  border-width: 0 2px 2px 0;
  box-sizing: border-box;
  rotate: 45deg;
  content: '';
}
