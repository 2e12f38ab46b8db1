/* Additions to django-unfold's stylesheet, shared by every console page. */

:root {
  --surface: #ffffff;
  --border: var(--color-base-200);
  --text: var(--color-base-900);
  --link: var(--color-primary-600);
}

.dark {
  --surface: var(--color-base-900);
  --border: var(--color-base-800);
  --text: var(--color-base-100);
  --link: var(--color-primary-400);
}

.text-link {
  color: var(--link);
  text-decoration: underline;
}

.copyable {
  overflow-wrap: anywhere;
  user-select: all;
}

.brand {
  display: grid;
  gap: 8px;
  justify-items: center;
  margin-bottom: 32px;
  text-align: center;
}

.brand h1,
.page-heading h2 {
  color: var(--text);
  font-size: 24px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.4;
}

.section-heading {
  color: var(--text);
  font-size: 16px;
  font-weight: 600;
  margin: 32px 0 12px;
}

.tile-grid {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
}

.tile {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 14px;
  color: var(--text);
  display: flex;
  font-size: 15px;
  font-weight: 600;
  gap: 12px;
  padding: 16px;
}

.tile:hover {
  border-color: var(--link);
}

.tile .tile-icon {
  background: var(--color-primary-600);
  border-radius: 10px;
  color: #ffffff;
  font-size: 20px;
  padding: 8px;
}
