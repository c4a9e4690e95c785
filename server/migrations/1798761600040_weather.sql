-- Up Migration
-- One model run on one regular latitude-longitude grid. Row 0 is southernmost, column 0 westernmost.
CREATE TABLE weather_runs (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  centre text NOT NULL,
  grid jsonb NOT NULL,
  run_at timestamptz NOT NULL,
  last_valid_at timestamptz NOT NULL,
  UNIQUE (centre, grid, run_at)
);

-- valid_from differs from valid_at only for precipitation, which is a total over that interval.
CREATE TABLE weather_fields (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  run_id integer NOT NULL REFERENCES weather_runs ON DELETE CASCADE,
  name text NOT NULL,
  valid_from timestamptz NOT NULL,
  valid_at timestamptz NOT NULL,
  UNIQUE (run_id, name, valid_from, valid_at)
);

-- A square of grid points as little-endian float32, row by row; NaN is a missing value.
CREATE TABLE weather_tiles (
  field_id integer NOT NULL REFERENCES weather_fields ON DELETE CASCADE,
  tile_index integer NOT NULL,
  samples bytea NOT NULL,
  PRIMARY KEY (field_id, tile_index)
);
