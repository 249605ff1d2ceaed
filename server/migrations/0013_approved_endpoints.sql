-- The IP address and port that last passed the endpoint rule. A host name that resolves elsewhere is checked again.
alter table devices add column approved_endpoint text;
