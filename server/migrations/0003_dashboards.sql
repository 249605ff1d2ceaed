create type widget_type as enum ('kpi', 'lamp', 'sparkline', 'flow');

create table widgets (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references sites,
  type widget_type not null,
  title text not null,
  tag_ids uuid[] not null,
  stages jsonb,
  position integer not null,
  version integer not null default 1
);
create index on widgets (site_id, position);

create table watchlist_entries (
  user_id uuid not null references users on delete cascade,
  tag_id uuid not null references tags,
  created_at timestamptz not null default clock_timestamp(),
  primary key (user_id, tag_id)
);
