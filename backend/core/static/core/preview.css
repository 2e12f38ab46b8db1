/* A publication's console page. The preview keeps the app's day colours in both console themes. */

.preview-layout {
  align-items: start;
  display: grid;
  gap: 24px;
}

@media (width >= 1100px) {
  .preview-layout {
    grid-template-columns: 400px minmax(0, 640px);
  }

  .phone-preview {
    position: sticky;
    top: 16px;
  }

  .phone-preview > .stack {
    max-height: calc(100vh - 170px);
    overflow-y: auto;
  }
}

.phone-preview {
  background: #f8fafc;
  border: 1px solid #e2e8f0;
  border-radius: 16px;
  color: #0f172a;
  font-size: 16px;
  line-height: 1.45;
  overflow: hidden;
  overflow-wrap: anywhere;
}

.phone-preview > * {
  padding: 16px;
}

.phone-preview > header {
  background: #ffffff;
  border-bottom: 1px solid #e2e8f0;
  font-size: 15px;
  font-weight: 600;
}

.phone-preview > .stack > h2 {
  font-size: 22px;
  font-weight: 700;
  line-height: 1.25;
}

.phone-preview h3 {
  font-weight: 700;
}

.preview-card {
  background: #ffffff;
  border: 1px solid #e2e8f0;
  border-radius: 14px;
  padding: 14px;
}

.phone-preview small {
  color: #475569;
  display: block;
  font-size: 13px;
}
