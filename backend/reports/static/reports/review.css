/* The safety officer's page of one report. */

.report-heading {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  margin-bottom: 20px;
}

.report-layout {
  align-items: start;
  display: grid;
  gap: 24px;
  grid-template-columns: minmax(0, 1fr);
}

@container (min-width: 900px) {
  .report-layout {
    grid-template-columns: minmax(0, 1fr) 460px;
  }
}

.report-column {
  display: grid;
  gap: 24px;
  grid-template-columns: minmax(0, 1fr);
}

.report-facts {
  border-top: 1px solid var(--border);
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  margin-top: 20px;
  padding-top: 20px;
}
.report-facts dt {
  font-size: 12px;
}
.report-facts dd {
  color: var(--text);
  font-weight: 500;
  overflow-wrap: anywhere;
}

.thread {
  display: grid;
  gap: 12px;
}
.thread li[data-author] {
  border: 1px solid var(--border);
  border-radius: 14px 14px 14px 4px;
  justify-self: start;
  max-width: 85%;
  padding: 10px 14px;
}
.thread li[data-author="safety"] {
  --text: #ffffff;
  background: var(--teal-solid);
  border: 0;
  border-radius: 14px 14px 4px;
  color: var(--text);
  justify-self: end;
}
.thread small {
  font-size: 12px;
  font-weight: 600;
}

.reveal-entry {
  border-top: 1px solid var(--border);
  margin-top: 12px;
  padding-top: 12px;
}

.risk-matrix {
  border-collapse: separate;
  border-spacing: 3px;
  margin-bottom: 8px;
  table-layout: fixed;
  width: 100%;
}
.risk-matrix caption {
  color: var(--text);
  font-weight: 600;
  margin-bottom: 4px;
  text-align: left;
}
.risk-matrix th {
  font-size: 10px;
  font-weight: 500;
  line-height: 1.2;
}
.risk-matrix th[scope="row"] {
  text-align: left;
}
.risk-matrix label {
  background: var(--tint);
  border-radius: 8px;
  color: var(--ink);
  display: block;
  font-weight: 600;
  line-height: 44px;
  position: relative;
  text-align: center;
}
.risk-matrix input {
  appearance: none;
  border-radius: 8px;
  cursor: pointer;
  height: 100%;
  inset: 0;
  position: absolute;
  width: 100%;
}
.risk-matrix label:has(:checked) {
  background: var(--edge);
  box-shadow:
    0 0 0 2px var(--surface) inset,
    0 0 0 2px var(--text);
  color: #ffffff;
}
.risk-matrix input:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
