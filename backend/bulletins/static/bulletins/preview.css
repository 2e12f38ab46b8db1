/* The callouts and checklist of a bulletin's preview. */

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
