create table gateway_keys (
  device_id uuid primary key references devices,
  key_hash text not null unique,
  issued_at timestamptz not null
);

-- Written in the transaction that stores a batch's readings, so that a resent batch stores nothing.
create table gateway_batches (
  device_id uuid not null references devices,
  batch_id text not null,
  received_at timestamptz not null,
  primary key (device_id, batch_id)
);
create index on gateway_batches (received_at);
