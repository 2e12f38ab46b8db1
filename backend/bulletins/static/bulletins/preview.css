/* A bulletin's console page. The preview keeps the app's day colours in both console themes. */

.bulletin-layout {
  align-items: start;
  display: grid;
  gap: 24px;
}

@media (width >= 1100px) {
  .bulletin-layout {
    grid-template-columns: 400px minmax(0, 640px);
  }
}

.bulletin-preview {
  background: #f8fafc;
  border: 1px solid #e2e8f0;
  border-radius: 16px;
  color: #0f172a;
  font-size: 16px;
  line-height: 1.45;
  overflow: hidden;
  overflow-wrap: anywhere;
}

.bulletin-preview > * {
  padding: 16px;
}

.bulletin-preview > header {
  background: #ffffff;
  border-bottom: 1px solid #e2e8f0;
  font-size: 15px;
  font-weight: 600;
}

.bulletin-preview > .stack > h2 {
  font-size: 22px;
  font-weight: 700;
  line-height: 1.25;
}

.bulletin-preview h3 {
  font-weight: 700;
}

.callout {
  background: var(--tint);
  border-left: 3px solid var(--edge);
  border-radius: 14px;
  padding: 12px 14px;
}

.callout-label {
  align-items: center;
  color: var(--label);
  display: flex;
  font-size: 13px;
  gap: 6px;
  text-transform: uppercase;
}

.callout-caution {
  --edge: #d97706;
  --label: #92400e;
  --tint: #fffbeb;
}

.callout-warning {
  --edge: #dc2626;
  --label: #991b1b;
  --tint: #fef2f2;
}

.callout-critical {
  --edge: #b91c1c;
  --label: #ffffff;
  --tint: #b91c1c;

  color: #ffffff;
}

.checklist {
  background: #ffffff;
  border: 1px solid #e2e8f0;
  border-radius: 14px;
}

.checklist li {
  align-items: center;
  display: flex;
  gap: 12px;
  padding: 12px 14px;
}

.checklist li + li {
  border-top: 1px solid #e2e8f0;
}

.checklist li::before {
  border: 2px solid #94a3b8;
  border-radius: 7px;
  content: "";
  flex: 0 0 24px;
  height: 24px;
}

.checklist small {
  color: #475569;
  display: block;
  font-size: 13px;
}
