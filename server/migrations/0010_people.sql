-- A row is deleted when it is accepted or revoked; the audit log keeps the record.
create table invitations (
  id uuid primary key,
  site_id uuid not null references sites,
  email text not null check (email = lower(email)),
  grants jsonb not null,
  code_hash text not null unique,
  invited_by uuid not null references users on delete cascade,
  sent_at timestamptz not null,
  expires_at timestamptz not null
);
create index on invitations (site_id);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null unique,
  expires_at timestamptz not null
);

-- One index per filter of the audit log, each in the order of its pages.
drop index audit_entries_site_id_sequence_idx;
create index on audit_entries (site_id, ts, sequence);
create index on audit_entries (site_id, section_id, ts, sequence);
create index on audit_entries (site_id, user_id, ts, sequence);
create index on audit_entries (site_id, action, ts, sequence);
