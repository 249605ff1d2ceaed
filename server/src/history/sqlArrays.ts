import { type RawBuilder, sql } from 'kysely';

// `pg` sends an array as text, quoting each element and writing bytes in hexadecimal. On these paths that would
// cost more than the rest of the statement.

export function createIntegerArray(integers: readonly number[]): RawBuilder<unknown> {
  return sql`${`{${integers.join(',')}}`}::integer[]`;
}

/** Sends `buffers` as one binary parameter, which PostgreSQL cuts into an array again. */
export function createByteaArray(buffers: readonly Buffer[]): RawBuilder<unknown> {
  const lengths = buffers.map((buffer) => buffer.length);
  let byteCount = 0;
  const endOffsets = lengths.map((length) => (byteCount += length));
  return sql`array(
    select substring(${Buffer.concat(buffers)}::bytea from end_offset - length + 1 for length)
    from unnest(${createIntegerArray(endOffsets)}, ${createIntegerArray(lengths)}) as parts (end_offset, length))`;
}
