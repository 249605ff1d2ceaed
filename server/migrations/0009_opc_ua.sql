-- One row. OPC UA servers trust this certificate, so every instance must present the same one.
create table opc_client_identity (
  is_singleton boolean primary key default true check (is_singleton),
  certificate_pem text not null,
  encrypted_private_key bytea not null
);
