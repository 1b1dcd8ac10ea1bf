import { AuthRequest, type AuthDiscoveryDocument, type AuthSessionResult } from 'expo-auth-session';

import type { AuthorizationResult, SignInBrowser } from './interfaces/auth';

const CLIENT_ID = 'belltower';

type PromptUser = (
  request: AuthRequest,
  discovery: AuthDiscoveryDocument,
) => Promise<AuthSessionResult>;

function toAuthorizationResult(
  result: AuthSessionResult,
  { codeVerifier, redirectUri }: AuthRequest,
): AuthorizationResult {
  if (result.type !== 'success' && result.type !== 'error') return { type: 'cancelled' };
  const authorizationCode = result.params.code;
  if (result.type === 'error' || !authorizationCode || !codeVerifier) {
    return { type: 'error', errorCode: result.error?.code ?? 'invalid_response' };
  }
  return { type: 'success', authorizationCode, codeVerifier, redirectUri };
}

/** `AuthRequest` generates `state` and the PKCE pair, and checks `state` on the redirect. */
export function createSignInBrowser(redirectUri: string, promptUser: PromptUser): SignInBrowser {
  return {
    async authorize({ apiUrl, schoolId }) {
      const request = new AuthRequest({
        clientId: CLIENT_ID,
        redirectUri,
        extraParams: { school_id: schoolId },
      });
      try {
        const discovery = { authorizationEndpoint: `${apiUrl}/auth/authorize` };
        return toAuthorizationResult(await promptUser(request, discovery), request);
      } catch {
        return { type: 'error', errorCode: 'browser_unavailable' };
      }
    },
  };
}
