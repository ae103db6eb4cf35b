-- Replaced by each content import. `manifest` has no media yet.
CREATE TABLE courses (
    id text PRIMARY KEY,
    position integer NOT NULL,
    summary jsonb NOT NULL,
    manifest jsonb NOT NULL
);

-- Written by the course builder. There is no foreign key, because a release outlives imports.
CREATE TABLE course_releases (
    course_id text NOT NULL,
    version integer NOT NULL CHECK (version > 0),
    -- The hash of everything that the media was built from.
    source_hash text NOT NULL,
    summary jsonb NOT NULL,
    manifest jsonb NOT NULL,
    package_url text NOT NULL,
    package_bytes bigint NOT NULL,
    package_sha256 text NOT NULL,
    -- Every file that the release needs, the package included.
    media_urls text[] NOT NULL,
    superseded_at timestamptz,
    PRIMARY KEY (course_id, version)
);

CREATE UNIQUE INDEX course_releases_current ON course_releases (course_id)
    WHERE superseded_at IS NULL;

-- Written by `import-video` only.
CREATE TABLE teacher_videos (
    unit_id text PRIMARY KEY,
    credit text NOT NULL,
    file jsonb NOT NULL
);
