import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { requestGoogleIdToken } from '../../apps/native/src/device/googleSignIn';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

function answerPrompt(result) {
  jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function () {
    this.codeVerifier = 'verifier';
    return result;
  });
}

test('exchanges the code, with its PKCE verifier, for an ID token', async () => {
  answerPrompt({ type: 'success', params: { code: 'code' } });
  exchangeCodeAsync.mockResolvedValue({ idToken: 'token' });
  expect(await requestGoogleIdToken('client')).toBe('token');
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    clientId: 'client',
    code: 'code',
    redirectUri: 'app.jabstep:/oauthredirect',
    extraParams: { code_verifier: 'verifier' },
  });
});

test('resolves to null when the user cancels', async () => {
  answerPrompt({ type: 'cancel' });
  expect(await requestGoogleIdToken('client')).toBeNull();
});

test('turns a failed exchange into a user-facing error', async () => {
  answerPrompt({ type: 'success', params: { code: 'code' } });
  exchangeCodeAsync.mockRejectedValue(new Error('invalid_grant'));
  await expect(requestGoogleIdToken('client')).rejects.toThrow(
    'Google did not complete the sign-in',
  );
});
