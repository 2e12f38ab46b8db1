/* A course's preview, its outline, and the forms of its parts. */

.lesson-media {
  border-radius: 10px;
  height: auto;
  max-width: min(100%, 340px);
}

.lesson-heading {
  color: #5b21b6;
  font-size: 14px;
  margin-top: 12px;
}

.preview-card:target {
  border-color: #7c3aed;
}

.option {
  align-items: center;
  border: 1px solid #e2e8f0;
  border-radius: 10px;
  display: flex;
  font-size: 15px;
  gap: 8px;
  justify-content: space-between;
  padding: 8px 12px;
}

.option-correct {
  background: #f0fdf4;
  border-color: #16a34a;
  color: #166534;
}

.lesson-outline + .lesson-outline {
  margin-top: 16px;
}

.lesson-outline header {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  margin-bottom: 8px;
}

.lesson-outline h3 {
  color: var(--text);
  font-weight: 600;
}

.lesson-outline h3,
:is(.lesson-outline, .outline-questions) li > :first-child {
  flex: 1;
  overflow-wrap: anywhere;
}

.outline-questions li:first-child {
  border-top: 0;
}

.lesson-outline footer {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}

.lesson-outline footer a {
  border: 1px solid var(--border);
  border-radius: 8px;
  color: var(--link);
  font-weight: 500;
  padding: 4px 10px;
}

.lesson-outline footer a:hover {
  border-color: var(--link);
}

.problem-list {
  list-style: disc;
  padding-left: 16px;
}

.answer-rows {
  align-items: center;
  display: grid;
  gap: 8px 16px;
  grid-template-columns: minmax(0, 1fr) auto;
  max-width: 42rem;
  width: 100%;
}

.answer-rows label {
  align-items: center;
  cursor: pointer;
  display: flex;
  gap: 6px;
}

.answer-rows label input {
  accent-color: var(--color-primary-600);
  height: 18px;
  width: 18px;
}

.answer-rows label:has(:checked) {
  color: var(--link);
}
