import type { ApiErrorBody } from '@/api/ApiError';
import type { ApiPath, ApiResponse, HttpMethod } from '@/api/types';

export interface RecordedRequest {
  method: string;
  pathname: string;
  query: Record<string, string>;
  /** Parsed when it is JSON, otherwise text. */
  body: unknown;
  authorization: string | null;
}

type Handler = (request: RecordedRequest, signal: AbortSignal) => Promise<Response>;

function isMatch(request: RecordedRequest, method: string, pathTemplate: string) {
  const pattern = new RegExp(`^${pathTemplate.replace(/\{\w+\}/g, '[^/]+')}$`);
  return request.method === method && pattern.test(request.pathname);
}

/** Replaces `fetch`. The latest handler of a route wins, and a route without one answers 501. */
export class FakeApi {
  requests: RecordedRequest[] = [];
  private routes: { method: string; path: string; handler: Handler }[] = [];

  respond<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    body:
      | ApiResponse<Method, Path>
      | ((
          request: RecordedRequest,
        ) => ApiResponse<Method, Path> | Promise<ApiResponse<Method, Path>>),
  ) {
    this.addRoute(method, path, async (request) => {
      const value = body instanceof Function ? await body(request) : body;
      return value === undefined ? new Response(null, { status: 204 }) : Response.json(value);
    });
  }

  fail<Method extends HttpMethod>(
    method: Method,
    path: ApiPath<Method>,
    { status = 500, ...body }: Partial<ApiErrorBody> & { status?: number } = {},
  ) {
    this.addRoute(method, path, async () =>
      Response.json({ error: 'internal_error', message: 'Forced failure', ...body }, { status }),
    );
  }

  /** The request gets no answer until the client aborts it. */
  stall<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
    this.addRoute(
      method,
      path,
      (_request, signal) =>
        new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason)),
        ),
    );
  }

  /** The request fails as it does when the server is unreachable. */
  disconnect<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
    this.addRoute(method, path, () => Promise.reject(new TypeError('Network request failed')));
  }

  getRequests<Method extends HttpMethod>(method: Method, path: ApiPath<Method>) {
    return this.requests.filter((request) => isMatch(request, method, path));
  }

  reset() {
    this.requests = [];
    this.routes = [];
  }

  fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const request = input instanceof Request ? input : new Request(input, init);
    const url = new URL(request.url);
    const text = await request.text();
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recordedRequest = {
      method: request.method.toLowerCase(),
      pathname: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: isJson ? JSON.parse(text) : text,
      authorization: request.headers.get('Authorization'),
    };
    this.requests.push(recordedRequest);
    request.signal.throwIfAborted();
    const route = this.routes.findLast(({ method, path }) =>
      isMatch(recordedRequest, method, path),
    );
    return route?.handler(recordedRequest, request.signal) ?? new Response(null, { status: 501 });
  };

  addRoute(method: string, path: string, handler: Handler) {
    this.routes.push({ method, path, handler });
  }
}
