import axios, { AxiosError, isAxiosError, isCancel, type AxiosAdapter } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { ApiNetworkError, createResponseError } from './apiErrors';
import { createClient, type Client } from './generated/client';

export type ApiClient = Client;

export interface AccessTokenSource {
  /** Calls `sendRequest` with an access token, and once more with a refreshed one if it rejects with a 401. */
  readonly runAuthorized: <Result>(sendRequest: (accessToken: string) => Promise<Result>) => Promise<Result>;
}

interface ApiClientOptions {
  readonly httpAdapter: AxiosAdapter;
  readonly getServerAddress: () => string;
  /** Omitted for the routes that need no session. */
  readonly tokenSource?: AccessTokenSource;
}

function parseBody(data: unknown): unknown {
  if (typeof data !== 'string') return data;
  try {
    return JSON.parse(data);
  } catch {
    return data;
  }
}

function toApiError(error: unknown): unknown {
  if (isCancel(error) || !isAxiosError(error)) return error;
  if (error.response) return createResponseError(error.response.status, parseBody(error.response.data));
  return new ApiNetworkError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable');
}

/** Requests made with the returned client reject with `ApiRefusalError` or `ApiNetworkError`. */
export function createApiClient({ httpAdapter, getServerAddress, tokenSource }: ApiClientOptions): ApiClient {
  const sendRequest: AxiosAdapter = async (config) => {
    const response = await httpAdapter({ ...config, baseURL: getServerAddress() }).catch((error: unknown) => {
      throw toApiError(error);
    });
    // A captive portal, or a wrong server address, returns 200 with a web page.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new ApiNetworkError('unexpectedResponse');
    }
    return response;
  };
  const sendAuthorizedRequest: AxiosAdapter = (config) =>
    tokenSource
      ? tokenSource.runAuthorized((accessToken) =>
          sendRequest({
            ...config,
            headers: config.headers.concat({ Authorization: `Bearer ${accessToken}` }),
          }),
        )
      : sendRequest(config);
  const instance = axios.create({
    adapter: sendAuthorizedRequest,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  return createClient({ axios: instance, throwOnError: true });
}
