import type { FetchResponse, MaybeOptionalInit } from 'openapi-fetch';

import type { components, paths } from './schema';

/** The server's request and response models by name, as in `Schemas['EventDetail']`. */
export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

export type ApiOptions<Method extends HttpMethod, Path extends keyof paths> = MaybeOptionalInit<
  paths[Path],
  Method
>;

/** The success body of a route, as in `ApiResponse<'get', '/me'>`. */
export type ApiResponse<Method extends HttpMethod, Path extends keyof paths, Options = object> =
  paths[Path] extends Record<
    Method,
    infer Operation extends Record<string | number, unknown> | object
  >
    ? Required<FetchResponse<Operation & {}, Options, `${string}/${string}`>>['data']
    : never;

export interface ClientOptions {
  timeoutMs?: number;
  /** Replaces the session's token. A 401 for it does not end the session. */
  accessToken?: string;
}

export type ApiMethod<Method extends HttpMethod> = <
  Path extends ApiPath<Method>,
  Options extends ApiOptions<Method, Path>,
>(
  path: Path,
  ...options: undefined extends ApiOptions<Method, Path>
    ? [(Options & ClientOptions)?]
    : [Options & ClientOptions]
) => Promise<ApiResponse<Method, Path, Options>>;
