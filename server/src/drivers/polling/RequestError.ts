import { DeviceError } from '../driver.js';

export type RequestFailure =
  /** The device responded, and rejected this request. */
  | 'refused'
  /** The request did not reach the device, or the device was too busy to take it. */
  | 'undelivered'
  /** The request was sent, and no valid response came. */
  | 'unanswered';

export class RequestError extends DeviceError {
  constructor(
    readonly failure: RequestFailure,
    message: string,
  ) {
    super(message);
  }
}

export function isRefusal(error: unknown): error is RequestError {
  return error instanceof RequestError && error.failure === 'refused';
}

export function isUnanswered(error: unknown): boolean {
  return error instanceof RequestError && error.failure === 'unanswered';
}
