export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  /** `key` may contain letters, digits, `.`, `-` and `_`. `value` must be under 2 KB. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AuthorizationRequest {
  apiUrl: string;
  schoolId: string;
}

export type AuthorizationResult =
  | { type: 'success'; authorizationCode: string; codeVerifier: string; redirectUri: string }
  | { type: 'cancelled' }
  /** `errorCode` is `browser_unavailable`, `state_mismatch`, `invalid_response` or the server's. */
  | { type: 'error'; errorCode: string };

export interface SignInBrowser {
  /** Runs the PKCE flow against `/auth/authorize`. The caller exchanges the code. Never rejects. */
  authorize(request: AuthorizationRequest): Promise<AuthorizationResult>;
}
