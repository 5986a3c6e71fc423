-- Up Migration

-- Every row about a driver cascades from here, so that deleting an account is one statement.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  handle text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  car_art_id text,
  photo_id uuid UNIQUE,
  mode text NOT NULL DEFAULT 'manual',
  units text NOT NULL DEFAULT 'km',
  map_style text NOT NULL DEFAULT 'standard',
  is_premium boolean NOT NULL DEFAULT false,
  utc_offset_min integer NOT NULL DEFAULT 0,
  utc_offset_at timestamptz,
  status_sharing boolean NOT NULL DEFAULT false,
  status text CHECK (status IN ('driving', 'parked', 'idle')),
  status_at timestamptz,
  -- Derived from drive dates and premium periods, and kept here for the friends board.
  streak integer NOT NULL DEFAULT 0,
  streak_stands_through date,
  suspended_reason text,
  created_at timestamptz NOT NULL,
  CHECK (status_sharing OR status IS NULL)
) WITH (fillfactor = 85);
CREATE UNIQUE INDEX users_handle ON users (lower(handle));
CREATE INDEX users_suspended ON users (lower(handle)) WHERE suspended_reason IS NOT NULL;

CREATE TABLE sign_up_keys (
  key_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  salt bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sign_up_keys_expiry ON sign_up_keys (expires_at);

CREATE TABLE premium_periods (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  first_date date NOT NULL,
  last_date date,
  PRIMARY KEY (user_id, first_date)
);

CREATE TABLE photos (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

CREATE TABLE trip_summaries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  trip_id uuid NOT NULL,
  week_id text NOT NULL,
  distance_m double precision NOT NULL,
  duration_s integer NOT NULL,
  score integer CHECK (score BETWEEN 0 AND 100),
  ended_at timestamptz NOT NULL,
  -- On the driver's own clock.
  start_date date NOT NULL,
  end_date date NOT NULL,
  PRIMARY KEY (user_id, trip_id)
);
CREATE INDEX trip_summaries_week ON trip_summaries (user_id, week_id);

CREATE TABLE leagues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  week_id text NOT NULL,
  tier integer NOT NULL CHECK (tier BETWEEN 1 AND 6),
  seats_taken integer NOT NULL CHECK (seats_taken BETWEEN 0 AND 30),
  -- The last member's Monday 00:00.
  closes_at timestamptz NOT NULL,
  settled boolean NOT NULL DEFAULT false
);
CREATE INDEX leagues_with_room ON leagues (week_id, tier) WHERE seats_taken < 30 AND NOT settled;
CREATE INDEX leagues_unsettled ON leagues (closes_at) WHERE NOT settled;

-- A driver's totals for a week, and their seat in that week's league.
CREATE TABLE driver_weeks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week_id text NOT NULL,
  distance_m double precision NOT NULL,
  scored_distance_m double precision NOT NULL,
  score_metres double precision NOT NULL,
  reached_at timestamptz,
  closes_at timestamptz NOT NULL,
  league_id uuid REFERENCES leagues,
  awaiting_seat boolean NOT NULL,
  PRIMARY KEY (user_id, week_id)
) WITH (fillfactor = 85);
CREATE INDEX driver_weeks_league ON driver_weeks (league_id);
CREATE INDEX driver_weeks_awaiting ON driver_weeks (user_id) WHERE awaiting_seat;

-- Written once, at settlement. A driver's tier is the `next_tier` of their latest result.
CREATE TABLE week_results (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  week_id text NOT NULL,
  tier integer NOT NULL,
  rank integer NOT NULL,
  distance_m double precision NOT NULL,
  outcome text NOT NULL CHECK (outcome IN ('promote', 'stay', 'demote')),
  next_tier integer NOT NULL CHECK (next_tier BETWEEN 1 AND 6),
  PRIMARY KEY (user_id, week_id)
);

CREATE TABLE friendships (
  user_a uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  user_b uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_a, user_b),
  CHECK (user_a < user_b)
);
CREATE INDEX friendships_reversed ON friendships (user_b, user_a);

CREATE TABLE invites (
  code text PRIMARY KEY,
  creator_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  used_by uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX invites_creator ON invites (creator_id);
CREATE INDEX invites_redeemer ON invites (used_by);
CREATE INDEX invites_expiry ON invites (expires_at);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('handle', 'photo', 'cheating', 'other')),
  note text NOT NULL,
  -- As they were when reported.
  target_handle text NOT NULL,
  target_photo bytea,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'actioned', 'dismissed')),
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE INDEX reports_queue ON reports (state, created_at);
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_target ON reports (target_id);

CREATE TABLE moderation_log (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL,
  target_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  report_id uuid REFERENCES reports ON DELETE SET NULL,
  reason text,
  created_at timestamptz NOT NULL
);
CREATE INDEX moderation_log_target ON moderation_log (target_id);
CREATE INDEX moderation_log_report ON moderation_log (report_id);
