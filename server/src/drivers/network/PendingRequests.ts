import { DeviceError } from '../driver.js';
import { awaitWithTimeout } from './awaitWithTimeout.js';

/** Bounds the requests of a library that leaves them unsettled when its peer falls silent or disconnects. */
export class PendingRequests {
  private readonly rejections = new Set<(error: DeviceError) => void>();
  private readonly timeoutError: DeviceError;

  /** A timeout calls `abortConnection`, since the connection's state is then unknown. */
  constructor(
    timeoutCause: string,
    private readonly abortConnection: (cause: string) => void,
  ) {
    this.timeoutError = new DeviceError(timeoutCause);
  }

  async awaitResponse<Result>(
    response: Promise<Result>,
    timeoutMs: number,
    isExtended?: () => boolean,
  ): Promise<Result> {
    let rejectRequest: (error: DeviceError) => void = () => undefined;
    const rejection = new Promise<never>((_resolve, reject) => (rejectRequest = reject));
    this.rejections.add(rejectRequest);
    try {
      return await awaitWithTimeout(
        Promise.race([response, rejection]),
        timeoutMs,
        () => this.timeoutError,
        isExtended,
      );
    } catch (error) {
      if (error === this.timeoutError) this.abortConnection(this.timeoutError.message);
      throw error;
    } finally {
      this.rejections.delete(rejectRequest);
    }
  }

  rejectRequests(cause: string): void {
    for (const rejectRequest of this.rejections) rejectRequest(new DeviceError(cause));
  }
}
