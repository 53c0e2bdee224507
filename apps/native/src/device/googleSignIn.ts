import { APP_ID, UserFacingError } from '@jabstep/shared';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';

const REDIRECT_URI = `${APP_ID}:/oauthredirect`;
const FAILURE_MESSAGE = 'Google did not complete the sign-in. Check your signal and try again.';

/** Runs the authorization code flow with PKCE. Resolves to `null` if the user cancels. */
export async function requestGoogleIdToken(clientId: string): Promise<string | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery);
  if (result.type === 'cancel' || result.type === 'dismiss') return null;
  if (result.type !== 'success' || !result.params.code || !request.codeVerifier)
    throw new UserFacingError(FAILURE_MESSAGE);

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri: REDIRECT_URI,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier },
    },
    discovery,
  ).catch((cause: unknown) => {
    throw new UserFacingError(FAILURE_MESSAGE, { cause });
  });
  if (!idToken) throw new UserFacingError(FAILURE_MESSAGE);
  return idToken;
}
