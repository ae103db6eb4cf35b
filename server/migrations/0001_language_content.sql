-- Holds at most one row. Servers poll it and reload the content when the hash changes.
CREATE TABLE content_version (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    content_hash text NOT NULL
);

CREATE TABLE lexicon_entries (
    id text PRIMARY KEY,
    position integer NOT NULL,
    zh text NOT NULL,
    lao text NOT NULL,
    en text NOT NULL,
    part_of_speech text NOT NULL,
    semantic_class text,
    classifier_lao text,
    classifier_zh text,
    is_preferred_zh_lo boolean NOT NULL,
    is_preferred_lo_zh boolean NOT NULL,
    CHECK ((classifier_lao IS NULL) = (classifier_zh IS NULL))
);

CREATE TABLE phrases (
    id text PRIMARY KEY,
    position integer NOT NULL,
    topic text NOT NULL,
    zh text[] NOT NULL CHECK (cardinality(zh) > 0),
    lao text[] NOT NULL CHECK (cardinality(lao) > 0),
    en text NOT NULL
);

CREATE TABLE sentence_templates (
    position integer PRIMARY KEY,
    zh text[] NOT NULL CHECK (cardinality(zh) > 0),
    lao text[] NOT NULL CHECK (cardinality(lao) > 0),
    direction text CHECK (direction IN ('zh-lo', 'lo-zh'))
);
