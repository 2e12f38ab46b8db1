/* The document and revision pages of the console. Colours come from the variables of the console's theme. */

.revision-history {
  display: grid;
  gap: 0.75rem;
}

.revision-history li {
  align-items: center;
  display: grid;
  gap: 1rem;
  grid-template-columns: 6rem 9rem 11rem minmax(0, 1fr);
}

.revision-status {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
}

.revision-status > div {
  display: grid;
  flex: 1 1 20rem;
  gap: 0.375rem;
}

.page-previews {
  align-items: end;
  display: grid;
  gap: 1rem;
  grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr));
}

.page-previews img {
  background: white;
  border: 1px solid var(--color-base-300);
  border-radius: 0.25rem;
  height: auto;
  width: 100%;
}

.page-previews a:hover img {
  border-color: var(--color-primary-600);
}

.page-previews figcaption {
  align-items: center;
  display: flex;
  gap: 0.375rem;
  justify-content: center;
  min-height: 2rem;
  white-space: nowrap;
}

.revision-notice {
  margin: 1rem 0 0;
}

.preview-pagination {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
  justify-content: center;
  margin-top: 1rem;
}

.preview-pagination > * {
  border-radius: var(--border-radius);
  line-height: 2.75rem;
  min-width: 2.75rem;
  text-align: center;
}

.preview-pagination [aria-current],
.preview-pagination a:hover {
  background: var(--color-primary-600);
  color: white;
}
