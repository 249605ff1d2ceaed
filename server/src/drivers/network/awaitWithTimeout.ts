/**
 * Rejects with `createError()` unless `operation` settles within `timeoutMs`. Uses real time, since it
 * measures the network.
 */
export async function awaitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    // After a stall of the event loop, setImmediate lets a response that has already arrived be read first.
    timer = setTimeout(() => setImmediate(() => reject(createError())), timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
