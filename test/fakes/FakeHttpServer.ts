import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { ApiNetworkError, ApiRefusalError } from '../../src/protocol/apiErrors';

/** A function of the generated client, such as `getTag`. */
type Operation = (options: never) => Promise<{ data?: unknown }>;

type OperationOptions<Op extends Operation> = Parameters<Op>[0];

interface FakeRequest<Op extends Operation = Operation> {
  readonly path: OperationOptions<Op> extends { path: infer Path } ? Path : undefined;
  readonly body: OperationOptions<Op> extends { body?: infer Body } ? NonNullable<Body> : undefined;
  readonly query: URLSearchParams;
}

type OperationResult<Op extends Operation> = Exclude<Awaited<ReturnType<Op>>['data'], undefined>;
type Handler<Op extends Operation> = (
  request: FakeRequest<Op>,
) => OperationResult<Op> | Promise<OperationResult<Op>>;

interface Endpoint {
  readonly method: string;
  readonly pattern: RegExp;
  readonly requiresToken: boolean;
}

interface Route extends Endpoint {
  readonly handle: (request: never) => unknown;
}

/** Throw the result from a handler to respond with a refusal. */
export function createRefusal(
  status: number,
  code: string,
  reason: string,
  fieldErrors?: Record<string, string>,
): ApiRefusalError {
  return new ApiRefusalError(status, { code, reason, fieldErrors });
}

/** Throw the result from a handler to lose the response after the request has arrived. */
export function createLostResponse(): ApiNetworkError {
  return new ApiNetworkError('unreachable');
}

/** Gets the method and URL of `operation` by calling it with a client that returns them. */
function describeEndpoint(operation: Operation): Endpoint {
  const createDescriber =
    (method: string) =>
    (options: { url: string; security?: unknown[] }): Endpoint => ({
      method,
      pattern: new RegExp(`^${options.url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      requiresToken: Boolean(options.security?.length),
    });
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  const client = Object.fromEntries(methods.map((method) => [method, createDescriber(method)]));
  return operation({ client } as never) as unknown as Endpoint;
}

/** An in-memory HTTP server behind an axios adapter. Its handlers are typed from the generated client. */
export class FakeHttpServer {
  /** `unresponsive` lets each request run into its timeout. */
  mode: 'reachable' | 'unreachable' | 'unresponsive' = 'reachable';
  /** The only access token that is accepted. */
  accessToken: string | null = null;
  private readonly routes = new Map<Operation, Route>();
  private readonly requestLog: { operation: Operation; request: unknown }[] = [];

  /** Sets or replaces the handler of `operation`. */
  setHandler<Op extends Operation>(operation: Op, handle: Handler<Op>): void {
    this.routes.set(operation, { ...describeEndpoint(operation), handle });
  }

  /** The requests that have reached the handler of `operation`, oldest first. */
  getRequests<Op extends Operation>(operation: Op): FakeRequest<Op>[] {
    return this.requestLog
      .filter((entry) => entry.operation === operation)
      .map(({ request }) => request as FakeRequest<Op>);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (this.mode === 'unresponsive') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT, config);
    }
    if (this.mode === 'unreachable') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      return createResponse(config, 200, await this.dispatchRequest(config));
    } catch (error) {
      if (error instanceof ApiNetworkError)
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (!(error instanceof ApiRefusalError)) throw error;
      throw new AxiosError(
        error.message,
        undefined,
        config,
        null,
        createResponse(config, error.status, error.body),
      );
    }
  };

  private dispatchRequest(config: InternalAxiosRequestConfig): unknown {
    const url = new URL(config.url ?? '', config.baseURL);
    for (const [operation, route] of this.routes) {
      const match = route.method === config.method ? route.pattern.exec(url.pathname) : null;
      if (!match) continue;
      if (route.requiresToken && config.headers.get('Authorization') !== `Bearer ${this.accessToken}`) {
        throw createRefusal(401, 'sessionExpired', 'Your session has ended. Sign in again.');
      }
      const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      const request = { path: { ...match.groups }, body, query: url.searchParams };
      this.requestLog.push({ operation, request });
      return route.handle(request as never);
    }
    throw createRefusal(
      404,
      'noHandler',
      `FakeHttpServer has no handler for ${config.method} ${url.pathname}`,
    );
  }
}

function createResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  return {
    config,
    status,
    statusText: '',
    headers: { 'content-type': 'application/json' },
    data: JSON.stringify(body),
  };
}
