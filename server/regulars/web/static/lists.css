.card.list { gap: 0; padding: 0 16px; list-style: none; }
.list > * + * { border-top: 1px solid var(--surface-muted); }

.list-row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 12px 0;
  color: inherit;
  font-weight: inherit;
  text-decoration: none;
}

a.list-row:active, summary:active { opacity: 0.7; }
.grow { display: grid; flex: 1; min-width: 0; }

.grow.spaced { gap: 6px; padding-block: 2px 4px; }
.total { flex: none; font-variant-numeric: tabular-nums; }

.list-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  margin: 12px 4px 0;
}

details .card.list { margin-top: 8px; }

summary.list-row {
  min-height: 52px;
  padding: 0 16px;
  border-radius: 24px;
  background: var(--surface);
  cursor: pointer;
}

summary::-webkit-details-marker { display: none; }
details[open] summary .icon { rotate: 90deg; }

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  overflow: hidden;
  border-radius: 50%;
  background: var(--surface-inverse);
  color: var(--text-on-inverse);
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0;
  text-decoration: none;
  object-fit: cover;
}

.avatar.own { width: 44px; height: 44px; margin-left: auto; }

.group-picture {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  overflow: hidden;
  border-radius: 30%;
  background: var(--accent-soft);
  font-family: "Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji", sans-serif;
  font-size: 22px;
  line-height: 1;
}

.group-picture.large { width: 64px; height: 64px; background: var(--fill-on-inverse); font-size: 35px; }
.group-picture img { width: 100%; height: 100%; }

.amount { flex: none; font-variant-numeric: tabular-nums; font-weight: 700; }
.amount.credit { color: var(--success); }
