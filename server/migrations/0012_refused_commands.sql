-- A command id that was refused once is never accepted, also after a restart.
create index audit_entries_refused_commands on audit_entries ((after ->> 'commandId'))
  where action = 'command.refused';
