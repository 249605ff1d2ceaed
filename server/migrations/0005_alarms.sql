create type alarm_kind as enum ('limit', 'state', 'deviation', 'communication', 'pulseReset');
create type alarm_state as enum ('active', 'acknowledged', 'cleared');
create type alarm_reminder_stage as enum ('none', 'repeated', 'escalated');

-- A state or deviation rule. Null for none.
alter table tags add column alarm_rule jsonb;
-- Null for the default rule.
alter table devices add column communication_rule jsonb;

-- No foreign keys: what an alarm names is archived, never deleted, and a flood must not lock those rows.
create table alarms (
  id uuid primary key,
  -- Orders the alarms of one millisecond.
  sequence bigint generated always as identity,
  site_id uuid not null,
  section_id uuid not null,
  section_name text not null,
  device_id uuid not null,
  tag_id uuid,
  source_name text not null,
  unit text not null,
  kind alarm_kind not null,
  level threshold_level,
  severity alarm_severity not null,
  value jsonb,
  "limit" double precision,
  summary text not null,
  -- Milliseconds, as in a page's cursor.
  raised_at timestamptz(3) not null,
  ack_by uuid,
  ack_by_name text,
  ack_at timestamptz,
  ack_note text,
  cleared_at timestamptz,
  clear_reason text,
  shelved_until timestamptz,
  shelved_by_name text,
  shelve_reason text,
  -- Cleared unacknowledged, and represented by a later alarm of the same rule, which counts it in earlier_count.
  is_superseded boolean not null default false,
  earlier_count integer not null default 0,
  -- The repeat and the escalation are timed from here.
  unacknowledged_since timestamptz not null,
  reminder_stage alarm_reminder_stage not null default 'none',
  state alarm_state not null generated always as (
    case
      when cleared_at is not null then 'cleared'::alarm_state
      when ack_at is not null then 'acknowledged'::alarm_state
      else 'active'::alarm_state
    end
  ) stored
);

create unique index alarms_one_uncleared_per_rule on alarms (device_id, tag_id, kind, level) nulls not distinct
  where cleared_at is null;
create index alarms_open on alarms (sequence)
  where cleared_at is null or shelved_until is not null or (ack_at is null and not is_superseded);
create index alarms_superseded on alarms (coalesce(tag_id, device_id)) where is_superseded and ack_at is null;

-- A page merges one short range of such an index per owner, severity and state.
create index alarms_by_section on alarms (section_id, severity, state, raised_at, sequence);
create index alarms_by_device on alarms (device_id, severity, state, raised_at, sequence);
create index alarms_by_tag on alarms (tag_id, severity, state, raised_at, sequence);

-- A site without a row has the default times.
create table site_alarm_settings (
  site_id uuid primary key references sites,
  repeat_minutes integer not null,
  escalation_minutes integer not null,
  version integer not null
);
