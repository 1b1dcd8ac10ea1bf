/** The server's error body. The client uses the same shape for failures without a response. */
export interface ApiErrorBody {
  error: string;
  message: string;
  fields?: Record<string, string>;
  details?: Record<string, unknown>;
}

export type ConnectionErrorCode = 'offline' | 'timeout' | 'network_error';

export class ApiError extends Error {
  /** The HTTP status, or `null` when no response arrived. */
  readonly status: number | null;
  /** The server's `error` value, or a `ConnectionErrorCode`. */
  readonly code: string;
  /** Validation messages by field name. */
  readonly fields: Record<string, string>;
  readonly details: Record<string, unknown>;

  constructor(status: number | null, body: ApiErrorBody, options?: ErrorOptions) {
    super(body.message, options);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.error;
    this.fields = body.fields ?? {};
    this.details = body.details ?? {};
  }
}

export function createConnectionError(
  code: ConnectionErrorCode,
  path: string,
  cause?: unknown,
): ApiError {
  return new ApiError(
    null,
    { error: code, message: `Request to path=${path} failed with code=${code}` },
    { cause },
  );
}

/** Accepts any `body`, because a proxy answers a 413 or a 502 with HTML. */
export function createResponseError(status: number, path: string, body?: unknown): ApiError {
  if (typeof body === 'object' && body !== null && 'error' in body) {
    return new ApiError(status, body as ApiErrorBody);
  }
  return new ApiError(status, {
    error: 'http_error',
    message: `Request to path=${path} failed with status=${status}`,
  });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** True when no response arrived, so the server may or may not have applied a write. */
export function isConnectionError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === null;
}
