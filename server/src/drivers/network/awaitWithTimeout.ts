/**
 * Rejects with `createError()` unless `operation` settles within `timeoutMs`. Uses real time, since it
 * measures the network. The timeout starts again for as long as `isExtended` gives true when it ends.
 */
export async function awaitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
  isExtended: () => boolean = () => false,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    // After a stall of the event loop, setImmediate lets a response that has already arrived be read first.
    timer = setTimeout(() => {
      if (isExtended()) timer?.refresh();
      else setImmediate(() => reject(createError()));
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
