/* The revision page of the console. Colours come from the variables of the console's theme. */

.revision-panels {
  display: grid;
  gap: 1.5rem;
  margin-bottom: 1.5rem;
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
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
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
