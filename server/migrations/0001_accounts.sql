create type organization_role as enum ('engineer', 'manager', 'administrator');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  display_name text not null,
  password_hash text not null,
  organization_role organization_role,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  access_token_hash text not null unique,
  access_expires_at timestamptz not null,
  refresh_token_hash text not null unique,
  -- Valid until its successor is used, so that a lost refresh response does not end the session.
  previous_refresh_token_hash text unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- No foreign keys: an entry outlives the user and the object that it names.
create table audit_entries (
  sequence bigint generated always as identity primary key,
  id uuid not null default gen_random_uuid(),
  ts timestamptz not null default clock_timestamp(),
  user_id uuid,
  user_name text,
  site_id uuid,
  section_id uuid,
  action text not null,
  target uuid not null,
  target_name text not null,
  before jsonb,
  after jsonb
);
create index on audit_entries (site_id, sequence);

create function reject_audit_change() returns trigger language plpgsql as $$
begin
  raise exception 'audit_entries is append-only';
end
$$;
create trigger audit_entries_append_only before update or delete or truncate on audit_entries
  for each statement execute function reject_audit_change();

-- Incremented each time an instance takes the plant lock.
create sequence plant_lock_terms;
