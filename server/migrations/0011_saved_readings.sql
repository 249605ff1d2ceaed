-- The live values of slow-reporting tags. A clean stop writes them, and the next start deletes them.
create table saved_readings (
  tag_id uuid primary key references tags,
  tag_version integer not null,
  device_version integer not null,
  reading jsonb not null
);
