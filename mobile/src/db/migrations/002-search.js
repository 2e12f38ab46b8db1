// page_search holds no text of its own: its rowid is page_texts.id, and each column is one spelling
// of the page as terms from tokenizeText. Short columns come first, so ranking reads no page text.
export default `
CREATE TABLE page_texts (
  id INTEGER PRIMARY KEY,
  revision_id TEXT NOT NULL REFERENCES revisions (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  outline_terms TEXT NOT NULL,
  heading_terms TEXT NOT NULL,
  heading_lines TEXT NOT NULL,
  edge_lines TEXT NOT NULL,
  text TEXT NOT NULL,
  links TEXT NOT NULL,
  boxes TEXT NOT NULL,
  UNIQUE (revision_id, page)
);

CREATE VIRTUAL TABLE page_search USING fts5 (
  first_spelling,
  second_spelling,
  third_spelling,
  content = '',
  contentless_delete = 1,
  tokenize = "ascii tokenchars '.'"
);

CREATE TRIGGER page_texts_after_delete AFTER DELETE ON page_texts BEGIN
  DELETE FROM page_search WHERE rowid = old.id;
END;
`;
