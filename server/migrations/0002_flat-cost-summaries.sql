-- Up Migration

ALTER TABLE users
  -- Rises with every locked change, so that a write can tell that what it read still holds.
  ADD COLUMN revision bigint NOT NULL DEFAULT 0,
  -- Where a replay of the streak can start. Null means from the first drive.
  ADD COLUMN streak_checkpoint jsonb;
CREATE INDEX users_suspended_ids ON users (id) WHERE suspended_reason IS NOT NULL;

DROP INDEX trip_summaries_week;
CREATE INDEX trip_summaries_dates ON trip_summaries (user_id, end_date);

-- A board looks up 30 drivers by id, which a hash does in one page each and the primary key in three.
CREATE INDEX users_by_id ON users USING hash (id);
