create type plant_role as enum ('operator', 'engineer', 'manager');
create type device_protocol as enum ('modbus', 'mqtt', 'opc', 'proprietary');
create type tag_data_type as enum ('number', 'bool');
create type tag_kind as enum ('measure', 'setpoint', 'runCommand');
create type threshold_level as enum ('LL', 'L', 'H', 'HH');
create type alarm_severity as enum ('info', 'warning', 'critical');

create table sites (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  version integer not null default 1,
  created_at timestamptz not null default now(),
  archived_at timestamptz
);

create table sections (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references sites,
  name text not null,
  sort_order integer not null default 0,
  version integer not null default 1,
  archived_at timestamptz
);
create unique index sections_unique_name on sections (site_id, lower(name)) where archived_at is null;

create table devices (
  id uuid primary key default gen_random_uuid(),
  section_id uuid not null references sections,
  name text not null,
  protocol device_protocol not null,
  address text not null,
  options jsonb not null default '{}',
  encrypted_credentials bytea,
  last_seen_at timestamptz,
  sort_order integer not null default 0,
  version integer not null default 1,
  archived_at timestamptz
);
create unique index devices_unique_name on devices (section_id, lower(name)) where archived_at is null;

create table tags (
  id uuid primary key default gen_random_uuid(),
  -- History is keyed by this compact integer. The API uses only the uuid.
  key integer generated always as identity unique,
  device_id uuid not null references devices,
  name text not null,
  unit text not null default '',
  data_type tag_data_type not null,
  kind tag_kind not null,
  writable boolean not null default false,
  min_write double precision,
  max_write double precision,
  address text,
  options jsonb not null default '{}',
  sort_order integer not null default 0,
  version integer not null default 1,
  archived_at timestamptz
);
create unique index tags_unique_name on tags (device_id, lower(name)) where archived_at is null;

create table thresholds (
  id uuid primary key default gen_random_uuid(),
  tag_id uuid not null references tags,
  level threshold_level not null,
  "limit" double precision not null,
  deadband double precision not null check (deadband >= 0),
  severity alarm_severity not null,
  delay_seconds integer not null default 0,
  unique (tag_id, level)
);

create table role_grants (
  user_id uuid not null references users on delete cascade,
  site_id uuid not null references sites,
  -- Null grants the role on the whole site.
  section_id uuid references sections,
  role plant_role not null,
  unique nulls not distinct (user_id, site_id, section_id, role)
);
create index on role_grants (site_id);
