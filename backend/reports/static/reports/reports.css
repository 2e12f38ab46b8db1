/* Parts that the queue, the officer's page and the desktop drafts page share. */

:root {
  --teal-solid: #0f766e;
}

[data-tone] {
  --tint: #f1f5f9;
  --edge: #475569;
  --ink: #1e293b;
}
[data-tone="submitted"] {
  --tint: #eff6ff;
  --edge: #2563eb;
  --ink: #1e40af;
}
[data-tone="under_review"],
[data-tone="confidential"] {
  --tint: #f0fdfa;
  --edge: #0d9488;
  --ink: #115e59;
}
[data-tone="acceptable"] {
  --tint: #dcfce7;
  --edge: #15803d;
  --ink: #166534;
}
[data-tone="caution"],
[data-tone="tolerable"] {
  --tint: #fef3c7;
  --edge: #b45309;
  --ink: #92400e;
}
[data-tone="intolerable"] {
  --tint: #fee2e2;
  --edge: #b91c1c;
  --ink: #991b1b;
}

.dark [data-tone] {
  --tint: color-mix(in srgb, var(--edge) 30%, var(--surface));
  --ink: color-mix(in srgb, var(--edge) 25%, #ffffff);
}

:root .report-label[data-tone="critical"] {
  --tint: #b91c1c;
  --edge: #b91c1c;
  --ink: #ffffff;
}

.report-labels {
  display: inline-flex;
  flex-wrap: wrap;
  gap: 6px;
}

.report-label {
  background: var(--tint);
  border: 1px solid color-mix(in srgb, var(--edge) 35%, var(--tint));
  border-radius: 8px;
  color: var(--ink);
  font-size: 12px;
  font-weight: 600;
  line-height: 22px;
  padding: 0 8px;
  white-space: nowrap;
}

.report-summary {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
  text-align: left;
}
.report-summary > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.report-summary strong {
  color: var(--text);
  font-weight: 600;
}
.report-summary span {
  color: var(--color-base-600);
  font-size: 13px;
  font-weight: 400;
}
.dark .report-summary span {
  color: var(--color-base-400);
}
.field-format_summary .report-summary {
  max-width: 30vw;
}

.report-text {
  color: var(--text);
  font-size: 15px;
  line-height: 1.6;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

.report-notice {
  background: var(--tint);
  border-left: 3px solid var(--edge);
  border-radius: 12px;
  color: var(--ink);
  display: flex;
  gap: 12px;
  line-height: 1.5;
  overflow-wrap: anywhere;
  padding: 12px 16px;
}
.report-notice strong {
  display: block;
  font-size: 15px;
  font-weight: 600;
}
.report-notice .material-symbols-outlined {
  font-size: 22px;
}

.photo-grid {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin: 12px 0;
}
.photo-grid img {
  border: 1px solid var(--border);
  border-radius: 10px;
  height: 108px;
  object-fit: cover;
  width: 144px;
}

.field-describe_age {
  white-space: nowrap;
}
