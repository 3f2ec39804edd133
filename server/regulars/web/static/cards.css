.card.inverse {
  --text-secondary: var(--text-on-inverse-secondary);
  --accent-text: var(--accent);
  padding: 20px;
  border-radius: 28px;
  background: var(--surface-inverse);
  color: var(--text-on-inverse);
}

.card.soft { background: var(--accent-soft); }

.inverse h1, .inverse h2 { margin: 4px 0; font-size: 1.6875rem; }

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.row.top { align-items: flex-start; }
.venue, .facts p { display: flex; align-items: center; gap: 8px; }
.schedule { margin-top: -12px; }
.facts { display: grid; gap: 6px; }

.date-tile {
  display: grid;
  flex: none;
  min-width: 52px;
  padding: 8px;
  border-radius: 14px;
  background: var(--accent);
  color: var(--text-on-accent);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-transform: uppercase;
}

.date-tile strong { font-size: 1.375rem; }
.date-tile.inactive { background: var(--fill-on-inverse); color: var(--text-on-inverse); }

.chip {
  display: flex;
  align-items: center;
  gap: 4px;
  flex: none;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--background);
  color: var(--text-primary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.chip .icon { width: 0.8125rem; }
.chip.unanswered { background: var(--accent); color: var(--text-on-accent); }
.chip.waitlist { background: var(--warning-soft); color: var(--warning); }
.chip.confirmed, .chip.in { background: var(--success-soft); color: var(--success); }
.chip.cancelled { background: var(--danger-soft); color: var(--danger); }

.count {
  margin-right: 4px;
  font-size: 1.6875rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.2;
}

.segments { display: flex; gap: 3px; }
.segments span { flex: 1; height: 8px; border-radius: 4px; background: var(--surface-muted); }
.segments .filled { background: var(--accent-text); }

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--surface-muted);
}

progress::-webkit-progress-bar { background: var(--surface-muted); }
progress::-webkit-progress-value { border-radius: 4px; background: var(--accent-text); }
progress::-moz-progress-bar { border-radius: 4px; background: var(--accent-text); }

.stores { display: flex; gap: 12px; }
.stores .button { padding: 8px 12px; }
