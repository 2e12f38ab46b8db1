/* The crew's desktop drafts page. */

.drafts-header {
  background: var(--surface);
  border-bottom: 1px solid var(--border);
  justify-content: space-between;
  padding: 12px 24px;
}
.drafts-header,
.drafts-header > * {
  align-items: center;
  display: flex;
  gap: 12px;
}
.drafts-header strong {
  color: var(--text);
  display: block;
  font-size: 15px;
  font-weight: 700;
}

.drafts-page {
  margin: 0 auto;
  max-width: 860px;
  padding: 32px 16px;
}
.drafts-page .stack {
  grid-template-columns: minmax(0, 1fr);
}
.drafts-page .report-icon {
  background: var(--teal-solid);
  border-radius: 10px;
  color: #ffffff;
  font-size: 20px;
  padding: 8px;
}

.drafts-empty {
  border: 1px dashed var(--color-base-400);
  border-radius: 14px;
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 48px 24px;
  text-align: center;
}
.drafts-empty strong {
  color: var(--text);
  font-size: 16px;
  font-weight: 700;
}

.draft-form fieldset {
  margin-bottom: 20px;
  min-width: 0;
}
.draft-form legend {
  color: var(--text);
  font-weight: 600;
  margin-bottom: 8px;
}
.draft-form :is(textarea, input[type="text"], input[type="datetime-local"]) {
  font-size: 15px;
  font-weight: 400;
  min-height: 44px;
}

.field-pair {
  display: grid;
  gap: 0 16px;
  grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
}

.event-time {
  position: relative;
}
.event-time output {
  font-size: 13px;
  position: absolute;
  right: 0;
  top: 0;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips label {
  border: 1px solid var(--border);
  border-radius: 22px;
  font-weight: 500;
  line-height: 42px;
  padding: 0 16px;
  position: relative;
}
.chips input {
  appearance: none;
  border-radius: 22px;
  cursor: pointer;
  height: 100%;
  inset: 0;
  position: absolute;
  width: 100%;
}
.chips label:has(:checked) {
  background: var(--teal-solid);
  border-color: var(--teal-solid);
  color: #ffffff;
}
.chips label:has([value=""]:checked) {
  background: var(--border);
  border-color: var(--border);
  color: var(--text);
}
.chips input:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 3px;
}

.confidential-notice {
  margin-bottom: 20px;
}
.draft-form:not(:has([value="confidential"]:checked)) .confidential-notice {
  display: none;
}

.draft-photos .photo-grid {
  margin-top: 0;
}
.draft-photos .photo-grid div {
  position: relative;
}
.draft-photos button {
  color: #ffffff;
  cursor: pointer;
  height: 44px;
  position: absolute;
  right: 0;
  top: 0;
  width: 44px;
}
.draft-photos button span {
  background: var(--color-base-800);
  border-radius: 50%;
  padding: 4px;
  vertical-align: middle;
}
.draft-photos input {
  max-width: 100%;
}
.draft-photos input::file-selector-button {
  border: 1px solid var(--border);
  border-radius: 10px;
  color: var(--text);
  cursor: pointer;
  font-weight: 500;
  height: 44px;
  margin-right: 12px;
  padding: 0 20px;
}
.draft-photos p {
  font-size: 13px;
  margin-top: 8px;
}

.emergency-option {
  align-items: center;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
  display: flex;
  gap: 16px;
  margin-bottom: 20px;
  padding: 12px 16px;
}
.emergency-option:has(:checked) {
  border-color: #dc2626;
}
.emergency-option input {
  accent-color: #b91c1c;
  appearance: auto;
  flex: none;
  height: 20px;
  width: 20px;
}
.emergency-option strong {
  color: var(--text);
  display: block;
  font-weight: 600;
}

.draft-actions {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 10px;
  bottom: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  justify-content: end;
  margin-top: 16px;
  padding: 12px 24px;
  position: sticky;
}
#autosave-status {
  margin-right: 8px;
}
#autosave-status:not([data-status="saved"]) {
  color: var(--color-red-600);
  font-weight: 600;
}
.dark #autosave-status:not([data-status="saved"]) {
  color: var(--color-red-400);
}
.draft-actions .text-link {
  margin-right: auto;
}

.draft-conflict {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 10px;
  margin-bottom: 24px;
  padding: 24px;
}
.draft-conflict table {
  margin-top: 12px;
  table-layout: fixed;
  width: 100%;
}
.draft-conflict tr > * {
  border-bottom: 1px solid var(--border);
  font-size: 14px;
  line-height: 1.5;
  padding: 10px 16px 10px 0;
  text-align: left;
  vertical-align: top;
}
.draft-conflict tr > :first-child {
  width: 20%;
}
.draft-conflict th {
  font-weight: 600;
}

/* Keeps a focused field and its error clear of the fixed actions. */
html {
  scroll-padding-bottom: 120px;
}

@media (max-width: 480px) {
  .draft-actions {
    padding: 8px;
  }
}
