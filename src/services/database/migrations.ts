/** Append only: a phone runs those past its `user_version`, each in one transaction. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('recording', 'finishing', 'done', 'discarded')),
    source TEXT NOT NULL,
    started_at INTEGER NOT NULL,
    ended_at INTEGER,
    utc_offset_min INTEGER,
    week_id TEXT,
    distance_m REAL NOT NULL DEFAULT 0,
    estimated_m REAL NOT NULL DEFAULT 0,
    duration_s INTEGER NOT NULL DEFAULT 0,
    score INTEGER,
    harsh_brakes INTEGER NOT NULL DEFAULT 0,
    harsh_accels INTEGER NOT NULL DEFAULT 0,
    speeding_s REAL NOT NULL DEFAULT 0,
    is_passenger INTEGER NOT NULL DEFAULT 0,
    is_new INTEGER NOT NULL DEFAULT 1,
    opens_recap INTEGER NOT NULL DEFAULT 0,
    is_detached INTEGER NOT NULL DEFAULT 0,
    synced_at INTEGER,
    rank_before INTEGER,
    rank_after INTEGER,
    ending TEXT
  );
  CREATE INDEX trips_by_end ON trips (state, ended_at, id);
  CREATE INDEX trips_by_week ON trips (week_id, state);
  CREATE INDEX trips_opening_recap ON trips (opens_recap) WHERE opens_recap = 1;
  CREATE INDEX trips_unsynced ON trips (state, ended_at) WHERE synced_at IS NULL AND is_detached = 0;

  CREATE TABLE track_points (
    trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speed_mps REAL,
    accuracy_m REAL,
    is_estimated INTEGER NOT NULL,
    PRIMARY KEY (trip_id, t)
  ) WITHOUT ROWID;

  CREATE TABLE drive_events (
    trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    type TEXT NOT NULL,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    duration_s REAL NOT NULL,
    magnitude REAL NOT NULL
  );
  CREATE INDEX drive_events_by_trip ON drive_events (trip_id, t);

  CREATE TABLE removed_trips (id TEXT PRIMARY KEY);
  CREATE TABLE recorder_state (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL);
  CREATE TABLE attempts (id INTEGER PRIMARY KEY, at INTEGER NOT NULL, source TEXT NOT NULL, outcome TEXT NOT NULL);
  CREATE TABLE weekly_recaps (
    week_id TEXT PRIMARY KEY,
    distance_m REAL NOT NULL,
    avg_score INTEGER,
    streak INTEGER,
    rank INTEGER
  );
  `,
];
