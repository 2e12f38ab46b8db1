/* The compliance record's overviews, and the header of its list. */

.segmented {
  background: var(--border);
  border-radius: 12px;
  display: flex;
  gap: 2px;
  padding: 3px;
}

.segmented a {
  border-radius: 9px;
  font-weight: 500;
  padding: 7px 14px;
}

.segmented a[aria-current] {
  background: var(--surface);
  color: var(--text);
  font-weight: 600;
}

.record-input {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 10px;
  color: var(--text);
  height: 38px;
  padding: 0 12px;
}

.dark .record-input {
  color-scheme: dark;
}

.record-notice {
  align-items: center;
  background: color-mix(in srgb, var(--link) 10%, var(--surface));
  border-radius: 10px;
  color: var(--text);
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 16px;
  padding: 10px 14px;
}

.record-figures {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  margin-bottom: 16px;
}

.record-figures a,
.record-panel {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 14px;
}

.record-figures a {
  display: grid;
  gap: 4px;
  padding: 14px 16px;
}

.record-figures a:is(:hover, [aria-current]) {
  border-color: var(--link);
}

.record-figures a[aria-current] {
  box-shadow: 0 0 0 1px var(--link);
}

.record-name {
  color: var(--text);
  display: block;
  font-weight: 600;
  overflow-wrap: anywhere;
}

#result_list .field-get_due_date {
  white-space: nowrap;
}

.record-detail {
  display: block;
  font-size: 13px;
  font-weight: 400;
}

.record-search,
.record-pages {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
  padding: 12px 16px;
}

.record-search [type="search"] {
  width: min(320px, 100%);
}

.record-pages span {
  margin-right: auto;
}

.record-scroll {
  overflow-x: auto;
}

.record-table {
  min-width: 720px;
  width: 100%;
}

.record-table tr {
  border-block: 1px solid var(--border);
}

.record-table :is(th, td) {
  padding: 10px 16px;
  text-align: left;
}

.record-table thead th {
  color: var(--text);
  font-weight: 600;
  white-space: nowrap;
}

.record-table td:first-of-type {
  width: 18%;
}

.record-table .is-numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  width: 10%;
}

.record-table td a {
  color: var(--link);
  font-weight: 500;
  padding: 12px 0 12px 24px;
}

.record-table a:hover {
  text-decoration: underline;
}

:is(.record-table, .record-figures) .is-overdue {
  color: var(--danger);
  font-weight: 700;
}

.record-empty {
  border-top: 1px solid var(--border);
  padding: 48px 16px;
  text-align: center;
}
