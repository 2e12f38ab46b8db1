/* The console's front page. Its accents are the app's, and red always means overdue or urgent. */

.dashboard {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
}

.dashboard .list-toolbar {
  margin-bottom: 4px;
}

.accent-blue {
  --accent: #2563eb;
}

.accent-sky {
  --accent: #0369a1;
}

.accent-violet {
  --accent: #7c3aed;
}

.accent-teal {
  --accent: #0f766e;
}

.accent-slate {
  --accent: #475569;
}

.accent-red {
  --accent: #b91c1c;
  --text: var(--danger);
}

.dashboard-alert {
  align-items: center;
  background: #b91c1c;
  border-radius: 14px;
  color: #ffffff;
  display: flex;
  font-size: 15px;
  font-weight: 600;
  gap: 10px;
  padding: 12px 16px;
}

.dashboard-figures {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
}

.dashboard-figure {
  align-content: start;
  align-items: center;
  background: color-mix(in srgb, var(--accent) 7%, var(--surface));
  border: 1px solid color-mix(in srgb, var(--accent) 25%, var(--surface));
  border-radius: 14px;
  display: grid;
  gap: 12px;
  grid-template-columns: auto 1fr;
  padding: 16px;
}

.dashboard-figure:hover {
  border-color: var(--accent);
}

.dashboard-figure .material-symbols-outlined {
  background: var(--accent);
  border-radius: 10px;
  color: #ffffff;
  font-size: 20px;
  padding: 8px;
}

.dashboard-figure strong {
  color: var(--text);
  font-size: 28px;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.dashboard-figure-label {
  font-size: 13px;
  font-weight: 500;
  grid-column: 1 / -1;
}

.dashboard-row {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
}

@media (min-width: 1100px) {
  .dashboard-row {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
}

.dashboard-panel {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 14px;
  display: flex;
  flex-direction: column;
  padding: 18px 20px;
}

.dashboard-panel header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  justify-content: space-between;
  margin-bottom: 14px;
}

.dashboard-panel h3 {
  color: var(--text);
  font-size: 16px;
  font-weight: 700;
}

.dashboard-panel strong {
  color: var(--text);
  font-weight: 600;
}

.dashboard-empty {
  display: grid;
  gap: 8px;
  justify-items: center;
  margin: auto;
  padding: 24px 0;
}

.dashboard-empty .material-symbols-outlined {
  color: var(--color-base-400);
  font-size: 32px;
}

.type-safety {
  background: #0d9488;
}

.type-hazard {
  background: #7dd3fc;
}

.type-confidential {
  background: #4f46e5;
}

.trend-legend {
  display: flex;
  font-size: 13px;
  gap: 14px;
}

.trend-legend span {
  border-radius: 3px;
  display: inline-block;
  height: 10px;
  margin-right: 6px;
  width: 10px;
}

.trend {
  display: grid;
  font-size: 12px;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  margin-top: auto;
  text-align: center;
}

.trend a {
  border-radius: 8px;
  display: block;
}

.trend a:hover,
.age-bands a:hover {
  background: color-mix(in srgb, var(--border) 40%, transparent);
}

.trend-plot {
  align-items: center;
  border-bottom: 1px solid var(--border);
  display: flex;
  flex-direction: column;
  height: 184px;
  justify-content: end;
  margin-bottom: 6px;
}

.trend-count {
  color: var(--text);
  font-weight: 600;
}

.trend-bar {
  border-radius: 5px 5px 0 0;
  display: flex;
  flex-direction: column-reverse;
  gap: 1px;
  height: calc(var(--percent) * 1.6px);
  overflow: hidden;
  width: min(32px, 64%);
}

.age-bands a {
  border-radius: 8px;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  justify-content: space-between;
  margin: 0 -8px;
  padding: 9px 8px;
}

.age-bands progress::-webkit-progress-value {
  background: #0d9488;
}

.age-bands progress::-moz-progress-bar {
  background: #0d9488;
}

.waiting-items li {
  align-items: center;
  border-top: 1px solid var(--border);
  display: flex;
  font-size: 13px;
  gap: 16px;
  justify-content: space-between;
  padding: 10px 0;
}

.waiting-items strong {
  display: block;
  font-size: 14px;
  overflow-wrap: anywhere;
}

.waiting-items a:hover strong,
.overdue-badge:hover {
  text-decoration: underline;
}

.overdue-badge {
  background: color-mix(in srgb, var(--accent) 10%, var(--surface));
  border-radius: 8px;
  color: var(--text);
  font-size: 12px;
  font-weight: 600;
  padding: 3px 8px;
  white-space: nowrap;
}
