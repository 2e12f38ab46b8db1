/* Additions to django-unfold's stylesheet, shared by every console page. */

:root {
  --surface: #ffffff;
  --border: var(--color-base-200);
  --text: var(--color-base-900);
  --link: var(--color-primary-600);
  --danger: #b91c1c;
}

.dark {
  --surface: var(--color-base-900);
  --border: var(--color-base-800);
  --text: var(--color-base-100);
  --link: var(--color-primary-400);
  --danger: #ffb1b1;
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

.panel-list {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 960px);
  margin-top: 24px;
}

.panel {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 14px;
  overflow-x: auto;
  padding: 20px;
}

.panel h3 {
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

.role-choice {
  display: grid;
  margin-bottom: 4px;
  white-space: normal;
}

.role-choice b {
  color: var(--text);
  font-weight: 600;
}

.empty-list {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 0 0 10px 10px;
  display: grid;
  gap: 6px;
  justify-items: center;
  padding: 72px 24px;
  text-align: center;
}

.empty-list .material-symbols-outlined {
  color: var(--color-base-400);
  font-size: 44px;
}

.empty-list h2 {
  color: var(--text);
  font-size: 18px;
  font-weight: 600;
}

/* Two sets of checkboxes side by side start at the same height. */
.field-crew_groups {
  align-items: start;
}

/* With every role, the sidebar then fits a laptop's screen. */
#nav-sidebar-apps li a {
  height: 30px;
}

#nav-sidebar-apps h2 {
  margin-bottom: 0;
}

.stack {
  display: grid;
  gap: 12px;
}

.button-row:has(*) {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 20px;
}

.list-toolbar,
.list-toolbar-actions {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.list-toolbar {
  justify-content: space-between;
  margin-bottom: 16px;
}

.figure {
  color: var(--text);
  font-size: 22px;
  font-weight: 700;
}

.fact-list {
  display: grid;
  gap: 10px 24px;
  grid-template-columns: auto minmax(0, 1fr);
}

.fact-list > * {
  line-height: 24px;
  margin: 0;
}

.fact-list dd {
  overflow-wrap: anywhere;
  color: var(--text);
  font-weight: 500;
}

.divided-list li {
  border-top: 1px solid var(--border);
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding: 8px 0;
}

.progress-bar {
  appearance: none;
  background: var(--border);
  border-radius: 4px;
  height: 8px;
  overflow: hidden;
  width: 100%;
}

.progress-bar::-webkit-progress-bar {
  background: none;
}

.progress-bar::-webkit-progress-value {
  background: var(--color-primary-600);
}

.progress-bar::-moz-progress-bar {
  background: var(--color-primary-600);
}

/* The list grows with every published bulletin, and its newest come first. */
#id_featured_bulletins {
  margin: -4px;
  max-height: 200px;
  overflow-y: auto;
  padding: 4px;
}

/* The tags that core.rich_text allows, since the theme's reset removes their styles. */

.rich-text > * + * {
  margin-top: 6px;
}

.rich-text :is(h1, h2, h3, h4) {
  font-weight: 700;
}

.rich-text :is(ul, ol) {
  list-style: revert;
  padding-left: 24px;
}

.rich-text a {
  text-decoration: underline;
}

.rich-text blockquote {
  border-left: 3px solid var(--color-base-300);
  padding-left: 12px;
}

.rich-text pre {
  white-space: pre-wrap;
}
