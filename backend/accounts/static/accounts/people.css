/* The account, device, approval and import pages. */

.role-choice {
  display: grid;
  margin-bottom: 4px;
  white-space: normal;
}

.role-choice b {
  color: var(--text);
  font-weight: 600;
}

.panel-list {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 960px);
  margin-top: 24px;
}

.panel-list .panel {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 14px;
  overflow-x: auto;
  padding: 20px;
}

.panel-list h3 {
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
  margin-bottom: 8px;
}

.plain-table {
  text-align: left;
  width: 100%;
}

.plain-table th {
  color: var(--text);
  font-weight: 600;
}

.plain-table :is(th, td) {
  overflow-wrap: break-word;
  padding: 8px 16px 8px 0;
  vertical-align: baseline;
}

.plain-table td {
  border-top: 1px solid var(--border);
}
