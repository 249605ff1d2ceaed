import type { Logger } from '../../runtime/logger.js';
import { SerialQueue } from '../../runtime/SerialQueue.js';
import { DeviceError } from '../driver.js';
import { CONNECTION_CLOSED, INVALID_RESPONSE, NO_RESPONSE_CAUSE } from '../network/socketErrors.js';
import { awaitWithTimeout } from '../network/awaitWithTimeout.js';
import { isRefusal, RequestError } from './RequestError.js';
import { type RequestPriority, RequestQueue } from './RequestQueue.js';
import type { SessionLifetime } from './sessionSocket.js';

const CONNECT_TIMEOUT_MS = 4000;
const RESPONSE_TIMEOUT_MS = 2000;
/** Many devices close a connection that has been idle. That is no outage. */
const MIN_IDLE_CLOSE_MS = 5000;

export interface LinkOptions<Session> {
  readonly openSession: (lifetime: SessionLifetime) => Promise<Session>;
  /** How many consecutive unanswered reads end a session. 1, unless the protocol can discard a late response. */
  readonly maxUnansweredCount: number;
  readonly onLost: () => void;
  readonly logger: Logger;
}

/**
 * One TCP connection, shared by every device at an endpoint, with one request in flight. A session that
 * times out is replaced for the next request. If that fails, or the peer closes it, the link is lost permanently.
 */
export class DeviceLink<Session> {
  private readonly queue = new RequestQueue();
  private readonly retryQueue = new SerialQueue();
  private readonly lossListeners = new Set<(cause: string) => void>();
  private session: Session | undefined;
  private sessionController = new AbortController();
  private rejectOperation: ((error: Error) => void) | undefined;
  private unansweredCount = 0;
  private lastActivityMs = 0;
  private lossCause: string | undefined;

  constructor(private readonly options: LinkOptions<Session>) {}

  /** Returns the function that ends this use. The link closes with its last use. */
  acquireLink(onLost: (cause: string) => void): () => void {
    this.lossListeners.add(onLost);
    return () => {
      this.lossListeners.delete(onLost);
      if (this.lossListeners.size === 0) this.markLost(CONNECTION_CLOSED);
    };
  }

  async connect(): Promise<void> {
    if (!this.session) await this.queue.runTask('interactive', () => this.getSession());
  }

  /**
   * `sendRequest` runs once, when the connection is free. Rejects with a RequestError. `lastResponseTimeMs` is
   * that of the polled device.
   */
  runRequest<Result>(
    priority: RequestPriority,
    sendRequest: (session: Session) => Promise<Result>,
    lastResponseTimeMs = 0,
  ): Promise<Result> {
    const executeRequest = async (): Promise<Result> => {
      const session = await this.getSession();
      try {
        const result = await this.awaitOperation(() => sendRequest(session), RESPONSE_TIMEOUT_MS);
        this.unansweredCount = 0;
        return result;
      } catch (error) {
        throw this.handleFailure(error, priority);
      }
    };
    return this.queue.runTask(priority, executeRequest, lastResponseTimeMs);
  }

  /**
   * A poll of a device whose last poll failed. These run one at a time, and after a failure the other devices
   * have the link for as long as the retry held it, so that silent devices take at most half of its time.
   */
  runRetry<Result>(sendRequest: (session: Session) => Promise<Result>): Promise<Result> {
    let sendTimeMs: number | undefined;
    const result = this.retryQueue.runTask(() =>
      this.runRequest('poll', (session) => {
        sendTimeMs = performance.now();
        return sendRequest(session);
      }),
    );
    void this.retryQueue.runTask(() => result.catch(() => this.waitAfterRetry(sendTimeMs)));
    return result;
  }

  private async waitAfterRetry(sendTimeMs: number | undefined): Promise<void> {
    const isShared = this.lossListeners.size > 1;
    if (!isShared || sendTimeMs === undefined) return;
    await new Promise((resolve) => setTimeout(resolve, performance.now() - sendTimeMs).unref());
  }

  private handleFailure(error: unknown, priority: RequestPriority): RequestError {
    if (!(error instanceof RequestError)) {
      this.options.logger.debug({ err: error }, 'Invalid response from a device');
      this.discardSession();
      return new RequestError('unanswered', INVALID_RESPONSE);
    }
    if (isRefusal(error)) this.unansweredCount = 0;
    if (error.failure === 'unanswered') {
      this.unansweredCount += 1;
      // Other devices may have fallen silent too. Those that answered last are the least likely to have.
      this.queue.sortPolls();
      // An unanswered write may still be in the send buffer, and must not outlive its request.
      if (priority === 'write' || this.unansweredCount >= this.options.maxUnansweredCount)
        this.discardSession();
    }
    return error;
  }

  private async getSession(): Promise<Session> {
    if (!this.session && this.lossCause === undefined) await this.openSession();
    if (this.session) return this.session;
    throw new RequestError('undelivered', this.lossCause ?? CONNECTION_CLOSED);
  }

  private async openSession(): Promise<void> {
    this.sessionController = new AbortController();
    const { signal } = this.sessionController;
    const onClosed = (cause: string): void => {
      if (!signal.aborted) this.handleClose(cause);
    };
    try {
      const openSession = (): Promise<Session> => this.options.openSession({ signal, onClosed });
      const session = await this.awaitOperation(openSession, CONNECT_TIMEOUT_MS);
      if (!signal.aborted) this.session = session;
    } catch (error) {
      this.options.logger.debug({ err: error }, 'Could not open a session with a device');
      this.markLost(error instanceof DeviceError ? error.message : INVALID_RESPONSE);
    }
  }

  /** The libraries leave a request pending when its socket closes, so the link must end the wait itself. */
  private async awaitOperation<Result>(start: () => Promise<Result>, timeoutMs: number): Promise<Result> {
    const operation = new Promise<Result>((resolve, reject) => {
      this.rejectOperation = reject;
      start().then(resolve, reject);
    });
    try {
      return await awaitWithTimeout(
        operation,
        timeoutMs,
        () => new RequestError('unanswered', NO_RESPONSE_CAUSE),
      );
    } finally {
      this.rejectOperation = undefined;
      this.lastActivityMs = performance.now();
    }
  }

  private handleClose(cause: string): void {
    const wasIdle = !this.rejectOperation && performance.now() - this.lastActivityMs >= MIN_IDLE_CLOSE_MS;
    if (wasIdle) this.discardSession();
    else this.markLost(cause);
  }

  private discardSession(): void {
    this.session = undefined;
    this.unansweredCount = 0;
    this.sessionController.abort();
  }

  private markLost(cause: string): void {
    if (this.lossCause !== undefined) return;
    this.lossCause = cause;
    this.discardSession();
    this.rejectOperation?.(new RequestError('unanswered', cause));
    this.options.onLost();
    for (const listener of [...this.lossListeners]) listener(cause);
  }
}
