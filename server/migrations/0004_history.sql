-- The bytea columns hold fixed-size records. docs/history.md gives their layouts.

-- Readings as they arrive: one row per flush and group of 100 tags, until the minute job moves them.
create table reading_batches (
  tag_group integer not null,
  id bigint generated always as identity,
  -- The minute of the oldest reading, counted from 1970-01-01T00:00Z.
  first_epoch_minute integer not null,
  reading_count integer not null,
  readings bytea not null,
  primary key (tag_group, id)
) with (toast_tuple_target = 8160, autovacuum_vacuum_scale_factor = 0);
-- A row lives for about a minute, so compressing it would only cost CPU.
alter table reading_batches alter readings set storage external;

-- The last flush of each server process, so that a retried flush is stored once.
create table reading_writers (
  id uuid primary key,
  flush_number bigint not null
);

create table reading_minutes (
  tag_key integer not null,
  epoch_minute integer not null,
  reading_count integer not null,
  summary bytea not null,
  readings bytea not null,
  primary key (tag_key, epoch_minute)
) partition by range (epoch_minute);

-- The server adds one partition per UTC day. Readings dated on a day without one go to the default partition.
create schema reading_partitions;
create table reading_partitions.other_days partition of reading_minutes default;

-- One row per tag and quarter of an hour. Every time zone's offset is a multiple of that.
create table reading_rollups (
  tag_key integer not null,
  epoch_minute integer not null,
  summary bytea not null,
  primary key (tag_key, epoch_minute)
) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 200000);
