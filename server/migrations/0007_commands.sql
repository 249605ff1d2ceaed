create type command_state as enum ('pending', 'acknowledged', 'applied', 'failed', 'timedOut');

create table commands (
  -- Chosen by the client, so that a repeated request finds the first command.
  id uuid primary key,
  site_id uuid not null references sites,
  section_id uuid not null references sections,
  tag_id uuid not null references tags,
  -- No foreign key: a command outlives its user.
  user_id uuid not null,
  user_name text not null,
  requested jsonb not null,
  previous jsonb not null,
  state command_state not null,
  reason text,
  created_at timestamptz not null,
  timeout_at timestamptz not null,
  acknowledged_at timestamptz,
  finished_at timestamptz,
  confirmed_late_at timestamptz
);
create unique index commands_one_open_per_tag on commands (tag_id) where state in ('pending', 'acknowledged');

-- A row exists from before a pulse writes true until the device has confirmed false.
create table pulse_resets (
  tag_id uuid primary key references tags,
  -- The tag and the device address as they were when true was written. Either may be edited before the reset.
  target jsonb not null
);
