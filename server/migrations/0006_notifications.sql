create type phone_platform as enum ('ios', 'android');
create type personal_limit_side as enum ('above', 'below');

create table phones (
  token text primary key,
  platform phone_platform not null,
  user_id uuid not null references users on delete cascade,
  -- Sign-out deletes the session, and the phone with it. An expired session keeps its row.
  session_id uuid not null unique references sessions on delete cascade
);

create table quiet_hours (
  user_id uuid primary key references users on delete cascade,
  -- HH:mm in time_zone.
  start_time text not null,
  end_time text not null,
  time_zone text not null
);

-- A user without a row is notified, and has no personal limits.
create table tag_preferences (
  user_id uuid not null references users on delete cascade,
  tag_id uuid not null references tags,
  is_enabled boolean not null,
  above_limit double precision,
  below_limit double precision,
  -- The personal limit that the value is beyond, so that a restart does not notify again.
  violated_side personal_limit_side,
  last_crossing_id uuid,
  primary key (user_id, tag_id)
);
