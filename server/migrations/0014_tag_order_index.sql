-- Finds the position of a new tag without reading the device's other tags.
create index tags_sort_order on tags (device_id, sort_order) where archived_at is null;
