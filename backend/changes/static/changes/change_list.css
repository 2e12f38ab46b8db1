/* The change list on a revision's console page. */

.change-sections {
  margin-top: 0.75rem;
  max-height: 36rem;
  overflow-y: auto;
}

.change-sections details {
  border-top: 1px solid color-mix(in srgb, currentColor 18%, transparent);
}

.change-sections summary {
  cursor: pointer;
  padding: 0.75rem 0;
}

.change-sections li {
  display: grid;
  gap: 1rem;
  grid-template-columns: 6rem minmax(0, 60rem);
  line-height: 1.5;
  overflow-wrap: anywhere;
  padding: 0 0 0.75rem 1rem;
}

.change-sections a {
  color: var(--color-primary-600);
  font-weight: 600;
}

.change-sections ins {
  background: color-mix(in srgb, var(--color-primary-500) 16%, transparent);
  border-radius: 0.25rem;
  color: var(--color-primary-800);
  font-weight: 600;
  padding: 0 0.125rem;
  text-decoration: none;
}

.dark .change-sections :is(a, ins) {
  color: var(--color-primary-300);
}
