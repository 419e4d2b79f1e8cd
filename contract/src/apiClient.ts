import type { z } from 'zod';

import { ApiError, errorBodySchema, type ErrorCode } from './errors';
import type { RouteDefinition } from './routeDefinition';
import { API_ROUTES, type ApiRoutes, type RouteName, type RouteResponse } from './routes';

const DEFAULT_TIMEOUT_MS = 10_000;

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

type RequestPart<Route, Part extends string> =
  Route extends Record<Part, infer Schema>
    ? object extends z.input<Schema>
      ? Partial<Record<Part, z.input<Schema>>>
      : Record<Part, z.input<Schema>>
    : unknown;

export type RouteRequest<Name extends RouteName> = RequestOptions &
  RequestPart<ApiRoutes[Name], 'params'> &
  RequestPart<ApiRoutes[Name], 'query'> &
  RequestPart<ApiRoutes[Name], 'body'> &
  (ApiRoutes[Name] extends { fileField: string } ? { file: Blob } : unknown);

/** One method for each JSON route of `API_ROUTES`. Rejects with `ApiError` or `ConnectionError`. */
export type ApiClient = {
  [Name in Exclude<RouteName, 'getPhoto'>]: object extends RouteRequest<Name>
    ? (request?: RouteRequest<Name>) => Promise<RouteResponse<Name>>
    : (request: RouteRequest<Name>) => Promise<RouteResponse<Name>>;
};

export interface ApiClientOptions {
  baseUrl: string;
  getToken?: () => string | null | undefined;
  /** Called with every refusal before it is thrown. */
  onError?: (error: ApiError) => void;
}

interface UntypedRequest extends RequestOptions {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  file?: Blob;
}

/** No API response arrived: no connection, a timeout, an abort, or a proxy's error page. */
export class ConnectionError extends Error {
  constructor(cause: unknown) {
    super("Can't connect", { cause });
    this.name = 'ConnectionError';
  }
}

export function buildRequestPath(
  route: RouteDefinition,
  { params = {}, query = {} }: UntypedRequest,
): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.append(name, String(value));
  }
  const queryString = search.toString();
  return queryString ? `${path}?${queryString}` : path;
}

/** Returns the JSON in `responseText`, or throws the error that the response stands for. */
export function parseApiResponse(statusCode: number, responseText: string): unknown {
  if (statusCode === 204) return undefined;
  let body: unknown;
  try {
    body = JSON.parse(responseText);
  } catch (error) {
    throw new ConnectionError(error);
  }
  if (statusCode < 300) return body;
  const { data, error } = errorBodySchema.safeParse(body);
  throw data
    ? new ApiError(data.code as ErrorCode, data.message, { statusCode })
    : new ConnectionError(error);
}

async function sendRequest(
  options: ApiClientOptions,
  route: RouteDefinition,
  request: UntypedRequest,
): Promise<unknown> {
  const headers: Record<string, string> = {};
  const token = options.getToken?.();
  if (token) headers.authorization = `Bearer ${token}`;

  let body: FormData | string | undefined;
  if (route.fileField && request.file) {
    body = new FormData();
    body.append(route.fileField, request.file);
  } else if (route.body) {
    headers['content-type'] = 'application/json';
    body = JSON.stringify(request.body ?? {});
  }

  // React Native's AbortSignal has neither timeout() nor any().
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  if (request.signal?.aborted) abortRequest();
  request.signal?.addEventListener('abort', abortRequest);

  try {
    const url = options.baseUrl + buildRequestPath(route, request);
    const response = await fetch(url, {
      method: route.method,
      headers,
      body,
      signal: controller.signal,
    });
    return parseApiResponse(response.status, await response.text());
  } catch (error) {
    if (error instanceof ApiError) options.onError?.(error);
    throw error instanceof ApiError || error instanceof ConnectionError
      ? error
      : new ConnectionError(error);
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortRequest);
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const methods = Object.entries(API_ROUTES).map(([name, route]) => [
    name,
    (request: UntypedRequest = {}) => sendRequest(options, route, request),
  ]);
  return Object.fromEntries(methods) as ApiClient;
}
