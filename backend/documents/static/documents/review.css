/* The page that reviews a draft's table of contents and page labels. */

.review {
  display: grid;
  gap: 1rem;
  grid-template-columns: minmax(0, 68rem);
}

.review-heading,
.review-footer {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.review-heading h2,
.review-footer p {
  flex: 1 1 14rem;
}

.review-footer {
  margin-top: 1rem;
}

.review-footer .preview-pagination {
  margin: 0 1rem;
}

.review-tabs {
  border-bottom: 1px solid var(--border);
  display: flex;
}

.review-tabs button {
  border-bottom: 2px solid transparent;
  font-weight: 600;
  line-height: 2.75rem;
  padding: 0 1rem;
}

.review nav button {
  cursor: pointer;
}

.review nav button:hover,
.review-tabs [aria-current] {
  color: var(--link);
}

.review-tabs button[aria-current] {
  border-color: var(--link);
}

.review-introduction {
  margin-bottom: 0.5rem;
  max-width: 48rem;
}

.review-scroll {
  margin: 0 -0.375rem;
  overflow-x: auto;
  position: relative;
}

.review-table {
  min-width: 42rem;
  table-layout: fixed;
  width: 100%;
}

.review-table th {
  color: var(--text);
  font-weight: 600;
  padding: 0.75rem 0.375rem 0.375rem;
  text-align: left;
}

.review-table td {
  padding: 0.25rem 0.375rem;
  vertical-align: top;
}

/* The column headers name the fields on screen, and these labels name them to a screen reader. */
.review-table label {
  clip-path: inset(50%);
  height: 1px;
  overflow: hidden;
  position: absolute;
  width: 1px;
}

.review-table td > :is(a, span) {
  display: block;
  line-height: 2.375rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.review-table td[data-level] {
  padding-left: 4.875rem;
}

.review-table td[data-level="0"] {
  padding-left: 0.375rem;
}

.review-table td[data-level="1"] {
  padding-left: 1.875rem;
}

.review-table td[data-level="2"] {
  padding-left: 3.375rem;
}

.review-table :is(input:not([type="checkbox"]), select) {
  max-width: none;
  min-width: 0;
}

.review-table tr:has(:checked[type="checkbox"]) td:not(.review-remove) {
  opacity: 0.5;
}

.review-table [aria-invalid="true"] {
  border-color: var(--color-red-600);
}

.review-table .errorlist {
  color: var(--color-red-700);
  margin-top: 0.25rem;
}

.dark .review-table .errorlist {
  color: var(--color-red-400);
}

.review-narrow {
  width: 7rem;
}

.review-link {
  width: 10rem;
}

.review-remove {
  width: 4.5rem;
}

.review-remove input {
  margin: 0.7rem auto 0;
}
