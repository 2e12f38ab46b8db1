// Lets SQLite rank the matching pages and name their sections, so that a search reads neither a
// whole outline nor a row of page_texts for each match.

// An outline entry is inserted first, so it wins over a printed heading with the same terms.
const insertHeadings = (condition) => `
INSERT OR IGNORE INTO page_headings (page_text_id, is_outline_entry, padded_terms)
SELECT page_texts.id, source.key = 0, ' ' || heading.value || ' '
FROM page_texts,
  json_each(json_array(outline_terms, heading_terms)) AS source,
  json_each('["' || replace(source.value, char(10), '","') || '"]') AS heading
WHERE ${condition} AND heading.value <> ''
ORDER BY source.key`;

export default `
CREATE TABLE outline_entries (
  revision_id TEXT NOT NULL REFERENCES revisions (id) ON DELETE CASCADE,
  page INTEGER NOT NULL,
  top REAL NOT NULL,
  position INTEGER NOT NULL,
  level INTEGER NOT NULL,
  title TEXT NOT NULL,
  PRIMARY KEY (revision_id, page, top, position)
) WITHOUT ROWID;

INSERT INTO outline_entries (revision_id, page, top, position, level, title)
SELECT revisions.id, value ->> 'page', COALESCE(value ->> 'top', 0), key, value ->> 'level',
  value ->> 'title'
FROM revisions, json_each(outline);

ALTER TABLE revisions DROP COLUMN outline;

-- One row for each line of a page's outline_terms and heading_terms.
CREATE TABLE page_headings (
  page_text_id INTEGER NOT NULL REFERENCES page_texts (id) ON DELETE CASCADE,
  padded_terms TEXT NOT NULL,
  is_outline_entry INTEGER NOT NULL,
  -- The length without the section number and the padding.
  title_length INTEGER AS (max(1, length(ltrim(padded_terms, ' .0123456789')) - 1)) STORED,
  PRIMARY KEY (page_text_id, padded_terms)
) WITHOUT ROWID;

${insertHeadings("TRUE")};

CREATE TRIGGER page_texts_after_insert AFTER INSERT ON page_texts BEGIN
  ${insertHeadings("page_texts.id = new.id")};
END;

CREATE INDEX page_texts_by_id ON page_texts (id, revision_id, page);
`;
